import { AK_INTERACTIVE_TABLE } from './brands/akInteractive';
import { ARMY_PAINTER_TABLE } from './brands/armyPainter';
import { CITADEL_TABLE } from './brands/citadel';
import { PRO_ACRYL_TABLE } from './brands/proAcryl';
import { VALLEJO_TABLE } from './brands/vallejo';
import { createBrandPaints } from './createBrandPaints';

const BRAND_TABLES = [
  CITADEL_TABLE,
  VALLEJO_TABLE,
  ARMY_PAINTER_TABLE,
  AK_INTERACTIVE_TABLE,
  PRO_ACRYL_TABLE,
];

const brands = BRAND_TABLES.map(({ id, name, aliases }, index) => ({
  id,
  name,
  sortOrder: index,
  aliases,
}));
const paints = BRAND_TABLES.flatMap(createBrandPaints);

export const sampleCatalogData = {
  meta: { version: 'sample', paintCount: paints.length, builtAt: '2027-01-11T00:00:00.000Z' },
  brands,
  paints,
};
