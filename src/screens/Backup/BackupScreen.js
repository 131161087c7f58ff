import Archive from 'lucide-react-native/icons/archive';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useServices } from '../../modules/app/useServices';
import { useStores, useStoreState } from '../../modules/app/useStores';
import { saveBackup } from '../../modules/backup/saveBackup';
import { ActionNote } from '../shared/transfer/ActionNote';
import { ArchiveIllustration } from '../shared/transfer/ArchiveIllustration';
import { formatBackupDate } from '../shared/transfer/formatBackupDate';
import { ProgressScreen } from '../shared/transfer/ProgressScreen';
import { RecordCounts } from '../shared/transfer/RecordCounts';
import { TransferScreen } from '../shared/transfer/TransferScreen';
import { translateTransferError } from '../shared/transfer/translateTransferError';
import { useRecordCounts } from '../shared/transfer/useRecordCounts';
import { useTransferTask } from '../shared/transfer/useTransferTask';
import { BackupSaved } from './BackupSaved';

export function BackupScreen() {
  const { t, i18n } = useTranslation();
  const services = useServices();
  const stores = useStores();
  const counts = useRecordCounts();
  const lastBackupAt = useStoreState('settings', state => state.lastBackupAt);
  const { progress, error, runTask } = useTransferTask();
  const [savedBackup, setSavedBackup] = useState(null);

  function startBackup() {
    runTask(async setProgress => {
      setProgress(0);
      setSavedBackup(await saveBackup({ stores, services }, setProgress));
    });
  }

  if (progress !== null) {
    return <ProgressScreen message={t('transfer.backup.running')} progress={progress} isBlocking />;
  }
  if (savedBackup) return <BackupSaved {...savedBackup} counts={counts} />;

  const lastBackupText = lastBackupAt
    ? t('transfer.backup.last', { date: formatBackupDate(lastBackupAt, i18n.language) })
    : t('transfer.backup.never');
  return (
    <TransferScreen
      title={t('transfer.backup.title')}
      illustration={<ArchiveIllustration badge="save" />}
      heading={t('transfer.backup.heading')}
      message={t('transfer.backup.message')}
      actions={
        <>
          {error ? (
            <Banner tone="danger" message={translateTransferError(t, error, 'backupFailed')} />
          ) : (
            <ActionNote text={lastBackupText} />
          )}
          <Button label={t('transfer.backup.start')} icon={Archive} onPress={startBackup} />
        </>
      }
    >
      <RecordCounts
        counts={counts}
        title={t('transfer.backup.contents')}
        footnote={t('transfer.backup.footnote')}
      />
    </TransferScreen>
  );
}
