import fc from 'fast-check';
import { sampleCatalogData } from '../../../dev/sampleCatalog/sampleCatalogData';
import {
  KHORNE_RED,
  LAHMIAN_MEDIUM,
  MEPHISTON_RED,
  NULN_OIL,
  VALLEJO_BLACK,
  VALLEJO_WHITE,
} from '../../../test/fixtures/paints';
import { createEntries } from '../../../test/fixtures/projects';
import { PROPERTY_OPTIONS } from '../../../test/propertyOptions';
import { computeDeltaE } from '../../utils/color/computeDeltaE';
import { createCatalog } from '../catalog/createCatalog';
import { getPaintType } from '../catalog/paintType';
import { createPaintMatcher } from '../matching/createPaintMatcher';
import { planPaletteConversion } from './planPaletteConversion';

const catalog = createCatalog(sampleCatalogData);
const matcher = createPaintMatcher(catalog.getAllPaints());

function planConversion(paints, target) {
  const entries = createEntries(paints.map(paint => ({ paint })));
  return planPaletteConversion(entries, { catalog, matcher, target });
}

test('a paint of the target brand is kept', () => {
  expect(planConversion([VALLEJO_BLACK], { brandId: 'vallejo' })).toEqual({
    swaps: [],
    keptPaints: [VALLEJO_BLACK],
    unmatchedPaints: [],
  });
});

test('a paint is swapped for the nearest owned paint', () => {
  const plan = planConversion([MEPHISTON_RED], { paintIds: [VALLEJO_WHITE.id, KHORNE_RED.id] });

  expect(plan.swaps).toMatchObject([
    { replacement: KHORNE_RED, deltaE: computeDeltaE(MEPHISTON_RED.lab, KHORNE_RED.lab) },
  ]);
});

test('a replacement comes from the preferred line', () => {
  const plan = planConversion([MEPHISTON_RED], { brandId: 'vallejo', lines: ['Model Air'] });

  expect(plan.swaps).toMatchObject([{ replacement: { line: 'Model Air' } }]);
});

test('without preferred lines an airbrush paint is not a replacement', () => {
  const airbrushPaint = catalog.getAllPaints().find(paint => paint.line === 'Model Air');
  const paint = { ...airbrushPaint, id: 'other-brand-paint', brandId: 'other-brand' };

  const [swap] = planConversion([paint], { brandId: 'vallejo' }).swaps;

  expect(swap.replacement.line).not.toMatch(/Air/);
});

test('a type that the preferred line lacks is found in another line of the brand', () => {
  const plan = planConversion([NULN_OIL], { brandId: 'vallejo', lines: ['Model Air'] });

  expect(plan.swaps).toMatchObject([{ replacement: { brandId: 'vallejo', finish: 'wash' } }]);
});

test('a paint used by several entries yields one swap', () => {
  const plan = planConversion([MEPHISTON_RED, MEPHISTON_RED], { brandId: 'vallejo' });

  expect(plan.swaps).toHaveLength(1);
});

test('a wash is unmatched when only opaque paints are owned', () => {
  const plan = planConversion([NULN_OIL], { paintIds: [VALLEJO_BLACK.id] });

  expect(plan.unmatchedPaints).toEqual([NULN_OIL]);
});

test('a product without a color is unmatched', () => {
  const plan = planConversion([LAHMIAN_MEDIUM], { brandId: 'vallejo' });

  expect(plan.unmatchedPaints).toEqual([LAHMIAN_MEDIUM]);
});

test('a swap to a different color is not recommended', () => {
  const plan = planConversion([MEPHISTON_RED], { paintIds: [VALLEJO_WHITE.id] });

  expect(plan.swaps).toMatchObject([{ isRecommended: false }]);
});

test('a replacement that the palette already uses is marked as shared', () => {
  const plan = planConversion([MEPHISTON_RED, KHORNE_RED], { paintIds: [KHORNE_RED.id] });

  expect(plan.swaps).toMatchObject([{ isReplacementShared: true }]);
});

test('every replacement has the target brand and the type of its paint', () => {
  const brandIds = catalog.getBrands().map(brand => brand.id);
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom(...catalog.getAllPaints())),
      fc.constantFrom(...brandIds),
      (paints, brandId) => {
        const { swaps } = planConversion(paints, { brandId });

        expect(
          swaps.map(swap => [swap.replacement.brandId, getPaintType(swap.replacement)]),
        ).toEqual(swaps.map(swap => [brandId, getPaintType(swap.paint)]));
      },
    ),
    PROPERTY_OPTIONS,
  );
});
