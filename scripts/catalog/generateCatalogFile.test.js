import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { computeSha256 } from './computeSha256';
import { generateCatalogFile } from './generateCatalogFile';

const SOURCE_TEXT = `
brand: Example
brandSlug: example
paints:
  - {name: Red, id: example/red, status: current, role: colour, details: {set: Base, hex: '#FF0000'}}
`;

let directory;
let options;

function writeSource(text) {
  fs.writeFileSync(path.join(directory, 'example.yaml'), text);
  options.source.manifest.checksums = { 'example.yaml': computeSha256(text) };
}

function readOutput() {
  return fs.readFileSync(options.outputPath, 'utf8');
}

beforeEach(async () => {
  directory = fs.mkdtempSync(path.join(os.tmpdir(), 'catalog-build-'));
  options = {
    source: { directory, manifest: { commit: 'abcdef0123', commitDate: '2027-01-02' } },
    buildCodePaths: [path.join(directory, 'build.js')],
    outputPath: path.join(directory, 'generated/catalog.json'),
  };
  writeSource(SOURCE_TEXT);
  await generateCatalogFile(options);
});

afterEach(() => fs.rmSync(directory, { recursive: true }));

test('the output has the meta of the pinned commit and the converted paints', () => {
  expect(JSON.parse(readOutput())).toMatchObject({
    meta: { version: '2027.01.02-abcdef0', paintCount: 1, builtAt: '2027-01-02' },
    paints: [{ id: 'example/red' }],
  });
});

test('an up-to-date output is not built again', async () => {
  expect(await generateCatalogFile(options)).toBeNull();
});

test('a change of the manifest causes a build', async () => {
  writeSource(SOURCE_TEXT.replace('name: Red', 'name: Crimson'));

  await generateCatalogFile(options);

  expect(readOutput()).toContain('Crimson');
});

test('a change of the build code causes a build', async () => {
  fs.writeFileSync(options.buildCodePaths[0], 'changed');

  expect(await generateCatalogFile(options)).not.toBeNull();
});

test('a damaged output is rebuilt to the same bytes', async () => {
  const expectedOutput = readOutput();
  fs.truncateSync(options.outputPath, 20);

  await generateCatalogFile(options);

  expect(readOutput()).toBe(expectedOutput);
});

test('an invalid source leaves the previous output', async () => {
  const expectedOutput = readOutput();
  writeSource(SOURCE_TEXT.replace('#FF0000', 'red'));

  await expect(generateCatalogFile(options)).rejects.toThrow('hex red of example/red');
  expect(readOutput()).toBe(expectedOutput);
});
