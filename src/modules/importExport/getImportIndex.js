import groupBy from 'lodash/groupBy';
import memoize from 'lodash/memoize';
import once from 'lodash/once';
import { memoizeByReference } from '../../utils/memoizeByReference';
import { findBrandByName, normalizeBrandName } from '../catalog/findBrandByName';
import { createPaintLookup } from './createPaintLookup';
import { getSignificantWords, includesAll } from './significantWords';

function createImportIndex(catalog) {
  const brands = catalog.getBrands();
  const paintsByBrandId = groupBy(catalog.getAllPaints(), 'brandId');
  const spellingsByBrandId = new Map(
    brands.map(brand => [brand.id, [brand.name, ...brand.aliases]]),
  );
  const getBrandWordLists = memoize(id => spellingsByBrandId.get(id).map(getSignificantWords));

  /** Returns every word by which a description may name the brand. */
  const getBrandWords = memoize(id => [
    ...getBrandWordLists(id).flat(),
    ...spellingsByBrandId.get(id).map(normalizeBrandName).flatMap(getSignificantWords),
  ]);

  const getLookup = memoize(
    brandIds => createPaintLookup(brandIds.flatMap(id => paintsByBrandId[id] ?? [])),
    brandIds => brandIds.join('\n'),
  );
  const getCatalogLookup = once(() => createPaintLookup(catalog.getAllPaints()));

  /** Returns the scope of the brands that satisfy `predicate`, or null if none does. */
  function createScope(predicate, getImpliedLine = () => '') {
    const brandIds = brands.map(brand => brand.id).filter(predicate);
    if (brandIds.length === 0) return null;
    return { lookup: getLookup(brandIds), impliedLine: getImpliedLine(brandIds[0]) };
  }

  function findInexactScope(words) {
    const isShortName = id => includesAll(getBrandWords(id), words);
    const hasBrandName = id =>
      getBrandWordLists(id).some(list => list.length > 0 && includesAll(words, list));
    const hasLine = id =>
      [...getLookup([id]).getWordsByLine().values()].some(list => includesAll(list, words));
    const getLineWords = id => words.filter(word => !getBrandWords(id).includes(word)).join(' ');
    return (
      createScope(isShortName) ??
      createScope(hasBrandName, getLineWords) ??
      createScope(hasLine, getLineWords)
    );
  }

  /**
   * Returns `{lookup, impliedLine}` for a brand cell, or null for an unknown brand. The cell may
   * shorten the brand ("AMMO"), add a line ("Vallejo Game Color") or be a line ("Speedpaint").
   */
  const findBrandScope = memoize(brandText => {
    if (brandText === '') return { lookup: getCatalogLookup(), impliedLine: '' };
    const brand = findBrandByName(brands, brandText);
    if (brand) return { lookup: getLookup([brand.id]), impliedLine: '' };
    const words = getSignificantWords(brandText);
    return words.length > 0 ? findInexactScope(words) : null;
  });

  return { findBrandScope, getBrandWords, getCatalogLookup };
}

/** Returns the lookups of `catalog`. A brand is indexed when a row first names it. */
export const getImportIndex = memoizeByReference(createImportIndex);
