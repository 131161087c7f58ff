import { useTranslation } from 'react-i18next';
import { useOverlays } from '../../components/overlays/useOverlays';
import { useServices } from '../../modules/app/useServices';

/** Returns `copyText(text, message)`, which confirms with a toast. */
export function useCopyText() {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const { showToast } = useOverlays();

  return function copyText(text, message = t('common.copied')) {
    clipboard.copyText(text);
    showToast({ message });
  };
}
