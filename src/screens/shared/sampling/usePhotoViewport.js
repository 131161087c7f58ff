import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MOTION_DURATION_MS } from '../../../components/theme/scales';
import {
  clampTransform,
  convertFrameToRegion,
  convertPixelToViewPoint,
  fitImage,
  revealPixel,
  zoomTransform,
} from '../../../utils/geometry/photoTransform';

export const TOOLBAR_HEIGHT = 60;

const NUDGE_PAD_HEIGHT = 60;
const MAX_ZOOM = 16;
// Leaves most of a short window, such as a split screen, to the photo.
const MAX_RESERVED_FRACTION = 0.4;
const MIN_OVERVIEW_HEIGHT = 200;
const REVEAL_MARGIN = 32;

/**
 * Holds the pan and zoom of a photo, and keeps `activePixel` in view.
 *
 * @param panelHeight The height that a panel now covers at the bottom of the stage.
 * @param reservedHeight The height that is left free at the bottom when the whole photo is fitted.
 * @param isOverview Shrinks an unzoomed photo further, so that no panel covers it.
 */
export function usePhotoViewport({
  sampling,
  activePixel,
  panelHeight,
  reservedHeight,
  isOverview,
}) {
  const { image, isNudging } = sampling;
  const insets = useSafeAreaInsets();
  const [stageSize, setStageSize] = useState(null);
  const bottomMargin = Math.min(reservedHeight, (stageSize?.height ?? 0) * MAX_RESERVED_FRACTION);
  const coveredHeight = Math.max(panelHeight, bottomMargin) + (isNudging ? NUDGE_PAD_HEIGHT : 0);
  const transform = useSharedValue({ scale: 0, x: 0, y: 0 });
  const fittedLayoutRef = useRef(null);

  const layout = useMemo(() => {
    if (!stageSize) return null;
    const imageSize = { width: image.width, height: image.height };
    const stage = { left: 0, top: insets.top, right: stageSize.width, bottom: stageSize.height };
    const fitted = fitImage(imageSize, { ...stage, bottom: stage.bottom - bottomMargin });
    return { imageSize, stage, fitted, minScale: fitted.scale, maxScale: fitted.scale * MAX_ZOOM };
  }, [bottomMargin, image, insets.top, stageSize]);

  // The part of the stage that no toolbar, nudge pad or panel covers.
  const frame = layout && {
    ...layout.stage,
    top: layout.stage.top + TOOLBAR_HEIGHT,
    bottom: layout.stage.bottom - coveredHeight,
  };

  function constrainTransform(target) {
    const revealed = activePixel ? revealPixel(target, activePixel, frame, REVEAL_MARGIN) : target;
    return clampTransform(revealed, layout.imageSize, frame);
  }

  function animateTransform(target) {
    transform.set(withTiming(constrainTransform(target), { duration: MOTION_DURATION_MS }));
  }

  function getRestingTransform() {
    const current = transform.get();
    if (current.scale > layout.minScale) return current;
    if (!isOverview) return current.scale < layout.minScale ? layout.fitted : current;
    const bottom = Math.max(frame.bottom, layout.stage.top + MIN_OVERVIEW_HEIGHT);
    return fitImage(layout.imageSize, { ...layout.stage, bottom });
  }

  const updateTransform = useEffectEvent(() => {
    if (fittedLayoutRef.current === layout) return animateTransform(getRestingTransform());
    fittedLayoutRef.current = layout;
    transform.set(constrainTransform(layout.fitted));
  });

  useEffect(() => {
    if (layout) updateTransform();
  }, [layout, coveredHeight, activePixel, isOverview]);

  function getCenterPoint() {
    return { x: (frame.left + frame.right) / 2, y: (frame.top + frame.bottom) / 2 };
  }

  /** Doubles the zoom, and after the maximum returns to the whole photo. */
  function cycleZoom() {
    const current = transform.get();
    if (current.scale >= layout.maxScale) return animateTransform(layout.fitted);
    const center = activePixel ? convertPixelToViewPoint(current, activePixel) : getCenterPoint();
    animateTransform(zoomTransform(current, Math.min(current.scale * 2, layout.maxScale), center));
  }

  /** The image region in view. An unzoomed photo counts as wholly in view, even under a panel. */
  function getVisibleRegion() {
    const current = transform.get();
    if (current.scale <= layout.minScale) return { x: 0, y: 0, ...layout.imageSize };
    return convertFrameToRegion(current, { ...frame, top: 0 });
  }

  function handleLayout({ nativeEvent }) {
    const { width, height } = nativeEvent.layout;
    const isUnchanged = width === stageSize?.width && height === stageSize?.height;
    // An unfocused tab can report a size of zero, which must not reset the zoom.
    if (height > 0 && !isUnchanged) setStageSize({ width, height });
  }

  return { layout, frame, transform, cycleZoom, getVisibleRegion, handleLayout };
}
