import {
  BEST_SPEED,
  ErrorCodes,
  listContents,
  subscribe,
  unzip,
  zip,
} from 'react-native-zip-archive';
import { AppError } from '../utils/AppError';
import { files } from './files';

const UNREADABLE_ERROR_CODES = [
  ErrorCodes.CORRUPT_ARCHIVE,
  ErrorCodes.UNSAFE_PATH,
  ErrorCodes.WRONG_PASSWORD,
];

async function runWithProgress(runOperation, onProgress) {
  const subscription = subscribe(({ progress }) => onProgress?.(progress));
  try {
    await runOperation();
  } finally {
    subscription.remove();
  }
}

async function createArchive(sourceDirectory, archivePath, onProgress) {
  try {
    // Android appends to an existing archive.
    await files.remove(archivePath);
    await runWithProgress(() => zip(sourceDirectory, archivePath, BEST_SPEED), onProgress);
  } catch (error) {
    throw new AppError('archiveFailed', `Creating ${archivePath} failed.`, { cause: error });
  }
}

async function extractArchive(archivePath, targetDirectory, onProgress) {
  try {
    await runWithProgress(() => unzip(archivePath, targetDirectory), onProgress);
  } catch (error) {
    const isUnreadable = UNREADABLE_ERROR_CODES.includes(error.code);
    const code = isUnreadable ? 'archiveUnreadable' : 'archiveFailed';
    throw new AppError(code, `Extracting ${archivePath} failed.`, { cause: error });
  }
}

async function listEntries(archivePath) {
  try {
    const entries = await listContents(archivePath);
    return entries.map(({ path, size, isDirectory }) => ({ path, size, isDirectory }));
  } catch (error) {
    throw new AppError('archiveUnreadable', `Listing ${archivePath} failed.`, { cause: error });
  }
}

export const archive = { createArchive, extractArchive, listEntries };
