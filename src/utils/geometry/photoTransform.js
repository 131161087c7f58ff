// A transform `{scale, x, y}` maps an image point to the view: view = image * scale + offset.
// A frame `{left, top, right, bottom}` is a rectangle of the view. The functions are worklets,
// because gestures call them on the UI thread.

export function clampToRange(value, firstBound, secondBound) {
  'worklet';
  const lowerBound = Math.min(firstBound, secondBound);
  const upperBound = Math.max(firstBound, secondBound);
  return Math.min(upperBound, Math.max(lowerBound, value));
}

/** Returns the pixel under `viewPoint`, which may be outside the image. */
export function convertViewPointToPixel(transform, viewPoint) {
  'worklet';
  return {
    x: Math.floor((viewPoint.x - transform.x) / transform.scale),
    y: Math.floor((viewPoint.y - transform.y) / transform.scale),
  };
}

/** Returns the position of the center of `pixel`. */
export function convertPixelToViewPoint(transform, pixel) {
  'worklet';
  return {
    x: (pixel.x + 0.5) * transform.scale + transform.x,
    y: (pixel.y + 0.5) * transform.scale + transform.y,
  };
}

/** Returns the transform that shows the whole image, centered in `frame`. */
export function fitImage(imageSize, frame) {
  'worklet';
  const scale = Math.min(
    (frame.right - frame.left) / imageSize.width,
    (frame.bottom - frame.top) / imageSize.height,
  );
  return {
    scale,
    x: (frame.left + frame.right - imageSize.width * scale) / 2,
    y: (frame.top + frame.bottom - imageSize.height * scale) / 2,
  };
}

/** Keeps an image that is larger than `frame` covering it, and a smaller one inside it. */
export function clampTransform({ scale, x, y }, imageSize, frame) {
  'worklet';
  return {
    scale,
    x: clampToRange(x, frame.left, frame.right - imageSize.width * scale),
    y: clampToRange(y, frame.top, frame.bottom - imageSize.height * scale),
  };
}

/** Changes the scale, keeping the image point under `focalPoint` there. */
export function zoomTransform(transform, scale, focalPoint) {
  'worklet';
  const ratio = scale / transform.scale;
  return {
    scale,
    x: focalPoint.x - (focalPoint.x - transform.x) * ratio,
    y: focalPoint.y - (focalPoint.y - transform.y) * ratio,
  };
}

/** Pans by the shortest distance that brings `pixel` at least `margin` inside `frame`. */
export function revealPixel(transform, pixel, frame, margin) {
  'worklet';
  const point = convertPixelToViewPoint(transform, pixel);
  const x = clampToRange(point.x, frame.left + margin, frame.right - margin);
  const y = clampToRange(point.y, frame.top + margin, frame.bottom - margin);
  return { scale: transform.scale, x: transform.x + x - point.x, y: transform.y + y - point.y };
}

/** Returns `frame` as `{x, y, width, height}` in image pixels, not clipped to the image. */
export function convertFrameToRegion({ scale, x, y }, frame) {
  'worklet';
  return {
    x: (frame.left - x) / scale,
    y: (frame.top - y) / scale,
    width: (frame.right - frame.left) / scale,
    height: (frame.bottom - frame.top) / scale,
  };
}

/** Returns the style `transform` for a view of `imageSize`, which is scaled about its center. */
export function createStyleTransform({ scale, x, y }, imageSize) {
  'worklet';
  return [
    { translateX: x - (imageSize.width * (1 - scale)) / 2 },
    { translateY: y - (imageSize.height * (1 - scale)) / 2 },
    { scale },
  ];
}
