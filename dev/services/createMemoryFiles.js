import { strFromU8, strToU8 } from 'fflate';

const DOCUMENT_DIRECTORY = '/documents';
const TEMPORARY_DIRECTORY = '/temporary';
const FREE_BYTE_COUNT = 8 * 1024 ** 3;
const DIRECTORY = 'directory';

export function getParentPath(path) {
  return path.slice(0, path.lastIndexOf('/'));
}

/**
 * The `files` service over a Map from path to bytes, plus `writeBytes` and `listDescendants` for
 * other stand-ins. Like iOS, it rejects a missing parent directory and a copy onto an existing file.
 * `persistChanges` receives `[path, content]` pairs, with undefined for a removed path.
 */
export function createMemoryFiles({
  initialEntries = [],
  isDiskFull = () => false,
  persistChanges = async () => {},
  createFileUri = path => `file://${path}`,
} = {}) {
  const contents = new Map([
    [DOCUMENT_DIRECTORY, DIRECTORY],
    [TEMPORARY_DIRECTORY, DIRECTORY],
    ...initialEntries,
  ]);

  function applyChanges(changes) {
    for (const [path, content] of changes) {
      if (content) contents.set(path, content);
      else contents.delete(path);
    }
    return persistChanges(changes);
  }

  function getBytes(path) {
    const content = contents.get(path);
    if (!content || content === DIRECTORY) throw new Error(`ENOENT: no such file "${path}"`);
    return content;
  }

  function assertDirectory(path) {
    if (contents.get(path) !== DIRECTORY) throw new Error(`ENOENT: no such directory "${path}"`);
  }

  function assertNewPath(path) {
    assertDirectory(getParentPath(path));
    if (contents.has(path)) throw new Error(`EEXIST: "${path}" already exists`);
  }

  function findDescendantPaths(directory) {
    return [...contents.keys()].filter(path => path.startsWith(`${directory}/`));
  }

  async function writeBytes(path, bytes, { ignoresDiskFull = false } = {}) {
    assertDirectory(getParentPath(path));
    if (isDiskFull() && !ignoresDiskFull) throw new Error(`ENOSPC: no space for "${path}"`);
    await applyChanges([[path, bytes]]);
  }

  async function listDescendants(directory) {
    assertDirectory(directory);
    return findDescendantPaths(directory).map(path => ({
      relativePath: path.slice(directory.length + 1),
      isDirectory: contents.get(path) === DIRECTORY,
    }));
  }

  async function listFiles(directory) {
    return (await listDescendants(directory))
      .filter(({ relativePath, isDirectory }) => !isDirectory && !relativePath.includes('/'))
      .map(({ relativePath }) => relativePath);
  }

  async function makeDirectory(path) {
    if (path === '' || contents.get(path) === DIRECTORY) return;
    await makeDirectory(getParentPath(path));
    await applyChanges([[path, DIRECTORY]]);
  }

  async function copyFile(sourcePath, targetPath) {
    assertNewPath(targetPath);
    await writeBytes(targetPath, getBytes(sourcePath));
  }

  async function moveFile(sourcePath, targetPath) {
    assertNewPath(targetPath);
    await applyChanges([
      [targetPath, getBytes(sourcePath)],
      [sourcePath, undefined],
    ]);
  }

  async function remove(path) {
    await applyChanges([path, ...findDescendantPaths(path)].map(key => [key, undefined]));
  }

  return {
    documentDirectory: DOCUMENT_DIRECTORY,
    temporaryDirectory: TEMPORARY_DIRECTORY,
    getFileUri: path => createFileUri(path, contents.get(path)),
    exists: async path => contents.has(path),
    getFileSize: async path => getBytes(path).length,
    getFreeSpace: async () => (isDiskFull() ? 0 : FREE_BYTE_COUNT),
    readBytes: async path => getBytes(path).slice(),
    readText: async path => strFromU8(getBytes(path)),
    writeText: (path, text) => writeBytes(path, strToU8(text)),
    writeBytes,
    listFiles,
    listDescendants,
    makeDirectory,
    copyFile,
    moveFile,
    remove,
  };
}
