import { useTranslation } from 'react-i18next';
import { useCatalog } from '../../modules/app/useCatalog';
import { useServices } from '../../modules/app/useServices';
import { APP_VERSION, FEEDBACK_EMAIL } from '../../modules/settings/appInfo';
import { createFeedbackUrl } from '../../modules/settings/createFeedbackUrl';
import { useCopyText } from '../shared/useCopyText';

export function useFeedback() {
  const { t } = useTranslation();
  const { links } = useServices();
  const copyText = useCopyText();
  const catalogVersion = useCatalog().getCatalogMeta().version;
  const versionText = t('settings.feedback.versionText', {
    appVersion: APP_VERSION,
    catalogVersion,
  });

  function copyVersion() {
    copyText(versionText, t('settings.feedback.versionCopied'));
  }

  async function sendFeedback() {
    const subject = t('settings.feedback.subject', { appVersion: APP_VERSION });
    try {
      await links.openUrl(
        createFeedbackUrl({ recipient: FEEDBACK_EMAIL, subject, body: `\n\n${versionText}` }),
      );
    } catch {
      copyText(versionText, t('settings.feedback.mailUnavailable'));
    }
  }

  return { sendFeedback, copyVersion };
}
