import { useNavigation } from '@react-navigation/native';
import FileArchive from 'lucide-react-native/icons/file-archive';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useAnnouncement } from '../../components/useAnnouncement';
import { ArchiveIllustration } from '../shared/transfer/ArchiveIllustration';
import { RecordCounts } from '../shared/transfer/RecordCounts';
import { TransferScreen } from '../shared/transfer/TransferScreen';

export function BackupSaved({ fileName, missingPhotoCount, counts }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const heading = t('transfer.backup.savedHeading');
  useAnnouncement(heading);
  return (
    <TransferScreen
      title={t('transfer.backup.title')}
      illustration={<ArchiveIllustration badge="done" />}
      heading={heading}
      message={t('transfer.backup.savedMessage')}
      actions={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}
    >
      <Section>
        <ListRow icon={FileArchive} label={fileName} />
      </Section>
      {missingPhotoCount > 0 && (
        <Banner
          tone="warning"
          message={t('transfer.backup.missingPhotos', { count: missingPhotoCount })}
        />
      )}
      <RecordCounts counts={{ ...counts, photos: counts.photos - missingPhotoCount }} />
    </TransferScreen>
  );
}
