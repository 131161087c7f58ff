import { formatDateStamp } from '../../utils/formatDateStamp';
import { runInTemporaryDirectory } from '../storage/temporaryDirectory';
import { formatInventoryCsv, getCsvDelimiter } from './formatInventoryCsv';

/** Offers `items` as a CSV file in the system's save dialog. Resolves to false if cancelled. */
export function saveInventoryCsv({ files, documents, locale }, catalog, items) {
  const text = formatInventoryCsv(catalog, items, getCsvDelimiter(locale.getLanguageTags()[0]));
  const fileName = `paintloupe-inventory-${formatDateStamp(new Date())}.csv`;
  return runInTemporaryDirectory(files, async directory => {
    const path = `${directory}/${fileName}`;
    await files.writeText(path, text);
    return documents.saveDocument({ path, fileName, mimeType: 'text/csv' });
  });
}
