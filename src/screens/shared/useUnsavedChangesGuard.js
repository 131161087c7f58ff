import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useDiscardConfirmation } from '../../components/overlays/useDiscardConfirmation';

/**
 * Asks before a screen with unsaved changes is left by a button, the Android back button or the
 * iOS swipe. Returns `allowRemoval`; call it after saving, before navigating away.
 */
export function useUnsavedChangesGuard(hasUnsavedChanges) {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const isRemovalAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isRemovalAllowed.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return function allowRemoval() {
    isRemovalAllowed.current = true;
  };
}
