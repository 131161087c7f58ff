import { convertCustomRecordToPaint } from './customPaint';
import { getPaintType, PAINT_TYPES } from './paintType';

const BRANDS = [{ id: 'citadel', name: 'Citadel', aliases: ['Games Workshop'] }];
const RECORD = {
  id: 'custom:1',
  brandName: 'Mi Taller',
  name: 'Rojo',
  paintType: 'opaque',
  hex: '#FF0000',
};

function convertRecord(fields) {
  return convertCustomRecordToPaint({ ...RECORD, ...fields }, BRANDS);
}

test('an unknown brand gets a custom brand id', () => {
  expect(convertRecord()).toMatchObject({ brandId: 'custom:mi taller', brandName: 'Mi Taller' });
});

test.each(['CITADEL', 'games-workshop'])('the brand name %j joins the catalog brand', brandName => {
  expect(convertRecord({ brandName })).toMatchObject({ brandId: 'citadel', brandName: 'Citadel' });
});

test('a record with a color is matchable', () => {
  expect(convertRecord()).toMatchObject({ rgb: { r: 255, g: 0, b: 0 }, isMatchable: true });
});

test('a record without a color is not matchable', () => {
  expect(convertRecord({ hex: null })).toMatchObject({ lab: null, isMatchable: false });
});

test.each(PAINT_TYPES)('the paint type %s survives the conversion', paintType => {
  expect(getPaintType(convertRecord({ paintType }))).toBe(paintType);
});
