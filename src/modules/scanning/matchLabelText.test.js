import fc from 'fast-check';
import { sampleCatalogData } from '../../../dev/sampleCatalog/sampleCatalogData';
import { LEADBELCHER, MEPHISTON_RED, NULN_OIL, VALLEJO_BLACK } from '../../../test/fixtures/paints';
import { PROPERTY_OPTIONS } from '../../../test/propertyOptions';
import { createCatalog } from '../catalog/createCatalog';
import { matchLabelText } from './matchLabelText';

const catalog = createCatalog(sampleCatalogData);

function matchPaints(fieldsList, text) {
  const paints = fieldsList.map(fields => ({ ...MEPHISTON_RED, ...fields }));
  return matchLabelText({ getAllPaints: () => paints }, text);
}

test.each([
  ['a complete one-word name scores 2', 'LEADBELCHER', LEADBELCHER, 2],
  ['each name word scores 1', 'Mephiston\nRed', MEPHISTON_RED, 2],
  ['a SKU scores 3', '70.950', VALLEJO_BLACK, 3],
  ['a SKU adds to the name score', 'Mephiston Red 21-03', MEPHISTON_RED, 5],
  ['a SKU printed with a space scores 3', '70 950', VALLEJO_BLACK, 3],
  ['a misread character in a long word is forgiven', 'MEPHIST0N RED', MEPHISTON_RED, 2],
  ['a digit read for a letter is forgiven in a short word', 'NULN 0IL', NULN_OIL, 2],
  ['the visible end of a long word counts as the word', 'ADBELCHER', LEADBELCHER, 2],
  ['a word cut off on the right is completed', 'MEPHISTON RE', MEPHISTON_RED, 2],
  ['a word cut off on the left is completed', 'LN OIL', NULN_OIL, 2],
  ['an O read for a zero in a SKU is forgiven', '7O.95O', VALLEJO_BLACK, 3],
  ['a word read as two counts as one', 'LEAD BELCHER', LEADBELCHER, 2],
  ['two words read as one count as two', 'MEPHISTONRED', MEPHISTON_RED, 2],
  ['the digits under a barcode score 3', '8 429551 709507', VALLEJO_BLACK, 3],
  ['accents are ignored', 'Méphiston Réd', MEPHISTON_RED, 2],
])('%s', (description, text, paint, score) => {
  expect(matchLabelText(catalog, text)[0]).toEqual({ paint, score });
});

test.each([
  ['one word of a longer name', 'MEPHISTON'],
  ['a misread character in a short word', 'MEPHISTON R3D'],
  ['two misread characters in one word', 'MEPHLSTQN RED'],
  ['empty text', ''],
])('%s gives no candidate', (description, text) => {
  expect(matchPaints([{}], text)).toEqual([]);
});

test.each(['17 ml', 'Lot 17'])('"%s" is not read as a SKU', text => {
  expect(matchPaints([{ sku: '17' }], `Citadel ${text}`)).toEqual([]);
});

test('a two-digit SKU counts only together with its brand', () => {
  expect(matchPaints([{ sku: '20' }], 'Speedpaint 2.0')).toEqual([]);
  expect(matchPaints([{ sku: '20' }], 'Citadel 20')).toMatchObject([{ score: 3 }]);
});

test('a short number is not the SKU of another brand than the one on the label', () => {
  const matches = matchPaints([{ sku: '23-04' }, { brandName: 'Vallejo' }], 'Vallejo 2304');

  expect(matches).toEqual([]);
});

test('a SKU printed in three parts scores 3', () => {
  expect(matchPaints([{ sku: 'A.MIG-0046' }], 'A.MIG-0046')).toMatchObject([{ score: 3 }]);
});

test('usage text is not read as a name', () => {
  const text = 'Water based. Keep out of reach of children.';

  expect(matchPaints([{ name: 'Water' }, { name: 'Peach' }], text)).toEqual([]);
});

test('words that most labels print do not score', () => {
  expect(matchPaints([{ name: 'Yellow Acrylic Color' }], 'Acrylic colour')).toEqual([]);
});

test('line words break a tie', () => {
  const matches = matchPaints([{ line: 'Base' }, { line: 'Air' }], 'AIR MEPHISTON RED');

  expect(matches.map(match => match.paint.line)).toEqual(['Air', 'Base']);
});

test('brand words break a tie', () => {
  const matches = matchPaints([{}, { brandName: 'Vallejo' }], 'VALLEJO MEPHISTON RED');

  expect(matches.map(match => match.paint.brandName)).toEqual(['Vallejo', 'Citadel']);
});

test('a former name finds the paint', () => {
  expect(matchPaints([{ aliases: ['Blood Crimson'] }], 'BLOOD CRIMSON')).toHaveLength(1);
});

test('any text gives at most 10 distinct paints that score 2 or more, best first', () => {
  const words = sampleCatalogData.paints.flatMap(paint => [...paint.name.split(' '), paint.sku]);
  const wordArbitrary = fc.oneof(fc.constantFrom(...words), fc.string({ unit: 'grapheme' }));

  fc.assert(
    fc.property(fc.array(wordArbitrary, { maxLength: 40, size: 'max' }), labelWords => {
      const matches = matchLabelText(catalog, labelWords.join(' '));
      const scores = matches.map(match => match.score);

      expect(matches.length).toBeLessThanOrEqual(10);
      expect(new Set(matches.map(match => match.paint.id)).size).toBe(matches.length);
      expect(Math.min(...scores)).toBeGreaterThanOrEqual(2);
      expect(scores).toEqual([...scores].sort((first, second) => second - first));
    }),
    PROPERTY_OPTIONS,
  );
});
