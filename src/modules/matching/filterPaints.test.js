import { createTestPaint } from '../../../test/fixtures/colors';
import { filterPaints } from './filterPaints';

const PAINTS = [
  { id: 'matte' },
  { id: 'gloss', finish: 'gloss', brandId: 'beta' },
  { id: 'discontinued', discontinued: true },
  { id: 'custom', brandId: 'custom:garage', isCustom: true },
  { id: 'wash', finish: 'wash' },
  { id: 'other', finish: 'other' },
  { id: 'spray', isMatchable: false },
  { id: 'colorless', lab: null },
].map(fields => createTestPaint('#808080', fields));

test.each([
  [undefined, ['matte', 'gloss', 'discontinued', 'custom']],
  [{ brandIds: [] }, ['matte', 'gloss', 'discontinued', 'custom']],
  [{ brandIds: ['beta'] }, ['gloss']],
  [{ brandIds: ['beta'], includeCustom: true }, ['gloss', 'custom']],
  [{ excludedBrandId: 'alpha' }, ['gloss', 'custom']],
  [{ paintIds: [] }, []],
  [{ paintIds: ['gloss', 'spray'] }, ['gloss']],
  [{ includeDiscontinued: false }, ['matte', 'gloss', 'custom']],
  [{ paintType: 'wash' }, ['wash']],
  [{ paintType: 'all' }, ['matte', 'gloss', 'discontinued', 'custom', 'wash', 'other']],
])('the filter %j keeps %j', (filter, expectedIds) => {
  expect(filterPaints(PAINTS, filter).map(paint => paint.id)).toEqual(expectedIds);
});
