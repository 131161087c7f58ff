import { writeTemporaryFile } from '../writeTemporaryFile';
import { selectFile } from './selectFile';

/** The `documents` service: a file chooser and a download. */
export function createBrowserDocuments(files) {
  async function pickDocument() {
    const file = await selectFile();
    if (!file) return null;
    const path = await writeTemporaryFile(files, file.name, file.bytes);
    return { path, name: file.name, size: file.bytes.length };
  }

  async function saveDocument({ path, fileName, mimeType }) {
    const url = URL.createObjectURL(new Blob([await files.readBytes(path)], { type: mimeType }));
    Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
    URL.revokeObjectURL(url);
    return true;
  }

  return { pickDocument, saveDocument };
}
