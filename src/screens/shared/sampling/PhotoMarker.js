import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Pin, PIN_SIZE } from '../../../components/Pin';
import { convertPixelToViewPoint } from '../../../utils/geometry/photoTransform';

const SELECTED_SCALE = 1.25;

/** A pin that stays on its pixel while the photo pans and zooms. */
export function PhotoMarker({ pixel, hex, number, isSelected, transform }) {
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y } = convertPixelToViewPoint(transform.get(), pixel);
    const scale = isSelected ? SELECTED_SCALE : 1;
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  return (
    <Animated.View testID="photoMarker" style={[styles.marker, animatedStyle]}>
      <Pin hex={hex} number={number} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  marker: { position: 'absolute', left: -PIN_SIZE / 2, top: -PIN_SIZE / 2, pointerEvents: 'none' },
});
