import { Image, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { createStyleTransform } from '../../../utils/geometry/photoTransform';

/** Draws the photo at `uri` where the shared value `transform` puts it. */
export function TransformedPhoto({ uri, imageSize, transform }) {
  const animatedStyle = useAnimatedStyle(() => ({
    transform: createStyleTransform(transform.get(), imageSize),
  }));
  return (
    <Animated.View aria-hidden style={[styles.photo, imageSize, animatedStyle]}>
      {/* Android would otherwise downsample the file, which blurs the zoomed photo. */}
      <Image source={{ uri }} resizeMethod="none" fadeDuration={0} style={imageSize} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  photo: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' },
});
