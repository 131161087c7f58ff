import { convertArrayToRgb } from '../../../test/fixtures/colors';
import { validateLightingReference } from './validateLightingReference';

test.each([
  ['neutral paper', [221, 221, 221], 'paper', null],
  ['paper under an orange lamp', [237, 190, 103], 'paper', null],
  ['paper under a dim orange lamp', [150, 118, 62], 'paper', null],
  ['paper in blue shade', [170, 190, 235], 'paper', null],
  ['paper under a fluorescent tube', [200, 212, 190], 'paper', null],
  ['an underexposed grey card', [70, 70, 70], 'greyCard', null],
  ['overexposed paper', [255, 255, 255], 'paper', 'referenceClipped'],
  ['paper with one clipped channel', [255, 220, 150], 'paper', 'referenceClipped'],
  ['very dark paper', [70, 70, 70], 'paper', 'referenceTooDark'],
  ['black', [0, 0, 0], 'greyCard', 'referenceTooDark'],
  ['pure red', [255, 0, 0], 'paper', 'referenceTooColorful'],
  ['dark red', [130, 14, 10], 'paper', 'referenceTooColorful'],
  ['skin', [220, 160, 130], 'paper', 'referenceTooColorful'],
  ['pale yellow', [240, 240, 150], 'paper', 'referenceTooColorful'],
  ['pale green', [170, 220, 180], 'paper', 'referenceTooColorful'],
  ['sky blue', [100, 150, 230], 'paper', 'referenceTooColorful'],
])('%s %j as %s gives %s', (_, channels, referenceType, errorCode) => {
  expect(validateLightingReference(convertArrayToRgb(channels), referenceType)).toBe(errorCode);
});
