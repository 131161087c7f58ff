import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '../../components/overlays/useOverlays';
import { useCatalog } from '../../modules/app/useCatalog';
import { useStores } from '../../modules/app/useStores';
import { applyImport } from '../../modules/importExport/applyImport';
import { createReviewEntries } from '../../modules/importExport/importChoices';
import { translateTransferError } from '../shared/transfer/translateTransferError';

/** The state of a review. `entries` is null before it starts, and `result` is set once saved. */
export function useImportReview() {
  const { t } = useTranslation();
  const stores = useStores();
  const catalog = useCatalog();
  const { showConfirmation, showToast, runWithProgress } = useOverlays();
  const [entries, setEntries] = useState(null);
  const [hasDecisions, setHasDecisions] = useState(false);
  const [mode, setMode] = useState('set');
  const [result, setResult] = useState(null);
  const defaultBrandName = t('transfer.import.defaultBrand');
  const options = useMemo(() => ({ mode, defaultBrandName }), [mode, defaultBrandName]);

  function resetReview(nextEntries) {
    setEntries(nextEntries);
    setHasDecisions(false);
  }

  function confirmDiscard() {
    return showConfirmation({
      title: t('transfer.review.discardTitle'),
      message: t('transfer.review.discardMessage'),
      confirmLabel: t('common.unsavedChanges.discard'),
      isDestructive: true,
    });
  }

  async function cancelReview() {
    if (!hasDecisions || (await confirmDiscard())) resetReview(null);
  }

  /** `decisions` is `[[entryId, choice]]`. */
  const decideEntries = useCallback(decisions => {
    const choices = new Map(decisions);
    setHasDecisions(true);
    setEntries(currentEntries =>
      currentEntries.map(entry =>
        choices.has(entry.id) ? { ...entry, choice: choices.get(entry.id) } : entry,
      ),
    );
  }, []);

  async function runWrite(write) {
    try {
      await runWithProgress(t('transfer.import.saving'), write);
    } catch (error) {
      showToast({ message: translateTransferError(t, error, 'importFailed') });
    }
  }

  function saveImport() {
    return runWrite(async () =>
      setResult(await applyImport({ stores, catalog }, entries, options)),
    );
  }

  function undoImport() {
    return runWrite(async () => {
      await result.undoImport();
      setResult(null);
      showToast({ message: t('transfer.result.undone') });
    });
  }

  return {
    entries,
    hasDecisions,
    options,
    result,
    startReview: results => resetReview(createReviewEntries(results)),
    cancelReview,
    setMode,
    decideEntries,
    saveImport,
    undoImport,
  };
}
