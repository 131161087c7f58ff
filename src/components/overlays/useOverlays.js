import { createContext, useContext } from 'react';

export const OverlayContext = createContext(null);

/**
 * Returns stable functions that show content above every screen. Each `show*` except `showToast`
 * returns a promise of the value passed to `close`, which is null when the painter dismisses it.
 *
 * - `showToast({message, actionLabel, onAction})`
 * - `showConfirmation({title, message, confirmLabel, cancelLabel, isDestructive})`: true or false
 * - `showActionSheet({title, actions: [{label, description, icon, isDestructive, isSelected,
 *   onPress}]})`: falsy actions are skipped, and a boolean `isSelected` makes a radio row
 * - `showSheet({title, isFullHeight, renderContent: close => element})`: the content scrolls, unless
 *   `isFullHeight` hands the space to a list of its own; it adds its own horizontal margin. The
 *   optional elements `leading` and `subtitle` go before and below the title
 * - `showFullScreen({renderContent: close => element})`
 * - `runWithProgress(message, task)`: shows a spinner, which cannot be dismissed, until the async
 *   `task` settles, and returns its result
 *
 * The content is rendered outside the calling screen, so it must hold or subscribe to its own state.
 * Dismissing content with an edited FormTextField asks for confirmation.
 */
export function useOverlays() {
  return useContext(OverlayContext);
}
