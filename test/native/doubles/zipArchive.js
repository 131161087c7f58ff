// react-native-zip-archive over fflate, after index.js and RNZipArchiveModule.java.
import fs from 'node:fs';
import { dirname } from 'node:path';
import { unzipSync, zipSync } from 'fflate';

export const { BEST_SPEED, ErrorCodes, ZipError } = jest.requireActual('react-native-zip-archive');
export const progressListeners = new Set();

function emitProgress(progress, filePath) {
  progressListeners.forEach(listener => listener({ progress, filePath }));
}

function readArchive(archivePath) {
  try {
    return unzipSync(fs.readFileSync(archivePath));
  } catch (error) {
    throw ZipError(ErrorCodes.CORRUPT_ARCHIVE, error.message);
  }
}

export function subscribe(listener) {
  progressListeners.add(listener);
  return { remove: () => progressListeners.delete(listener) };
}

// Like zip4j, this adds to an existing archive.
export async function zip(sourceDirectory, archivePath, level) {
  if (!fs.existsSync(sourceDirectory)) throw ZipError(ErrorCodes.FILE_NOT_FOUND, sourceDirectory);
  emitProgress(0, archivePath);
  const entries = fs.existsSync(archivePath) ? readArchive(archivePath) : {};
  for (const entryPath of fs.readdirSync(sourceDirectory, { recursive: true })) {
    const path = `${sourceDirectory}/${entryPath}`;
    if (fs.statSync(path).isFile()) entries[entryPath] = fs.readFileSync(path);
    else entries[`${entryPath}/`] = new Uint8Array();
  }
  fs.writeFileSync(archivePath, zipSync(entries, { level }));
  emitProgress(1, archivePath);
}

export async function unzip(archivePath, targetDirectory) {
  const entries = Object.entries(readArchive(archivePath));
  emitProgress(0, archivePath);
  for (const [entryPath, bytes] of entries.filter(([path]) => !path.endsWith('/'))) {
    try {
      fs.mkdirSync(dirname(`${targetDirectory}/${entryPath}`), { recursive: true });
      fs.writeFileSync(`${targetDirectory}/${entryPath}`, bytes);
    } catch (error) {
      throw ZipError(ErrorCodes.UNZIP, error.message);
    }
  }
  emitProgress(1, archivePath);
}

export async function listContents(archivePath) {
  return Object.entries(readArchive(archivePath)).map(([path, bytes]) => ({
    path,
    size: bytes.length,
    compressedSize: 0,
    isDirectory: path.endsWith('/'),
    isEncrypted: false,
  }));
}
