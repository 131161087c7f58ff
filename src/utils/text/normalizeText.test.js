import fc from 'fast-check';
import { PROPERTY_OPTIONS } from '../../../test/propertyOptions';
import { normalizeText } from './normalizeText';

test.each([
  ['  Mephiston RED ', 'mephiston red'],
  ['Marrón Añejo', 'marron anejo'],
  ['Olivgru\u0308n', 'olivgrun'],
  ['Cremeweiß', 'cremeweiss'],
  ['Красная', 'красная'],
])('normalizeText converts %j to %j', (text, expected) => {
  expect(normalizeText(text)).toBe(expected);
});

test('normalizeText is idempotent', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), text => {
      expect(normalizeText(normalizeText(text))).toBe(normalizeText(text));
    }),
    PROPERTY_OPTIONS,
  );
});
