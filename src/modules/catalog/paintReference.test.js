import * as v from 'valibot';
import { createTestCatalogData } from '../../../test/fixtures/createTestCatalogData';
import { LAHMIAN_MEDIUM, NULN_OIL } from '../../../test/fixtures/paints';
import { createCatalog } from './createCatalog';
import {
  canonicalizePaintReference,
  createPaintReference,
  paintReferenceEntries,
  resolvePaintReference,
} from './paintReference';

const catalog = createCatalog(createTestCatalogData([{ formerIds: ['former-id'] }]));
const [paint] = catalog.getAllPaints();

test('the schema accepts a reference to a product without color or SKU', () => {
  expect(v.is(v.object(paintReferenceEntries), createPaintReference(LAHMIAN_MEDIUM))).toBe(true);
});

test('resolvePaintReference returns the catalog paint', () => {
  expect(resolvePaintReference(catalog, createPaintReference(paint))).toBe(paint);
});

test('resolvePaintReference rebuilds a removed paint from its snapshot', () => {
  const { id, name, rgb, finish } = NULN_OIL;

  const resolvedPaint = resolvePaintReference(catalog, createPaintReference(NULN_OIL));

  expect(resolvedPaint).toMatchObject({ id, name, rgb, finish, isMissing: true });
});

test('canonicalizePaintReference replaces a former id and keeps other fields', () => {
  const record = { ...createPaintReference({ ...paint, id: 'former-id' }), quantity: 2 };

  expect(canonicalizePaintReference(catalog, record)).toEqual({ ...record, paintId: paint.id });
});

test('canonicalizePaintReference keeps the record of a removed paint', () => {
  const record = createPaintReference(NULN_OIL);

  expect(canonicalizePaintReference(catalog, record)).toBe(record);
});
