import { getPaintType } from '../../src/modules/catalog/paintType';
import { createPaintMatcher } from '../../src/modules/matching/createPaintMatcher';
import { loadFullCatalog } from './loadFullCatalog';

const EXCLUDED_WORD = /wash|metal|spray|enamel|lacquer|mediums?$/i;

const catalog = loadFullCatalog();
const matcher = createPaintMatcher(catalog.getAllPaints());

function findEquivalentPaints(paintId) {
  return matcher.findEquivalents(catalog.getPaintById(paintId)).map(({ paint }) => paint);
}

test("Mephiston Red's default equivalents are ten opaque paints", () => {
  expect(findEquivalentPaints('gw:21-03').map(getPaintType)).toEqual(Array(10).fill('opaque'));
});

test("none of Mephiston Red's equivalents is named as a wash, metallic, spray, enamel or medium", () => {
  const labels = findEquivalentPaints('gw:21-03').map(({ name, line }) => `${name} ${line}`);

  expect(labels.filter(label => EXCLUDED_WORD.test(label))).toEqual([]);
});

test("Nuln Oil's default equivalents are ten washes", () => {
  expect(findEquivalentPaints('gw:24-14').map(getPaintType)).toEqual(Array(10).fill('wash'));
});
