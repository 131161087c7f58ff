import range from 'lodash/range';
import { convertChannelToLinear, convertLinearToChannel } from './linearRgb';

test.each([
  [0, 0],
  [10, 0.00304],
  [128, 0.21586],
  [255, 1],
])('channel %d is %d in linear light', (channel, linear) => {
  expect(convertChannelToLinear(channel)).toBeCloseTo(linear, 5);
});

test('every channel value is unchanged by a round trip', () => {
  const channels = range(256);

  expect(channels.map(convertChannelToLinear).map(convertLinearToChannel)).toEqual(channels);
});

test('linear light outside 0-1 is clamped', () => {
  expect([-0.5, 3].map(convertLinearToChannel)).toEqual([0, 255]);
});
