import fc from 'fast-check';
import { PROPERTY_OPTIONS } from '../../../test/propertyOptions';
import { createRepeatScanFilter, OUT_OF_VIEW_TIMEOUT_MS } from './createRepeatScanFilter';

const FIRST_CODE = '8429551709507';
const SECOND_CODE = '8429551709514';

test('a code held in view is accepted once, however long it is held', () => {
  const reportArbitrary = fc.tuple(fc.nat(OUT_OF_VIEW_TIMEOUT_MS - 1), fc.boolean());

  fc.assert(
    fc.property(fc.array(reportArbitrary), reports => {
      const acceptScan = createRepeatScanFilter();
      let timestamp = 0;
      expect(acceptScan(FIRST_CODE, { timestamp, isPaused: false })).toBe(true);

      for (const [interval, isPaused] of reports) {
        timestamp += interval;
        expect(acceptScan(FIRST_CODE, { timestamp, isPaused })).toBe(false);
      }
    }),
    PROPERTY_OPTIONS,
  );
});

test('a code is accepted again after it has left the view', () => {
  const acceptScan = createRepeatScanFilter();
  acceptScan(FIRST_CODE, { timestamp: 0, isPaused: false });

  expect(acceptScan(FIRST_CODE, { timestamp: OUT_OF_VIEW_TIMEOUT_MS, isPaused: false })).toBe(true);
});

test('two codes in view together are each accepted once', () => {
  const acceptScan = createRepeatScanFilter();

  const results = [FIRST_CODE, SECOND_CODE, FIRST_CODE, SECOND_CODE].map((code, timestamp) =>
    acceptScan(code, { timestamp, isPaused: false }),
  );

  expect(results).toEqual([true, true, false, false]);
});

test('a code first seen during a pause is accepted when the pause ends', () => {
  const acceptScan = createRepeatScanFilter();

  expect(acceptScan(FIRST_CODE, { timestamp: 0, isPaused: true })).toBe(false);
  expect(acceptScan(FIRST_CODE, { timestamp: 30, isPaused: false })).toBe(true);
});
