import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useServices } from '../../../modules/app/useServices';
import { createSample } from '../../../modules/sampling/createSample';
import { Loupe } from './Loupe';
import { PhotoMarker } from './PhotoMarker';
import { TransformedPhoto } from './TransformedPhoto';
import { usePhotoGesture } from './usePhotoGesture';

/** The photo with its gestures, markers and loupe. `children` are drawn between the last two. */
export function PhotoCanvas({ image, viewport, tool, isNudging, children }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { transform, layout } = viewport;

  function getHex(pixel) {
    return createSample(image, pixel, tool.samplingOptions)?.color.hex;
  }

  function handleTouch(touch) {
    const isInsideImage = Boolean(getHex(touch.pixel));
    if (!isInsideImage) return;
    haptics.triggerLightImpact();
    tool.handleTouch(touch);
  }

  const { gesture, dragPixel } = usePhotoGesture({ viewport, onTouch: handleTouch });

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={t('picker.photo')}
          accessibilityHint={t('picker.photoHint')}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          <TransformedPhoto uri={image.uri} imageSize={layout.imageSize} transform={transform} />
          {tool.markers.map(({ id, ...marker }) => (
            <PhotoMarker key={id} {...marker} hex={getHex(marker.pixel)} transform={transform} />
          ))}
        </View>
      </GestureDetector>
      {children}
      <Loupe
        uri={image.uri}
        viewport={viewport}
        dragPixel={dragPixel}
        restingPixel={isNudging ? tool.activePixel : null}
        sampleSize={tool.samplingOptions.sampleSize}
        getHex={getHex}
      />
    </>
  );
}
