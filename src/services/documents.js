import { errorCodes, keepLocalCopy, pick, saveDocuments } from '@react-native-documents/picker';
import { AppError } from '../utils/AppError';
import { files } from './files';
import { convertPathToUri, convertUriToPath } from './fileUri';
import {
  createTemporaryPath,
  moveToTemporaryDirectory,
  removeCacheEntries,
} from './temporaryFiles';

// keepLocalCopy creates a UUID-named directory in the cache on every call, also when it fails.
const COPY_DIRECTORY_PATTERN = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;

async function createLocalCopy(uri) {
  try {
    const [copy] = await keepLocalCopy({
      files: [{ uri, fileName: 'document' }],
      destination: 'cachesDirectory',
    });
    if (copy.status !== 'success') throw new Error(copy.copyError);
    return await moveToTemporaryDirectory(convertUriToPath(copy.localUri));
  } finally {
    await removeCacheEntries(COPY_DIRECTORY_PATTERN);
  }
}

async function pickDocument() {
  try {
    const [{ uri, name }] = await pick({ mode: 'import' });
    const path = await createLocalCopy(uri);
    return { path, name: name ?? '', size: await files.getFileSize(path) };
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) return null;
    throw new AppError('documentFailed', 'Copying the picked document failed.', { cause: error });
  }
}

async function exportFile({ path, fileName, mimeType }) {
  const sourceUris = [convertPathToUri(path)];
  const [result] = await saveDocuments({ sourceUris, fileName, mimeType, copy: true });
  if (result.error) throw new Error(result.error);
}

// iOS ignores the fileName option and uses the name of the source file.
async function exportRenamedCopy({ path, fileName, mimeType }) {
  const directory = await createTemporaryPath();
  const copyPath = `${directory}/${fileName}`;
  try {
    await files.makeDirectory(directory);
    await files.copyFile(path, copyPath);
    await exportFile({ path: copyPath, fileName, mimeType });
  } finally {
    await files.remove(directory);
  }
}

async function saveDocument(document) {
  const hasFileName = document.path.endsWith(`/${document.fileName}`);
  try {
    await (hasFileName ? exportFile(document) : exportRenamedCopy(document));
    return true;
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) return false;
    throw new AppError('documentFailed', `Saving ${document.fileName} failed.`, { cause: error });
  }
}

export const documents = { pickDocument, saveDocument };
