import { useCatalog } from '../../modules/app/useCatalog';
import { useServices } from '../../modules/app/useServices';
import { parsePaintText } from '../../modules/importExport/parsePaintList';
import { readPaintListFile } from '../../modules/importExport/readPaintListFile';
import { resolvePaintRowsInBatches } from '../../modules/importExport/resolvePaintRows';
import { waitForNextTask } from '../../utils/waitForNextTask';
import { useTransferTask } from '../shared/transfer/useTransferTask';

/** Reads a file or pasted text, and passes its `resolvePaintRows` results to `onLoad`. */
export function useListLoading(onLoad) {
  const { documents, files } = useServices();
  const catalog = useCatalog();
  const { progress, error, runTask } = useTransferTask();

  async function loadRows(readRows, setProgress) {
    setProgress(0);
    // Parsing blocks the thread, so the progress screen renders first.
    await waitForNextTask();
    onLoad(await resolvePaintRowsInBatches(catalog, await readRows(), setProgress));
  }

  function loadFile() {
    runTask(async setProgress => {
      const file = await documents.pickDocument();
      if (file) await loadRows(() => readPaintListFile(files, file), setProgress);
    });
  }

  function loadText(text) {
    runTask(setProgress => loadRows(() => parsePaintText(text), setProgress));
  }

  return { progress, error, loadFile, loadText };
}
