import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../../components/Button';
import { SPACING } from '../../../components/theme/scales';
import { BottomPanel } from './BottomPanel';
import { LightingPanel } from './LightingPanel';
import { PhotoStage } from './PhotoStage';
import { SampleHeader } from './SampleHeader';
import { SamplingInstructions } from './SamplingInstructions';
import { usePhotoSampling } from './usePhotoSampling';
import { usePhotoViewport } from './usePhotoViewport';

const RESERVED_HEIGHT = 190;

/** A full-screen photo from which one color is chosen. `onSelect` receives its hex. */
export function ColorSampler({ image, onSelect, onClose }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [panelHeight, setPanelHeight] = useState(RESERVED_HEIGHT);
  const sampling = usePhotoSampling({ image });
  const { sample, sampleTool, lightingTool } = sampling;
  const tool = lightingTool.isSelecting ? lightingTool : sampleTool;
  const viewport = usePhotoViewport({
    sampling,
    activePixel: tool.activePixel,
    panelHeight,
    reservedHeight: RESERVED_HEIGHT,
  });

  return (
    <View style={styles.sampler}>
      <PhotoStage sampling={sampling} viewport={viewport} tool={tool} onClose={onClose} />
      <BottomPanel bottomInset={insets.bottom} onHeightChange={setPanelHeight}>
        {lightingTool.isSelecting && <LightingPanel lightingTool={lightingTool} />}
        {!lightingTool.isSelecting && !sample && <SamplingInstructions />}
        {!lightingTool.isSelecting && sample && (
          <>
            <SampleHeader color={sample.color} uncorrectedHex={sample.uncorrectedHex} />
            <Button
              label={t('picker.useColor')}
              onPress={() => onSelect(sample.color.hex)}
              style={styles.button}
            />
          </>
        )}
      </BottomPanel>
    </View>
  );
}

const styles = StyleSheet.create({
  sampler: { flex: 1 },
  button: { marginHorizontal: SPACING.lg },
});
