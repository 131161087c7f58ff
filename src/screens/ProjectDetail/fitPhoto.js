import clamp from 'lodash/clamp';

// Without pins, a crop keeps the upper part of the photo, where a miniature's head is.
const DEFAULT_FOCUS = { x: 0.5, y: 0.33 };
// Pins stay this far inside the frame; the top margin clears the status bar.
const PIN_MARGINS = { side: 24, top: 72, bottom: 24 };

function getRange(values) {
  const minimum = Math.min(...values);
  const maximum = Math.max(...values);
  return { center: (minimum + maximum) / 2, extent: maximum - minimum };
}

function getOffset(length, frameLength, focus, focusPosition) {
  return length <= frameLength
    ? (frameLength - length) / 2
    : clamp(focusPosition - focus * length, frameLength - length, 0);
}

/**
 * Returns `{left, top, width, height}` of `photo` within `frame`. The photo covers the frame, and
 * shrinks only as far as needed to keep all `pins` (`x` and `y` from 0 to 1) visible.
 */
export function fitPhoto(photo, frame, pins) {
  const { side, top, bottom } = PIN_MARGINS;
  const points = pins.length > 0 ? pins : [DEFAULT_FOCUS];
  const xRange = getRange(points.map(point => point.x));
  const yRange = getRange(points.map(point => point.y));
  const frameScales = [frame.width / photo.width, frame.height / photo.height];
  const pinScale = Math.min(
    (frame.width - 2 * side) / (xRange.extent * photo.width),
    (frame.height - top - bottom) / (yRange.extent * photo.height),
  );
  const scale = clamp(pinScale, Math.min(...frameScales), Math.max(...frameScales));
  const width = photo.width * scale;
  const height = photo.height * scale;
  return {
    left: getOffset(width, frame.width, xRange.center, frame.width / 2),
    top: getOffset(height, frame.height, yRange.center, (frame.height + top - bottom) / 2),
    width,
    height,
  };
}
