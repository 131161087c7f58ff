import { sampleCatalogData } from '../../../dev/sampleCatalog/sampleCatalogData';
import {
  KHORNE_RED,
  MACRAGGE_BLUE,
  MEPHISTON_RED,
  WHITE_SCAR,
} from '../../../test/fixtures/paints';
import { createEntries } from '../../../test/fixtures/projects';
import { convertRgbToHex } from '../../utils/color/hex';
import { createCatalog } from '../catalog/createCatalog';
import { predictMixture } from '../mixing/predictMixture';
import { applyPaintSwaps, revertPaintSwaps } from './applyPaintSwaps';

const catalog = createCatalog(sampleCatalogData);
const SWAPS = [{ paint: MEPHISTON_RED, replacement: KHORNE_RED }];

function createMixtureDraft(secondPaint) {
  const components = [
    { paint: MEPHISTON_RED, partCount: 3 },
    { paint: secondPaint, partCount: 1 },
  ];
  return { mixture: { components, rgb: { r: 170, g: 40, b: 40 } } };
}

test('a swap changes every entry with that paint and no other', () => {
  const entries = createEntries([{}, { paint: MACRAGGE_BLUE }, {}]);

  const paintIds = applyPaintSwaps(entries, SWAPS, catalog).map(entry => entry.paintId);

  expect(paintIds).toEqual([KHORNE_RED.id, MACRAGGE_BLUE.id, KHORNE_RED.id]);
});

test('a swap inside a mixture keeps its parts and predicts its color again', () => {
  const [entry] = applyPaintSwaps(createEntries([createMixtureDraft(WHITE_SCAR)]), SWAPS, catalog);

  const expectedRgb = predictMixture([
    { rgb: KHORNE_RED.rgb, partCount: 3 },
    { rgb: WHITE_SCAR.rgb, partCount: 1 },
  ]);
  expect(entry.mixture).toMatchObject({
    hex: convertRgbToHex(expectedRgb),
    components: [
      { paintId: KHORNE_RED.id, partCount: 3 },
      { paintId: WHITE_SCAR.id, partCount: 1 },
    ],
  });
});

test('a mixture whose components become one paint turns into that paint', () => {
  const [entry] = applyPaintSwaps(createEntries([createMixtureDraft(KHORNE_RED)]), SWAPS, catalog);

  expect(entry.paintId).toBe(KHORNE_RED.id);
  expect(entry).not.toHaveProperty('mixture');
});

test('revertPaintSwaps restores paints, mixtures and deltaE', () => {
  const entries = createEntries([
    { sample: MEPHISTON_RED, deltaE: 0 },
    createMixtureDraft(KHORNE_RED),
  ]);

  expect(revertPaintSwaps(applyPaintSwaps(entries, SWAPS, catalog), entries)).toEqual(entries);
});

test('revertPaintSwaps keeps a label edited after the swap', () => {
  const entries = createEntries([{ label: 'base' }]);
  const [swappedEntry] = applyPaintSwaps(entries, SWAPS, catalog);

  expect(revertPaintSwaps([{ ...swappedEntry, label: 'layer' }], entries)).toMatchObject([
    { paintId: MEPHISTON_RED.id, label: 'layer' },
  ]);
});
