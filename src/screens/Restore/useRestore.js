import { useEffect, useState } from 'react';
import { DOCUMENTS } from '../../modules/app/documents';
import { useCatalog } from '../../modules/app/useCatalog';
import { useServices } from '../../modules/app/useServices';
import { useStores } from '../../modules/app/useStores';
import { discardBackup, openBackup } from '../../modules/backup/openBackup';
import { restoreBackup } from '../../modules/backup/restoreBackup';
import { useTransferTask } from '../shared/transfer/useTransferTask';

/** `backup` is validated and awaits `applyBackup`; `restoredBackup` has been applied. */
export function useRestore() {
  const services = useServices();
  const stores = useStores();
  const catalog = useCatalog();
  const { progress, error, runTask } = useTransferTask();
  const [backup, setBackup] = useState(null);
  const [restoredBackup, setRestoredBackup] = useState(null);

  useEffect(() => {
    return () => {
      if (backup) discardBackup(services.files, backup);
    };
  }, [backup, services]);

  function chooseBackup() {
    runTask(async setProgress => {
      const file = await services.documents.pickDocument();
      if (!file) return;
      setProgress(0);
      setBackup(await openBackup({ services, documents: DOCUMENTS, catalog }, file, setProgress));
    });
  }

  function applyBackup() {
    runTask(async setProgress => {
      setProgress(0);
      try {
        await restoreBackup({ stores, services }, backup, setProgress);
        setRestoredBackup(backup);
      } finally {
        setBackup(null);
      }
    });
  }

  return { backup, restoredBackup, progress, error, chooseBackup, applyBackup };
}
