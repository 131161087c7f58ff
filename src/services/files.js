import * as NativeFiles from '@dr.pogodin/react-native-fs';
import { fromBase64 } from '@exodus/bytes/base64.js';
import { convertPathToUri } from './fileUri';

async function getFileSize(path) {
  const { size } = await NativeFiles.stat(path);
  return size;
}

async function listFiles(directory) {
  const entries = await NativeFiles.readDir(directory);
  return entries.filter(entry => entry.isFile()).map(entry => entry.name);
}

// The database is excluded from iCloud backup, so restored photos would have no records.
function makeDirectory(path) {
  return NativeFiles.mkdir(path, { NSURLIsExcludedFromBackupKey: true });
}

async function remove(path) {
  if (await NativeFiles.exists(path)) await NativeFiles.unlink(path);
}

async function readBytes(path) {
  return fromBase64(await NativeFiles.readFile(path, 'base64'));
}

async function getFreeSpace() {
  const { freeSpace } = await NativeFiles.getFSInfo();
  return freeSpace;
}

export const files = {
  documentDirectory: NativeFiles.DocumentDirectoryPath,
  temporaryDirectory: `${NativeFiles.CachesDirectoryPath}/temporary`,
  getFileUri: convertPathToUri,
  exists: NativeFiles.exists,
  getFileSize,
  listFiles,
  makeDirectory,
  // The target must not exist: iOS rejects it and Android overwrites it.
  copyFile: NativeFiles.copyFile,
  moveFile: NativeFiles.moveFile,
  remove,
  readBytes,
  readText: path => NativeFiles.readFile(path, 'utf8'),
  writeText: (path, text) => NativeFiles.writeFile(path, text, 'utf8'),
  getFreeSpace,
};
