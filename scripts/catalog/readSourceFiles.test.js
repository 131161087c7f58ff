import { once } from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import os from 'node:os';
import path from 'node:path';
import { computeSha256 } from './computeSha256';
import { readSourceFiles } from './readSourceFiles';

const CONTENT = 'brand: Example';

let server;
let response;
let requestedPaths;
let rootDirectory;
let source;

function writeFile(directory, content) {
  fs.mkdirSync(directory);
  fs.writeFileSync(path.join(directory, 'example.yaml'), content);
}

beforeEach(async () => {
  response = { status: 200, body: CONTENT };
  requestedPaths = [];
  server = http.createServer((request, reply) => {
    requestedPaths.push(request.url);
    reply.writeHead(response.status, { Connection: 'close' }).end(response.body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  rootDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'catalog-source-'));
  source = {
    manifest: { checksums: { 'example.yaml': computeSha256(CONTENT) } },
    directory: path.join(rootDirectory, 'source'),
    cacheDirectory: path.join(rootDirectory, 'cache'),
    url: `http://127.0.0.1:${server.address().port}/brands`,
  };
});

afterEach(() => {
  server.close();
  fs.rmSync(rootDirectory, { recursive: true });
});

test('an existing directory is read without a request', async () => {
  writeFile(source.directory, CONTENT);

  expect(await readSourceFiles(source)).toEqual([CONTENT]);
  expect(requestedPaths).toEqual([]);
});

test('a modified local file is rejected by name', async () => {
  writeFile(source.directory, 'modified');

  await expect(readSourceFiles(source)).rejects.toThrow(/example\.yaml has SHA-256/);
});

test('a file missing from the directory is reported by name', async () => {
  fs.mkdirSync(source.directory);

  await expect(readSourceFiles(source)).rejects.toThrow(/example\.yaml does not exist/);
});

test('without the directory each file is downloaded once', async () => {
  await readSourceFiles(source);

  expect(await readSourceFiles(source)).toEqual([CONTENT]);
  expect(requestedPaths).toEqual(['/brands/example.yaml']);
});

test('a damaged cache file is downloaded again', async () => {
  writeFile(source.cacheDirectory, 'damaged');

  expect(await readSourceFiles(source)).toEqual([CONTENT]);
});

test('a download with another checksum is rejected and not cached', async () => {
  response.body = 'modified';

  await expect(readSourceFiles(source)).rejects.toMatchObject({ code: 'sourceInvalid' });
  expect(fs.existsSync(source.cacheDirectory)).toBe(false);
});

test('an HTTP error names its status and the setting', async () => {
  response.status = 404;

  await expect(readSourceFiles(source)).rejects.toMatchObject({
    code: 'sourceUnavailable',
    message: expect.stringMatching(/HTTP status 404.*CATALOG_SOURCE_DIRECTORY/),
  });
});

test('a dropped connection makes the source unavailable', async () => {
  server.removeAllListeners('request').on('request', request => request.socket.destroy());

  await expect(readSourceFiles(source)).rejects.toMatchObject({ code: 'sourceUnavailable' });
});
