import sortBy from 'lodash/sortBy';
import { normalizeText } from '../../src/utils/text/normalizeText';
import { MAIN_LINES } from './brandTable';
import { convertReleasesToPaint } from './convertReleasesToPaint';
import { createBrands, getBrandId } from './createBrands';
import { getPriority } from './getPriority';
import { groupReleases } from './groupReleases';

function createBrandPaints(brand, brandFiles) {
  const products = brandFiles
    .filter(file => getBrandId(file) === brand.id)
    .flatMap(file => file.paints)
    .filter(product => product.status !== 'upcoming');
  const paints = groupReleases(products, brand).map(releases =>
    convertReleasesToPaint(releases, brand),
  );
  return sortBy(paints, [
    paint => getPriority(MAIN_LINES[brand.id] ?? [], paint.line),
    paint => normalizeText(paint.line),
    paint => normalizeText(paint.name),
    'id',
  ]);
}

/** Converts the parsed source files to `{meta, brands, paints}`, sorted by brand, line and name. */
export function convertSourceToCatalog(brandFiles, { commit, commitDate }) {
  const brands = createBrands(brandFiles);
  const paints = brands.flatMap(brand => createBrandPaints(brand, brandFiles));
  const meta = {
    version: `${commitDate.replaceAll('-', '.')}-${commit.slice(0, 7)}`,
    paintCount: paints.length,
    builtAt: commitDate,
  };
  return { meta, brands, paints };
}
