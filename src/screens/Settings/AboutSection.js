import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Copy from 'lucide-react-native/icons/copy';
import Info from 'lucide-react-native/icons/info';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useCatalog } from '../../modules/app/useCatalog';
import { APP_VERSION } from '../../modules/settings/appInfo';
import { joinDetails } from '../../utils/joinDetails';
import { useFeedback } from './useFeedback';

export function AboutSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const catalogMeta = useCatalog().getCatalogMeta();
  const { sendFeedback, copyVersion } = useFeedback();

  return (
    <Section title={t('settings.aboutSection')}>
      <ListRow
        icon={BookOpen}
        label={t('settings.catalog')}
        description={joinDetails(
          t('settings.productCount', { count: catalogMeta.paintCount }),
          catalogMeta.version,
        )}
      />
      <ListRow icon={Mail} label={t('settings.feedback.send')} onPress={sendFeedback} />
      <ListRow
        icon={Copy}
        label={t('settings.feedback.copyVersion')}
        value={APP_VERSION}
        trailing={null}
        onPress={copyVersion}
      />
      <ListRow
        icon={Info}
        label={t('settings.about.title')}
        onPress={() => navigation.navigate('About')}
      />
    </Section>
  );
}
