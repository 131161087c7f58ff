import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '../../components/overlays/useOverlays';

/**
 * Asks before a screen with unsaved changes is left by a button, the Android back button or the
 * iOS swipe. Returns `allowRemoval`; call it after saving, before navigating away.
 */
export function useUnsavedChangesGuard(hasUnsavedChanges) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showConfirmation } = useOverlays();
  const isRemovalAllowed = useRef(false);

  function confirmDiscard() {
    return showConfirmation({
      title: t('common.unsavedChanges.title'),
      message: t('common.unsavedChanges.message'),
      confirmLabel: t('common.unsavedChanges.discard'),
      cancelLabel: t('common.unsavedChanges.keepEditing'),
      isDestructive: true,
    });
  }

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isRemovalAllowed.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return function allowRemoval() {
    isRemovalAllowed.current = true;
  };
}
