import { sampleCatalogData } from '../../../dev/sampleCatalog/sampleCatalogData';
import { KHORNE_RED, LAHMIAN_MEDIUM, MACRAGGE_BLUE, NULN_OIL } from '../../../test/fixtures/paints';
import { createEntries } from '../../../test/fixtures/projects';
import { computeDeltaE } from '../../utils/color/computeDeltaE';
import { createColorFromHex } from '../../utils/color/createColor';
import { createCatalog } from '../catalog/createCatalog';
import { createPaintMatcher } from '../matching/createPaintMatcher';
import { findSwapCandidates, swapEntryPaint } from './swapEntryPaint';

const catalog = createCatalog(sampleCatalogData);
const matcher = createPaintMatcher(catalog.getAllPaints());

test('a swap recomputes deltaE against the sample', () => {
  const sample = createColorFromHex('#A01B18');
  const [entry] = createEntries([{ sample, deltaE: 99 }]);

  expect(swapEntryPaint(entry, KHORNE_RED)).toMatchObject({
    paintId: KHORNE_RED.id,
    deltaE: computeDeltaE(sample.lab, KHORNE_RED.lab),
  });
});

test('a swap to a paint without a color clears deltaE', () => {
  const [entry] = createEntries([{ sample: createColorFromHex('#A01B18'), deltaE: 3 }]);

  expect(swapEntryPaint(entry, LAHMIAN_MEDIUM).deltaE).toBeNull();
});

test('candidates are ranked against the sample', () => {
  const [entry] = createEntries([{ paint: KHORNE_RED, sample: MACRAGGE_BLUE }]);

  expect(findSwapCandidates(entry, { catalog, matcher })[0].paint.id).toBe(MACRAGGE_BLUE.id);
});

test('candidates are the other paints of the same type', () => {
  const [entry] = createEntries([{ paint: NULN_OIL }]);

  const paints = findSwapCandidates(entry, { catalog, matcher }).map(match => match.paint);

  expect(new Set(paints.map(paint => paint.finish))).toEqual(new Set(['wash']));
  expect(paints).not.toContainEqual(NULN_OIL);
});

test('an entry with neither sample nor color has no candidates', () => {
  const [entry] = createEntries([{ paint: LAHMIAN_MEDIUM }]);

  expect(findSwapCandidates(entry, { catalog, matcher })).toEqual([]);
});
