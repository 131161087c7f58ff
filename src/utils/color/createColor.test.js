import { createColorFromHex, createColorFromRgb } from './createColor';

test('createColorFromRgb gives the hex, rgb and lab of one color', () => {
  expect(createColorFromRgb({ r: 255, g: 0, b: 0 })).toMatchObject({
    hex: '#FF0000',
    rgb: { r: 255, g: 0, b: 0 },
    lab: { L: expect.closeTo(53.24, 2) },
  });
});

test('createColorFromHex agrees with createColorFromRgb', () => {
  expect(createColorFromHex('#010203')).toEqual(createColorFromRgb({ r: 1, g: 2, b: 3 }));
});

test('createColorFromHex gives null fields for a null hex', () => {
  expect(createColorFromHex(null)).toEqual({ hex: null, rgb: null, lab: null });
});
