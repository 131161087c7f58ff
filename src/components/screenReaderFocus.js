import { AccessibilityInfo } from 'react-native';

// React Native does not report which element has screen reader focus. When an overlay opens, it is
// the control that was pressed last.
let lastPressedControl = null;

export function setLastPressedControl(element) {
  lastPressedControl = element;
}

export function getLastPressedControl() {
  return lastPressedControl;
}

/** Moves screen reader focus to the host `element`, unless it is unmounted. */
export function focusElement(element) {
  if (!element || element.isConnected === false) return;
  AccessibilityInfo.sendAccessibilityEvent?.(element, 'focus');
}
