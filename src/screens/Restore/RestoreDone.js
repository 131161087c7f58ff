import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useAnnouncement } from '../../components/useAnnouncement';
import { countRecords } from '../../modules/backup/countRecords';
import { ArchiveIllustration } from '../shared/transfer/ArchiveIllustration';
import { RecordCounts } from '../shared/transfer/RecordCounts';
import { TransferScreen } from '../shared/transfer/TransferScreen';
import { formatBackupDate } from './formatBackupDate';

export function RestoreDone({ backup }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const heading = t('transfer.restore.doneHeading');
  useAnnouncement(heading);
  return (
    <TransferScreen
      title={t('transfer.restore.title')}
      illustration={<ArchiveIllustration badge="done" />}
      heading={heading}
      message={t('transfer.restore.doneMessage', {
        date: formatBackupDate(backup.createdAt, i18n.language),
      })}
      actions={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}
    >
      <RecordCounts counts={countRecords(backup.data)} />
    </TransferScreen>
  );
}
