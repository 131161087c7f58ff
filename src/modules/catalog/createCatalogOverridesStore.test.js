import * as v from 'valibot';
import { catalogOverridesDocument } from './catalogOverridesDocument';
import { createCatalogOverridesStore } from './createCatalogOverridesStore';

const FIELDS = { brandName: 'Garage Mix', name: 'Rust', paintType: 'wash', hex: '#884422' };

let getState;

beforeEach(() => {
  ({ getState } = createCatalogOverridesStore());
});

test('addCustomPaint stores and returns a record with a custom id', () => {
  const record = getState().addCustomPaint(FIELDS);

  expect(record).toEqual({ ...FIELDS, id: expect.stringMatching(/^custom:[\da-f-]{36}$/) });
  expect(getState().customPaints).toEqual([record]);
});

test('addCustomPaint collapses whitespace', () => {
  expect(getState().addCustomPaint({ ...FIELDS, name: ' Old\n\tRust ' }).name).toBe('Old Rust');
});

test.each([
  ['required', { name: ' ' }],
  ['tooLong', { brandName: 'x'.repeat(81) }],
  ['invalidHex', { hex: 'red' }],
])('addCustomPaints stores nothing when one entry fails with %s', (code, invalidFields) => {
  expect(() => getState().addCustomPaints([FIELDS, { ...FIELDS, ...invalidFields }])).toThrow(code);
  expect(getState().customPaints).toEqual([]);
});

test('updateCustomPaint changes only the given fields of that paint', () => {
  const [first, second] = getState().addCustomPaints([FIELDS, FIELDS]);

  getState().updateCustomPaint(second.id, { name: 'Verdigris' });

  expect(getState().customPaints).toEqual([first, { ...second, name: 'Verdigris' }]);
});

test('removeCustomPaint also removes its color override and barcode links', () => {
  const { id } = getState().addCustomPaint(FIELDS);
  getState().setColorOverride(id, '#000000');
  getState().linkBarcode('12345670', id);

  getState().removeCustomPaint(id);

  expect(getState()).toMatchObject({ customPaints: [], colorOverrides: [], barcodeLinks: [] });
});

test('setColorOverride replaces the previous override of the paint', () => {
  getState().setColorOverride('paint', '#000000');
  getState().setColorOverride('paint', '#FFFFFF');

  expect(getState().colorOverrides).toEqual([{ paintId: 'paint', hex: '#FFFFFF' }]);
});

test('resetColorOverride keeps the overrides of other paints', () => {
  getState().setColorOverride('first', '#000000');
  getState().setColorOverride('second', '#FFFFFF');

  getState().resetColorOverride('first');

  expect(getState().colorOverrides).toEqual([{ paintId: 'second', hex: '#FFFFFF' }]);
});

test('linkBarcode replaces the link of an equivalent code', () => {
  getState().linkBarcode('0012345678905', 'first');
  getState().linkBarcode('012345678905', 'second');

  expect(getState().barcodeLinks).toEqual([{ barcode: '012345678905', paintId: 'second' }]);
});

test('unlinkBarcode removes the link', () => {
  getState().linkBarcode('0012345678905', 'paint');

  getState().unlinkBarcode('012345678905');

  expect(getState().barcodeLinks).toEqual([]);
});

test('the document schema accepts what the actions store', () => {
  const { id } = getState().addCustomPaint({ ...FIELDS, hex: null, line: 'Washes', sku: 'W1' });
  getState().setColorOverride(id, '#000000');
  getState().linkBarcode('12345670', id);

  expect(getState()).toMatchObject(v.parse(catalogOverridesDocument.schema, getState()));
});
