import { useTranslation } from 'react-i18next';
import { useOverlays } from './useOverlays';

/** Returns `confirmDiscard()`, which resolves with true if unsaved changes may be discarded. */
export function useDiscardConfirmation() {
  const { t } = useTranslation();
  const { showConfirmation } = useOverlays();

  return function confirmDiscard() {
    return showConfirmation({
      title: t('common.unsavedChanges.title'),
      message: t('common.unsavedChanges.message'),
      confirmLabel: t('common.unsavedChanges.discard'),
      cancelLabel: t('common.unsavedChanges.keepEditing'),
      isDestructive: true,
    });
  };
}
