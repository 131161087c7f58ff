import union from 'lodash/union';
import without from 'lodash/without';
import { getEquivalentPaintType } from './createPaintMatcher';

export const FILTER_PAINT_TYPES = ['opaque', 'metallic', 'wash', 'contrast', 'all'];

const RELAXATIONS = [
  { name: 'allBrands', changes: { brandIds: [] } },
  { name: 'showDiscontinued', changes: { isDiscontinuedHidden: false } },
  { name: 'allTypes', changes: { paintType: 'all' } },
  { name: 'showUnowned', changes: { isOwnedOnly: false } },
];
const FULL_RELAXATION = {
  name: 'clearFilters',
  changes: Object.assign({}, ...RELAXATIONS.map(relaxation => relaxation.changes)),
};

/**
 * Returns the initial state of the filter chips. `brandIds` is null until the painter chooses
 * brands, which leaves the preselection of the brand scope in effect; empty means every brand.
 */
export function createSelection(sourcePaint) {
  return {
    isOwnedOnly: false,
    paintType: sourcePaint ? getEquivalentPaintType(sourcePaint) : 'opaque',
    brandIds: null,
  };
}

/** The brand scope of matches and tone ramps: the favourites and the source's brand, preselected. */
export function createPreselectedScope(favouriteBrandIds, sourceBrandId) {
  const brandIds = union(sourceBrandId ? [sourceBrandId] : [], favouriteBrandIds);
  return { offeredBrandIds: brandIds, preselectedBrandIds: brandIds };
}

/** The brand scope of equivalents. Nothing is preselected, so one tap selects a single brand. */
export function createEquivalentScope(favouriteBrandIds, sourceBrandId) {
  return {
    offeredBrandIds: without(favouriteBrandIds, sourceBrandId),
    preselectedBrandIds: [],
    excludedBrandId: sourceBrandId,
  };
}

/**
 * Returns the matcher filter for `selection`. `ownedPaintIds` is read only for "Owned only", which
 * overrides `isDiscontinuedHidden`: an owned paint is usable whether or not it is still sold.
 */
export function createFilter(selection, brandScope, ownedPaintIds) {
  const { preselectedBrandIds, excludedBrandId } = brandScope;
  return {
    paintType: selection.paintType,
    brandIds: without(selection.brandIds ?? preselectedBrandIds, excludedBrandId),
    excludedBrandId,
    includeCustom: selection.brandIds === null,
    includeDiscontinued: selection.isOwnedOnly || !selection.isDiscontinuedHidden,
    paintIds: selection.isOwnedOnly ? ownedPaintIds : undefined,
  };
}

/**
 * Turning "Owned only" on selects every brand, because the preselection would hide owned paints.
 * Turning it off restores the preselection, unless the painter has chosen brands since.
 */
export function toggleOwnedOnly(selection) {
  if (!selection.isOwnedOnly) return { ...selection, isOwnedOnly: true, brandIds: [] };
  const brandIds = selection.brandIds?.length ? selection.brandIds : null;
  return { ...selection, isOwnedOnly: false, brandIds };
}

/** Returns `{name, changes}`: the smallest change after which `hasCandidates(selection)` holds. */
export function findRelaxation(selection, hasCandidates) {
  return (
    RELAXATIONS.find(({ changes }) => hasCandidates({ ...selection, ...changes })) ??
    FULL_RELAXATION
  );
}
