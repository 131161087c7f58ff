import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MEDIA_COLORS } from '../../../components/theme/colors';
import { RADII } from '../../../components/theme/scales';
import { getLoupeCenter } from '../../../utils/geometry/getLoupeCenter';
import { convertPixelToViewPoint } from '../../../utils/geometry/photoTransform';
import { Crosshair } from './Crosshair';
import { TransformedPhoto } from './TransformedPhoto';

const MAGNIFICATION = 4;
const RADIUS = 68;
const LENS_RADIUS = 58;
const ORIGIN = { x: 0, y: 0 };

/**
 * Magnifies the shared value `dragPixel`, or `restingPixel` between drags. It follows the finger
 * through shared values only, so a drag renders nothing.
 */
export function Loupe({ uri, viewport, dragPixel, restingPixel, sampleSize, getHex }) {
  const { transform, frame } = viewport;
  const { imageSize } = viewport.layout;
  const pixel = useDerivedValue(() => dragPixel.get() ?? restingPixel);
  const ringColor = useSharedValue(MEDIA_COLORS.background);

  // The pixels are only available on the JavaScript thread.
  function updateRingColor(target) {
    if (target) ringColor.set(getHex(target) ?? MEDIA_COLORS.background);
  }
  useAnimatedReaction(
    () => dragPixel.get(),
    target => target && scheduleOnRN(updateRingColor, target),
  );
  useEffect(() => updateRingColor(restingPixel));

  const lensTransform = useDerivedValue(() => {
    const scale = transform.get().scale * MAGNIFICATION;
    const center = convertPixelToViewPoint({ scale, x: 0, y: 0 }, pixel.get() ?? ORIGIN);
    return { scale, x: LENS_RADIUS - center.x, y: LENS_RADIUS - center.y };
  });
  const loupeStyle = useAnimatedStyle(() => {
    const touchPoint = convertPixelToViewPoint(transform.get(), pixel.get() ?? ORIGIN);
    const center = getLoupeCenter(touchPoint, RADIUS, frame);
    return {
      opacity: pixel.get() ? 1 : 0,
      backgroundColor: ringColor.get(),
      transform: [{ translateX: center.x - RADIUS }, { translateY: center.y - RADIUS }],
    };
  });

  return (
    <Animated.View aria-hidden testID="loupe" style={[styles.loupe, loupeStyle]}>
      <View style={styles.lens}>
        <TransformedPhoto uri={uri} imageSize={imageSize} transform={lensTransform} />
        <Crosshair lensTransform={lensTransform} sampleSize={sampleSize} />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  loupe: {
    position: 'absolute',
    left: 0,
    top: 0,
    width: RADIUS * 2,
    height: RADIUS * 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: MEDIA_COLORS.foreground,
    borderRadius: RADII.pill,
    boxShadow: `0 4px 14px ${MEDIA_COLORS.outline}`,
    pointerEvents: 'none',
  },
  lens: {
    width: LENS_RADIUS * 2,
    height: LENS_RADIUS * 2,
    overflow: 'hidden',
    borderRadius: LENS_RADIUS,
    backgroundColor: MEDIA_COLORS.background,
  },
});
