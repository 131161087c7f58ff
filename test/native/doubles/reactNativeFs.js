// @dr.pogodin/react-native-fs over a real temporary directory, which is reset before each test.
// Where Android and iOS differ, each function has the stricter behavior.
import fs from 'node:fs';
import os from 'node:os';

const ENCODINGS = ['utf8', 'base64'];
// The space checks that adapters percent-encode and decode file URIs.
const ROOT_DIRECTORY = fs.mkdtempSync(`${os.tmpdir()}/paintloupe test-`);

export const DocumentDirectoryPath = `${ROOT_DIRECTORY}/Documents`;
export const CachesDirectoryPath = `${ROOT_DIRECTORY}/Caches`;
export const FREE_BYTE_COUNT = 5000;

beforeEach(() => {
  fs.rmSync(ROOT_DIRECTORY, { recursive: true });
  fs.mkdirSync(DocumentDirectoryPath, { recursive: true });
  fs.mkdirSync(CachesDirectoryPath);
});
afterAll(() => fs.rmSync(ROOT_DIRECTORY, { recursive: true }));

export const mkdir = jest.fn(async path => {
  fs.mkdirSync(path, { recursive: true });
});

export async function exists(path) {
  return fs.existsSync(path);
}

export async function stat(path) {
  return { path, size: fs.statSync(path).size };
}

export async function readDir(directory) {
  return fs.readdirSync(directory, { withFileTypes: true }).map(entry => ({
    name: entry.name,
    path: `${directory}/${entry.name}`,
    isFile: () => entry.isFile(),
  }));
}

export async function unlink(path) {
  fs.rmSync(path, { recursive: true });
}

export async function copyFile(sourcePath, targetPath) {
  fs.copyFileSync(sourcePath, targetPath, fs.constants.COPYFILE_EXCL);
}

export async function moveFile(sourcePath, targetPath) {
  await copyFile(sourcePath, targetPath);
  fs.rmSync(sourcePath);
}

export async function readFile(path, encoding) {
  expect(ENCODINGS).toContain(encoding);
  return fs.readFileSync(path, encoding);
}

export const writeFile = jest.fn(async (path, content, encoding) => {
  expect(ENCODINGS).toContain(encoding);
  fs.writeFileSync(path, content, encoding);
});

export const getFSInfo = jest.fn(async () => ({ totalSpace: 9000, freeSpace: FREE_BYTE_COUNT }));

/** Returns the absolute path of every entry below the cache directory, except `temporary` itself. */
export function listCacheEntries() {
  return fs
    .readdirSync(CachesDirectoryPath, { recursive: true })
    .filter(relativePath => relativePath !== 'temporary')
    .map(relativePath => `${CachesDirectoryPath}/${relativePath}`);
}
