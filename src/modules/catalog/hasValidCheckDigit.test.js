import fc from 'fast-check';
import times from 'lodash/times';
import { PROPERTY_OPTIONS } from '../../../test/propertyOptions';
import { hasValidCheckDigit } from './hasValidCheckDigit';

test.each(['8429551709507', '628504411025', '45035890'])('%s is valid', barcode => {
  expect(hasValidCheckDigit(barcode)).toBe(true);
});

test.each(['8429551709508', '', '0000000', '84295517095O7'])('%j is invalid', barcode => {
  expect(hasValidCheckDigit(barcode)).toBe(false);
});

test('exactly one check digit completes any twelve digits', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^\d{12}$/), digits => {
      expect(times(10, digit => `${digits}${digit}`).filter(hasValidCheckDigit)).toHaveLength(1);
    }),
    PROPERTY_OPTIONS,
  );
});
