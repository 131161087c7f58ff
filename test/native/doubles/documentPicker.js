// @react-native-documents/picker, after FileOperations.kt, FileOperations.swift and
// SaverOptions.swift.
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { basename } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { CachesDirectoryPath } from './reactNativeFs';

const DOCUMENT_URI = 'content://documents/1';

export const errorCodes = { OPERATION_CANCELED: 'OPERATION_CANCELED' };

/** The user's response and the storage provider's behavior. Reset before each test. */
export const dialog = {};

beforeEach(() => {
  Object.assign(dialog, { isCancelled: false, document: null, error: null, savedDocuments: [] });
});

function throwIfCancelled() {
  if (!dialog.isCancelled) return;
  throw Object.assign(new Error('Cancelled.'), { code: errorCodes.OPERATION_CANCELED });
}

export async function pick({ mode }) {
  // In open mode, keepLocalCopy on iOS would move the user's own file.
  expect(mode).toBe('import');
  throwIfCancelled();
  return [{ uri: DOCUMENT_URI, name: dialog.document.name, size: null }];
}

export async function keepLocalCopy({ files: [{ uri, fileName }], destination }) {
  expect([uri, destination]).toEqual([DOCUMENT_URI, 'cachesDirectory']);
  const directory = `${CachesDirectoryPath}/${randomUUID().toUpperCase()}`;
  fs.mkdirSync(directory);
  fs.writeFileSync(`${directory}/${fileName}`, dialog.document.content);
  if (dialog.error) return [{ status: 'error', sourceUri: uri, copyError: dialog.error }];
  const localUri = pathToFileURL(`${directory}/${fileName}`).href;
  return [{ status: 'success', sourceUri: uri, localUri }];
}

export async function saveDocuments({ sourceUris: [uri], fileName, mimeType, copy }) {
  expect(uri).toMatch(/^file:\/\/\/[\w%./-]+$/);
  throwIfCancelled();
  const path = fileURLToPath(uri);
  dialog.savedDocuments.push({
    androidName: fileName,
    iosName: basename(path),
    mimeType,
    content: fs.readFileSync(path, 'utf8'),
  });
  if (!copy) fs.rmSync(path);
  return [{ uri: DOCUMENT_URI, name: fileName, error: dialog.error }];
}
