import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  clampToRange,
  clampTransform,
  convertViewPointToPixel,
  zoomTransform,
} from '../../../utils/geometry/photoTransform';

const TAP_SLOP = 8;
const LONG_PRESS_MS = 250;

/**
 * One finger samples and two fingers pan and zoom. Returns `{gesture, dragPixel}`; `dragPixel` is
 * a shared value with the pixel under a dragging finger, or null.
 *
 * @param onTouch Called on release with `{pixel, startPixel, isDrag, scale}`.
 */
export function usePhotoGesture({ viewport, onTouch }) {
  const { transform, frame } = viewport;
  const { imageSize, minScale, maxScale } = viewport.layout;
  const dragPixel = useSharedValue(null);
  const startPixel = useSharedValue(null);
  const isMultiTouch = useSharedValue(false);

  function getPixel(event) {
    'worklet';
    return convertViewPointToPixel(transform.get(), event);
  }

  function trackDrag(event) {
    'worklet';
    if (!isMultiTouch.get()) dragPixel.set(getPixel(event));
  }

  function createDragGesture() {
    return Gesture.Pan()
      .maxPointers(1)
      .onBegin(event => startPixel.set(getPixel(event)))
      .onStart(trackDrag)
      .onUpdate(trackDrag)
      .onEnd((_, isCompleted) => {
        // The pixel that the loupe last showed is sampled, not the point where the finger lifted.
        const pixel = dragPixel.get();
        dragPixel.set(null);
        if (!isCompleted || !pixel) return;
        const { scale } = transform.get();
        scheduleOnRN(onTouch, { pixel, startPixel: startPixel.get(), isDrag: true, scale });
      });
  }

  const tap = Gesture.Tap()
    .withTestId('photoTap')
    .maxDistance(TAP_SLOP)
    .onStart(event => {
      if (isMultiTouch.get()) return;
      const pixel = getPixel(event);
      const { scale } = transform.get();
      scheduleOnRN(onTouch, { pixel, startPixel: pixel, isDrag: false, scale });
    });
  const drag = createDragGesture().withTestId('photoDrag').minDistance(TAP_SLOP);
  const longPress = createDragGesture().activateAfterLongPress(LONG_PRESS_MS);

  const pan = Gesture.Pan()
    .minPointers(2)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = transform.get();
      transform.set(clampTransform({ scale, x: x + changeX, y: y + changeY }, imageSize, frame));
    });
  // The pinch counts the fingers because on Android only it lasts until all are lifted. The pan
  // restarts when one finger is lifted and put back, and would then count one.
  const pinch = Gesture.Pinch()
    .onTouchesDown(event => {
      isMultiTouch.set(event.numberOfTouches > 1);
      dragPixel.set(null);
    })
    .onChange(({ scaleChange, focalX, focalY }) => {
      const current = transform.get();
      const lowerBound = Math.min(minScale, current.scale);
      const scale = clampToRange(current.scale * scaleChange, lowerBound, maxScale);
      const zoomed = zoomTransform(current, scale, { x: focalX, y: focalY });
      transform.set(clampTransform(zoomed, imageSize, frame));
    });

  const gesture = Gesture.Simultaneous(pan, pinch, Gesture.Race(longPress, drag, tap));
  return { gesture, dragPixel };
}
