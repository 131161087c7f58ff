import fc from 'fast-check';
import * as v from 'valibot';
import { createMemoryKeyValueStorage } from '../../../dev/services/createMemoryKeyValueStorage';
import { PROPERTY_OPTIONS } from '../../../test/propertyOptions';
import { createDocumentRepository } from './createDocumentRepository';
import { MAX_CHUNK_LENGTH } from './documentEntries';

const DOCUMENT = {
  name: 'note',
  version: 1,
  migrations: [],
  schema: v.object({ text: v.string() }),
};
const LARGE_TEXT = 'x'.repeat(MAX_CHUNK_LENGTH * 2);

function createRepository() {
  const storage = createMemoryKeyValueStorage();
  const repository = createDocumentRepository(storage);
  return {
    storage,
    repository,
    writeText: text => repository.writeDocuments({ note: { version: 1, data: { text } } }),
    readValues: async () => Object.values(await storage.getMany(await storage.getAllKeys())),
  };
}

test('a document that was never stored is missing', async () => {
  const { repository } = createRepository();

  expect(await repository.readDocument(DOCUMENT)).toEqual({ data: {}, status: 'missing' });
});

test('any text around a chunk boundary is read back unchanged', async () => {
  const textArbitrary = fc
    .tuple(
      fc.integer({ min: 0, max: 30 }),
      fc.string({ unit: 'binary', minLength: 20, maxLength: 40 }),
    )
    .map(([offset, tail]) => 'x'.repeat(MAX_CHUNK_LENGTH - offset) + tail);
  const property = fc.asyncProperty(textArbitrary, async text => {
    const { repository, writeText } = createRepository();
    await writeText(text);
    expect((await repository.readDocument(DOCUMENT)).data.text).toBe(text);
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

test('no chunk splits a surrogate pair', async () => {
  const { writeText, readValues } = createRepository();

  await writeText('🎨'.repeat(MAX_CHUNK_LENGTH));

  expect((await readValues()).every(value => value.isWellFormed())).toBe(true);
});

test('no stored value exceeds 1 MB, even with three-byte characters', async () => {
  const { writeText, readValues } = createRepository();

  await writeText('€'.repeat(1_000_000));

  const byteLengths = (await readValues()).map(value => Buffer.byteLength(value));
  expect(Math.max(...byteLengths)).toBeLessThan(1_000_000);
});

test('chunks are removed when the document shrinks', async () => {
  const { storage, writeText } = createRepository();
  await writeText(LARGE_TEXT);

  await writeText('short');

  expect(await storage.getAllKeys()).toEqual(['note']);
});

test('a missing chunk makes the document damaged', async () => {
  const { storage, repository, writeText } = createRepository();
  await writeText(LARGE_TEXT);

  await storage.removeMany(['note:chunk:1']);

  expect((await repository.readDocument(DOCUMENT)).status).toBe('damaged');
});

test('an unreadable document is copied before it can be overwritten', async () => {
  const { storage, repository, writeText, readValues } = createRepository();
  await storage.setMany({ note: '{"version":1,"da' });

  await repository.readDocument(DOCUMENT);
  await writeText('new');

  expect(await readValues()).toContain('{"version":1,"da');
  expect(await repository.hasDamagedCopy('note')).toBe(true);
});
