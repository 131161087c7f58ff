import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { MEDIA_COLORS } from '../../../components/theme/colors';
import { RADII } from '../../../components/theme/scales';
import { useServices } from '../../../modules/app/useServices';

const RING_SIZE = 64;
const RING_DURATION_MS = 900;

/** The photo camera view, with tap-to-focus on a device that can focus. */
export function FocusablePhotoCamera({ cameraRef, style, onReady, ...props }) {
  const { PhotoCameraView } = useServices().camera;
  const [supportsFocus, setSupportsFocus] = useState(false);
  const [focusPoint, setFocusPoint] = useState(null);

  useEffect(() => {
    if (!focusPoint) return;
    const timeoutId = setTimeout(() => setFocusPoint(null), RING_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [focusPoint]);

  function handleReady(capabilities) {
    setSupportsFocus(capabilities.supportsFocus);
    onReady(capabilities);
  }

  const tapGesture = Gesture.Tap()
    .enabled(supportsFocus)
    .runOnJS(true)
    .onStart(({ x, y }) => {
      setFocusPoint({ x, y });
      cameraRef.current.focusAt({ x, y });
    });

  return (
    <GestureDetector gesture={tapGesture}>
      <View collapsable={false} style={style}>
        <PhotoCameraView
          ref={cameraRef}
          style={StyleSheet.absoluteFill}
          onReady={handleReady}
          {...props}
        />
        {focusPoint && <View style={[styles.ring, { left: focusPoint.x, top: focusPoint.y }]} />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  ring: {
    position: 'absolute',
    width: RING_SIZE,
    height: RING_SIZE,
    margin: -RING_SIZE / 2,
    borderWidth: 2,
    borderColor: MEDIA_COLORS.foreground,
    borderRadius: RADII.pill,
  },
});
