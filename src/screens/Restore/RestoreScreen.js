import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useAnnouncement } from '../../components/useAnnouncement';
import { ArchiveIllustration } from '../shared/transfer/ArchiveIllustration';
import { ProgressScreen } from '../shared/transfer/ProgressScreen';
import { TransferScreen } from '../shared/transfer/TransferScreen';
import { translateTransferError } from '../shared/transfer/translateTransferError';
import { RestoreDone } from './RestoreDone';
import { RestorePreview } from './RestorePreview';
import { useRestore } from './useRestore';

export function RestoreScreen() {
  const { t } = useTranslation();
  const { backup, restoredBackup, progress, error, chooseBackup, applyBackup } = useRestore();
  const errorMessage = error && translateTransferError(t, error, 'restoreFailed');
  useAnnouncement(errorMessage);

  if (progress !== null) {
    const heading = t(backup ? 'transfer.restore.running' : 'transfer.restore.checking');
    return (
      <ProgressScreen
        illustration={<ArchiveIllustration badge="restore" />}
        heading={heading}
        progress={progress}
        isBlocking
      />
    );
  }
  if (restoredBackup) return <RestoreDone backup={restoredBackup} />;
  if (backup) return <RestorePreview backup={backup} onRestore={applyBackup} />;

  return (
    <TransferScreen
      title={t('transfer.restore.title')}
      illustration={<ArchiveIllustration badge={error ? 'failed' : 'restore'} />}
      heading={t(error ? 'transfer.restore.failedHeading' : 'transfer.restore.heading')}
      message={errorMessage ?? t('transfer.restore.message')}
      actions={
        <Button label={t('transfer.restore.chooseFile')} icon={FolderOpen} onPress={chooseBackup} />
      }
    />
  );
}
