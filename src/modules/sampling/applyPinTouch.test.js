import { applyPinTouch } from './applyPinTouch';

const PINS = [
  { x: 100, y: 100 },
  { x: 300, y: 100 },
];
const NEAR_SECOND_PIN = { x: 310, y: 100 };
const DISTANT_PIXEL = { x: 200, y: 400 };

function createTap(pixel, scale = 1) {
  return { pixel, startPixel: pixel, isDrag: false, scale };
}

test('a tap on a pin selects it without moving it', () => {
  expect(applyPinTouch(PINS, createTap(NEAR_SECOND_PIN))).toEqual({ pins: PINS, selectedIndex: 1 });
});

test('a drag from a pin moves it', () => {
  const drag = { pixel: DISTANT_PIXEL, startPixel: NEAR_SECOND_PIN, isDrag: true, scale: 1 };

  expect(applyPinTouch(PINS, drag).pins).toEqual([PINS[0], DISTANT_PIXEL]);
});

test('a touch away from every pin adds one', () => {
  expect(applyPinTouch(PINS, createTap(DISTANT_PIXEL)).pins).toEqual([...PINS, DISTANT_PIXEL]);
});

test('the hit radius shrinks in image pixels as the scale grows', () => {
  expect(applyPinTouch(PINS, createTap(NEAR_SECOND_PIN, 4)).pins).toHaveLength(3);
});
