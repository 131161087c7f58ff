import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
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
      message={t('transfer.backup.savedMessage', { fileName })}
      actions={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}
    >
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
