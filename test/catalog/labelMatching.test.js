import fc from 'fast-check';
import { MAIN_BRAND_IDS } from '../../scripts/catalog/brandTable';
import { matchLabelText } from '../../src/modules/scanning/matchLabelText';
import { normalizeText } from '../../src/utils/text/normalizeText';
import { createLabelText } from '../fixtures/createLabelText';
import { POT_LABELS } from '../fixtures/potLabels';
import { PROPERTY_OPTIONS } from '../propertyOptions';
import { loadFullCatalog } from './loadFullCatalog';

const MISREAD_CHARACTERS = [...'abcdefghijklmnopqrstuvwxyz0123456789'];
const NOISE_TEXT = '17 ml 0.57 fl.oz.\nAcrylic colour\nColor acrílico\nShake well\nMade in Spain';

const catalog = loadFullCatalog();
const paints = catalog
  .getAllPaints()
  .filter(paint => MAIN_BRAND_IDS.includes(paint.brandId))
  .filter(paint => paint.isMatchable && !paint.discontinued);
const randomPairs = fc.sample(fc.noBias(fc.tuple(fc.nat(), fc.nat())), {
  ...PROPERTY_OPTIONS,
  numRuns: paints.length,
});

function replaceOneCharacter(name, [positionSeed, characterSeed]) {
  const positions = [...name.matchAll(/[a-z0-9]/gi)].map(match => match.index);
  const position = positions[positionSeed % positions.length];
  const characters = MISREAD_CHARACTERS.filter(other => other !== name[position].toLowerCase());
  const character = characters[characterSeed % characters.length];
  return name.slice(0, position) + character + name.slice(position + 1);
}

/** Returns the fraction of `paints` found among the first `rankLimit` candidates for their label. */
function computeHitRate(rankLimit, createText) {
  const foundPaints = paints.filter((paint, index) =>
    matchLabelText(catalog, createText(paint, index))
      .slice(0, rankLimit)
      .some(match => match.paint === paint),
  );
  return foundPaints.length / paints.length;
}

test('a clean label puts the right paint first for 97% of paints', () => {
  expect(computeHitRate(1, createLabelText)).toBeGreaterThanOrEqual(0.97);
});

test('a clean label lists the right paint for every paint', () => {
  expect(computeHitRate(10, createLabelText)).toBe(1);
});

test('a label with volume and usage text puts the right paint first for 97% of paints', () => {
  const createText = paint => `${createLabelText(paint)}\n${NOISE_TEXT}`;

  expect(computeHitRate(1, createText)).toBeGreaterThanOrEqual(0.97);
});

test('one misread character leaves the right paint in the first three for 95% of paints', () => {
  const createText = (paint, index) =>
    createLabelText({ ...paint, name: replaceOneCharacter(paint.name, randomPairs[index]) });

  expect(computeHitRate(3, createText)).toBeGreaterThanOrEqual(0.95);
});

test('a label with no SKU has the right paint in the first three for 97% of paints', () => {
  const createText = paint => createLabelText({ ...paint, sku: '' });

  expect(computeHitRate(3, createText)).toBeGreaterThanOrEqual(0.97);
});

test.each([
  ['CITADEL COLOUR BASE LEADBELCHER', { brandId: 'citadel', line: 'Base', name: 'Leadbelcher' }],
  ['70.950 Black Negro', { brandId: 'vallejo', line: 'Model Color', name: 'Black' }],
  ['CITADEL BASE MEPHIST0N RED', { brandId: 'citadel', line: 'Base', name: 'Mephiston Red' }],
])('"%s" puts the right paint first', (text, expectedPaint) => {
  expect(matchLabelText(catalog, text)[0].paint).toMatchObject(expectedPaint);
});

test.each(POT_LABELS)('the pot label %j puts its paint first', (text, brandId, nameOrSku) => {
  const [{ paint }] = matchLabelText(catalog, text);

  expect(paint.brandId).toBe(brandId);
  expect([paint.name, paint.sku].map(normalizeText)).toContain(normalizeText(nameOrSku));
});
