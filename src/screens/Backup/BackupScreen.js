import Archive from 'lucide-react-native/icons/archive';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useServices } from '../../modules/app/useServices';
import { useStores } from '../../modules/app/useStores';
import { saveBackup } from '../../modules/backup/saveBackup';
import { ArchiveIllustration } from '../shared/transfer/ArchiveIllustration';
import { ProgressScreen } from '../shared/transfer/ProgressScreen';
import { RecordCounts } from '../shared/transfer/RecordCounts';
import { TransferScreen } from '../shared/transfer/TransferScreen';
import { translateTransferError } from '../shared/transfer/translateTransferError';
import { useRecordCounts } from '../shared/transfer/useRecordCounts';
import { useTransferTask } from '../shared/transfer/useTransferTask';
import { useLastBackupLabel } from '../shared/useLastBackupLabel';
import { BackupSaved } from './BackupSaved';

export function BackupScreen() {
  const { t } = useTranslation();
  const services = useServices();
  const stores = useStores();
  const counts = useRecordCounts();
  const lastBackupLabel = useLastBackupLabel();
  const { progress, error, runTask } = useTransferTask();
  const [savedBackup, setSavedBackup] = useState(null);

  function startBackup() {
    runTask(async setProgress => {
      setProgress(0);
      setSavedBackup(await saveBackup({ stores, services }, setProgress));
    });
  }

  if (progress !== null) {
    return (
      <ProgressScreen
        illustration={<ArchiveIllustration badge="save" />}
        heading={t('transfer.backup.running')}
        progress={progress}
        isBlocking
      />
    );
  }
  if (savedBackup) return <BackupSaved {...savedBackup} counts={counts} />;

  const errorMessage = error && translateTransferError(t, error, 'backupFailed');
  return (
    <TransferScreen
      title={t('transfer.backup.title')}
      illustration={<ArchiveIllustration badge="save" />}
      heading={t('transfer.backup.heading')}
      message={t('transfer.backup.message')}
      actions={
        <>
          {errorMessage && <Banner tone="danger" message={errorMessage} />}
          <Button label={t('transfer.backup.start')} icon={Archive} onPress={startBackup} />
        </>
      }
    >
      <Section>
        <ListRow icon={Clock} label={t('transfer.backup.last')} value={lastBackupLabel} />
      </Section>
      <RecordCounts
        counts={counts}
        title={t('transfer.backup.contents')}
        footnote={t('transfer.backup.footnote')}
      />
    </TransferScreen>
  );
}
