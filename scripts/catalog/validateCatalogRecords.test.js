import { validateCatalogRecords } from './validateCatalogRecords';

const PAINT = { id: 'first', hex: '#FF0000', barcodes: ['0628504411025'] };
const OTHER_PAINT = { id: 'second', hex: null, barcodes: [] };

test('distinct, well-formed records pass', () => {
  expect(() => validateCatalogRecords([PAINT, OTHER_PAINT])).not.toThrow();
});

test.each([
  [{ id: 'first' }, 'id first is on both first and first'],
  [{ formerIds: ['first'] }, 'id first is on both first and second'],
  [{ barcodes: ['628504411025'] }, 'barcode 628504411025 is on both first and second'],
  [{ barcodes: ['8429551709508'] }, 'barcode 8429551709508 of second has an invalid'],
  [{ hex: '#F00' }, 'hex #F00 of second is not #RRGGBB'],
])('a second record with %j fails', (fields, expectedMessage) => {
  expect(() => validateCatalogRecords([PAINT, { ...OTHER_PAINT, ...fields }])).toThrow(
    expectedMessage,
  );
});
