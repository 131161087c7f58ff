import fc from 'fast-check';
import { sampleCatalogData } from '../../../dev/sampleCatalog/sampleCatalogData';
import { LAHMIAN_MEDIUM, MECHRITE_RED, NULN_OIL } from '../../../test/fixtures/paints';
import { PROPERTY_OPTIONS } from '../../../test/propertyOptions';
import { filterPaints } from './filterPaints';
import {
  createEquivalentScope,
  createFilter,
  createPreselectedScope,
  createSelection,
  FILTER_PAINT_TYPES,
  findRelaxation,
  toggleOwnedOnly,
} from './filterSelection';

const { paints, brands } = sampleCatalogData;
const FAVOURITE_BRAND_IDS = ['citadel', 'vallejo'];
const SCOPE = createPreselectedScope(FAVOURITE_BRAND_IDS);

function createCandidateCheck(ownedPaintIds) {
  return selection =>
    filterPaints(paints, createFilter(selection, SCOPE, ownedPaintIds)).length > 0;
}

describe('createSelection', () => {
  test.each([
    ['a sample', undefined, 'opaque'],
    ['a wash', NULN_OIL, 'wash'],
    ['a product of no paint type', LAHMIAN_MEDIUM, 'all'],
  ])('sets the paint type for %s', (_description, sourcePaint, expectedPaintType) => {
    expect(createSelection(sourcePaint).paintType).toBe(expectedPaintType);
  });
});

describe('createFilter', () => {
  test('isOwnedOnly keeps an owned discontinued paint despite isDiscontinuedHidden', () => {
    const selection = { ...createSelection(), isOwnedOnly: true, isDiscontinuedHidden: true };

    const filter = createFilter(selection, SCOPE, [MECHRITE_RED.id]);

    expect(filterPaints(paints, filter)).toEqual([MECHRITE_RED]);
  });

  test('preselects the favourite brands and lets custom paints pass', () => {
    expect(createFilter(createSelection(), SCOPE)).toMatchObject({
      brandIds: FAVOURITE_BRAND_IDS,
      includeCustom: true,
    });
  });

  test('applies chosen brands to custom paints too', () => {
    const selection = { ...createSelection(), brandIds: ['vallejo'] };

    expect(createFilter(selection, SCOPE)).toMatchObject({
      brandIds: ['vallejo'],
      includeCustom: false,
    });
  });

  test('includes discontinued paints until they are hidden', () => {
    const selection = { ...createSelection(), isDiscontinuedHidden: true };

    expect(filterPaints(paints, createFilter(createSelection(), SCOPE))).toContain(MECHRITE_RED);
    expect(filterPaints(paints, createFilter(selection, SCOPE))).not.toContain(MECHRITE_RED);
  });

  test('ignores the owned paints while "Owned only" is off', () => {
    expect(createFilter(createSelection(), SCOPE, [NULN_OIL.id]).paintIds).toBeUndefined();
  });

  test('preselects no brand for equivalents', () => {
    const scope = createEquivalentScope(FAVOURITE_BRAND_IDS, 'citadel');

    expect(createFilter(createSelection(), scope).brandIds).toEqual([]);
  });

  test("drops the source's brand from the brands chosen for equivalents", () => {
    const scope = createEquivalentScope(FAVOURITE_BRAND_IDS, 'citadel');
    const selection = { ...createSelection(), brandIds: ['citadel'] };

    expect(createFilter(selection, scope).brandIds).toEqual([]);
  });

  test("preselects the source's brand for a tone ramp, even if it is not a favourite", () => {
    const scope = createPreselectedScope(FAVOURITE_BRAND_IDS, 'reaper');

    expect(createFilter(createSelection(), scope).brandIds).toEqual([
      'reaper',
      'citadel',
      'vallejo',
    ]);
  });
});

describe('toggleOwnedOnly', () => {
  test('turning it on selects every brand', () => {
    const selection = toggleOwnedOnly({ ...createSelection(), brandIds: ['vallejo'] });

    expect(selection).toMatchObject({ isOwnedOnly: true, brandIds: [] });
  });

  test('turning it off restores the preselection', () => {
    expect(toggleOwnedOnly(toggleOwnedOnly(createSelection()))).toEqual(createSelection());
  });

  test('turning it off keeps the brands chosen while it was on', () => {
    const selection = { ...toggleOwnedOnly(createSelection()), brandIds: ['vallejo'] };

    expect(toggleOwnedOnly(selection).brandIds).toEqual(['vallejo']);
  });
});

describe('findRelaxation', () => {
  test.each([
    ['allBrands', { brandIds: ['unknown-brand'] }, []],
    ['allTypes', { isOwnedOnly: true }, [NULN_OIL.id]],
    ['showUnowned', { isOwnedOnly: true }, []],
    ['clearFilters', { isOwnedOnly: true, brandIds: ['unknown-brand'] }, []],
  ])('returns %s for the selection %j', (expectedName, changes, ownedPaintIds) => {
    const selection = { ...createSelection(), ...changes };

    expect(findRelaxation(selection, createCandidateCheck(ownedPaintIds)).name).toBe(expectedName);
  });

  test('returns showDiscontinued when every candidate is discontinued', () => {
    const selection = { ...createSelection(), isDiscontinuedHidden: true };
    const hasCandidates = candidate =>
      filterPaints([MECHRITE_RED], createFilter(candidate, SCOPE)).length > 0;

    expect(findRelaxation(selection, hasCandidates).name).toBe('showDiscontinued');
  });

  test('its changes give candidates for any selection and inventory', () => {
    const selections = fc.record({
      isOwnedOnly: fc.boolean(),
      isDiscontinuedHidden: fc.boolean(),
      paintType: fc.constantFrom(...FILTER_PAINT_TYPES),
      brandIds: fc.option(fc.subarray(brands.map(brand => brand.id))),
    });
    const inventories = fc.array(fc.constantFrom(...paints.map(paint => paint.id)), {
      maxLength: 3,
    });

    fc.assert(
      fc.property(selections, inventories, (selection, ownedPaintIds) => {
        const hasCandidates = createCandidateCheck(ownedPaintIds);
        const { changes } = findRelaxation(selection, hasCandidates);
        expect(hasCandidates({ ...selection, ...changes })).toBe(true);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
