import minBy from 'lodash/minBy';
import { computePointDistance } from '../../utils/geometry/computePointDistance';

// In view points, so that the reach of a finger is the same at any zoom.
const HIT_RADIUS = 24;

/** Returns `pins` with the pin at `pinIndex` moved to `pixel`; an index past the end adds a pin. */
export function setPin(pins, pinIndex, pixel) {
  return [...pins.slice(0, pinIndex), pixel, ...pins.slice(pinIndex + 1)];
}

/**
 * Applies a touch to the palette's pins, which are pixels, and returns `{pins, selectedIndex}`. A
 * tap on a pin selects it, a drag from a pin moves it, and any other touch adds a pin.
 */
export function applyPinTouch(pins, { pixel, startPixel, isDrag, scale }) {
  const nearestPin = minBy(pins, pin => computePointDistance(pin, startPixel));
  const isHit = nearestPin && computePointDistance(nearestPin, startPixel) * scale <= HIT_RADIUS;
  const selectedIndex = isHit ? pins.indexOf(nearestPin) : pins.length;
  return { pins: isHit && !isDrag ? pins : setPin(pins, selectedIndex, pixel), selectedIndex };
}
