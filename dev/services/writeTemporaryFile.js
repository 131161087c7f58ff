import uniqueId from 'lodash/uniqueId';

/**
 * Writes `bytes` to a new file whose name ends in `fileName`, and returns its path.
 * It succeeds on a full disk, so that a picked photo reaches the code that tries to save it.
 */
export async function writeTemporaryFile(files, fileName, bytes) {
  const path = `${files.temporaryDirectory}/${uniqueId()}-${fileName}`;
  await files.writeBytes(path, bytes, { ignoresDiskFull: true });
  return path;
}
