import { MEPHISTON_RED } from '../../../test/fixtures/paints';
import { createPaintMatcher } from '../matching/createPaintMatcher';
import { findNearDuplicates } from './findNearDuplicates';

// Near L* 50, a lightness offset is almost exactly the ΔE.
function createGreyPaint(id, lightnessOffset, finish = 'matte') {
  return { ...MEPHISTON_RED, id, finish, lab: { L: 50 + lightnessOffset, a: 0, b: 0 } };
}

const scannedPaint = createGreyPaint('scanned', 0);
const matcher = createPaintMatcher([
  scannedPaint,
  createGreyPaint('near', 2.9),
  createGreyPaint('nearest', 1),
  createGreyPaint('far', 3.1),
  createGreyPaint('metallic', 0, 'metallic'),
]);

function findDuplicateIds(ownedPaintIds, paint = scannedPaint) {
  return findNearDuplicates(matcher, paint, ownedPaintIds).map(match => match.paint.id);
}

test('owned paints within ΔE 3 are listed, nearest first', () => {
  expect(findDuplicateIds(['far', 'near', 'nearest'])).toEqual(['nearest', 'near']);
});

test('a paint of another type is not listed', () => {
  expect(findDuplicateIds(['metallic'])).toEqual([]);
});

test('the scanned paint is not its own duplicate', () => {
  expect(findDuplicateIds(['scanned'])).toEqual([]);
});

test('a product with no color has no duplicates', () => {
  expect(findDuplicateIds(['near'], { ...scannedPaint, lab: null })).toEqual([]);
});
