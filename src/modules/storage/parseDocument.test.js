import * as v from 'valibot';
import { parseDocument } from './parseDocument';

const DOCUMENT = {
  name: 'notes',
  version: 3,
  migrations: [
    { name: 'renameRecords', migrate: ({ records }) => ({ items: records }) },
    { name: 'addTitle', migrate: data => ({ ...data, title: 'Untitled' }) },
  ],
  schema: v.object({ title: v.string(), items: v.array(v.object({ id: v.number() })) }),
};

test('an old version passes through every later migration in order', () => {
  expect(parseDocument(DOCUMENT, { version: 1, data: { records: [{ id: 1 }] } })).toEqual({
    data: { title: 'Untitled', items: [{ id: 1 }] },
    isDamaged: false,
  });
});

test('an invalid record is left out and the others are kept', () => {
  const data = { title: 'A', items: [{ id: 1 }, { id: 'two' }, { id: 3 }] };

  expect(parseDocument(DOCUMENT, { version: 3, data })).toEqual({
    data: { title: 'A', items: [{ id: 1 }, { id: 3 }] },
    isDamaged: true,
  });
});

test('an invalid field is left out and the others are kept', () => {
  expect(parseDocument(DOCUMENT, { version: 3, data: { title: 7, items: [] } })).toEqual({
    data: { items: [] },
    isDamaged: true,
  });
});

test.each([null, [], { data: {} }, { version: 0 }])('the envelope %j is damaged', envelope => {
  expect(parseDocument(DOCUMENT, envelope)).toEqual({ data: {}, isDamaged: true });
});

test('a newer version is refused', () => {
  expect(() => parseDocument(DOCUMENT, { version: 4, data: {} })).toThrow(
    expect.objectContaining({ code: 'documentTooNew' }),
  );
});
