import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useOverlays } from '../../components/overlays/useOverlays';
import {
  countMissingPhotos,
  countRecords,
  hasUserRecords,
} from '../../modules/backup/countRecords';
import { ArchiveIllustration } from '../shared/transfer/ArchiveIllustration';
import { TransferScreen } from '../shared/transfer/TransferScreen';
import { useRecordCounts } from '../shared/transfer/useRecordCounts';
import { formatBackupDate } from './formatBackupDate';
import { RecordComparison } from './RecordComparison';

/** Shows what a validated backup holds beside what it will replace. */
export function RestorePreview({ backup, onRestore }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const { showConfirmation } = useOverlays();
  const currentCounts = useRecordCounts();
  const hasDataToLose = hasUserRecords(currentCounts);
  const missingPhotoCount = countMissingPhotos(backup.photoFiles);

  function confirmReplacement() {
    return showConfirmation({
      title: t('transfer.restore.confirmTitle'),
      message: t('transfer.restore.confirmMessage'),
      confirmLabel: t('transfer.restore.confirm'),
      isDestructive: true,
    });
  }

  async function handleRestore() {
    if (!hasDataToLose || (await confirmReplacement())) onRestore();
  }

  return (
    <TransferScreen
      title={t('transfer.restore.title')}
      illustration={<ArchiveIllustration badge="restore" />}
      heading={t('transfer.restore.previewHeading')}
      message={t('transfer.restore.createdAt', {
        date: formatBackupDate(backup.createdAt, i18n.language),
      })}
      actions={<Button label={t('transfer.restore.start')} onPress={handleRestore} />}
    >
      <Banner tone={hasDataToLose ? 'warning' : 'info'} message={t('transfer.restore.warning')} />
      <RecordComparison currentCounts={currentCounts} backupCounts={countRecords(backup.data)} />
      {missingPhotoCount > 0 && (
        <Banner message={t('transfer.backup.missingPhotos', { count: missingPhotoCount })} />
      )}
      {hasDataToLose && (
        <Button
          label={t('transfer.restore.backUpFirst')}
          variant="secondary"
          onPress={() => navigation.navigate('Backup')}
        />
      )}
    </TransferScreen>
  );
}
