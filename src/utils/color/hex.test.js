import fc from 'fast-check';
import { rgbArbitrary } from '../../../test/fixtures/colors';
import { PROPERTY_OPTIONS } from '../../../test/propertyOptions';
import { convertHexToRgb, convertRgbToHex, parseHex } from './hex';

test('convertRgbToHex pads with zeros and uses upper case', () => {
  expect(convertRgbToHex({ r: 0, g: 10, b: 255 })).toBe('#000AFF');
});

test('convertHexToRgb inverts convertRgbToHex', () => {
  fc.assert(
    fc.property(rgbArbitrary, rgb => expect(convertHexToRgb(convertRgbToHex(rgb))).toEqual(rgb)),
    PROPERTY_OPTIONS,
  );
});

test.each([
  ['#9a1115', '#9A1115'],
  [' 9A1115 ', '#9A1115'],
  ['#f80', '#FF8800'],
])('parseHex reads %j as %s', (text, hex) => {
  expect(parseHex(text)).toBe(hex);
});

test.each(['', '#', '#12', '#12345', '#1234567', '#GGGGGG', '##123'])(
  'parseHex rejects %j',
  text => {
    expect(parseHex(text)).toBeNull();
  },
);
