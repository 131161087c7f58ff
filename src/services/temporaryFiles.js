import { CachesDirectoryPath, readDir } from '@dr.pogodin/react-native-fs';
import { v4 as createUuid } from 'uuid';
import { files } from './files';

/** Returns an unused path in the temporary directory, which Android may delete at any time. */
export async function createTemporaryPath(extension = '') {
  await files.makeDirectory(files.temporaryDirectory);
  return `${files.temporaryDirectory}/${createUuid()}${extension}`;
}

/** Moves a native package's output to the directory that is emptied at start-up. */
export async function moveToTemporaryDirectory(sourcePath, extension) {
  const targetPath = await createTemporaryPath(extension);
  await files.moveFile(sourcePath, targetPath);
  return targetPath;
}

/** Removes the entries of the cache directory whose name matches namePattern. */
export async function removeCacheEntries(namePattern) {
  const entries = await readDir(CachesDirectoryPath);
  const matchingEntries = entries.filter(entry => namePattern.test(entry.name));
  await Promise.all(matchingEntries.map(entry => files.remove(entry.path)));
}
