import { useIsFocused } from '@react-navigation/native';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { MediaHint } from '../../components/MediaHint';
import { useIsTablet } from '../../components/theme/useIsTablet';
import { useBackButton } from '../../components/useBackButton';
import { useStoreState } from '../../modules/app/useStores';
import { useMatchFilter } from '../shared/results/useMatchFilter';
import { BottomPanel } from '../shared/sampling/BottomPanel';
import { LightingPanel } from '../shared/sampling/LightingPanel';
import { PhotoStage } from '../shared/sampling/PhotoStage';
import { SamplingInstructions } from '../shared/sampling/SamplingInstructions';
import { usePhotoSampling } from '../shared/sampling/usePhotoSampling';
import { usePhotoViewport } from '../shared/sampling/usePhotoViewport';
import { COMPACT_SHEET_HEIGHT } from './computeSnapPoints';
import { PaletteResults } from './PaletteResults';
import { ResultsSheet } from './ResultsSheet';
import { SampleResults } from './SampleResults';
import { SidePanel } from './SidePanel';
import { useLightingHint } from './useLightingHint';
import { usePaletteTool } from './usePaletteTool';

/** A photo with its results. `source` comes from usePickerSource. */
export function PhotoPicker({ source, onClose }) {
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  const matchFilter = useMatchFilter();
  const storeReference = useStoreState('projects', state => state.setPhotoLightingReference);
  const [selectedTab, setSelectedTab] = useState('matches');
  const [panelHeight, setPanelHeight] = useState(0);

  const sampling = usePhotoSampling({
    image: source.image,
    initialLightingReference: source.lightingReference,
    onLightingChange: reference => source.photoId && storeReference(source.photoId, reference),
  });
  const { sample, sampleTool, lightingTool, isNudging, setIsNudging } = sampling;
  const paletteTool = usePaletteTool(sampling);
  const resultsTool = paletteTool.isOpen ? paletteTool : sampleTool;
  const tool = lightingTool.isSelecting ? lightingTool : resultsTool;
  const hasResults = !lightingTool.isSelecting && (paletteTool.isOpen || sample !== null);
  const contentKey = paletteTool.isOpen ? 'palette' : sample?.color.hex;
  const isHintVisible = useLightingHint(sample) && tool === sampleTool && !isNudging;

  const viewport = usePhotoViewport({
    sampling,
    activePixel: tool.activePixel,
    panelHeight: isTablet ? 0 : panelHeight,
    reservedHeight: isTablet ? 0 : COMPACT_SHEET_HEIGHT,
    isOverview: tool === paletteTool,
  });
  const photo = useMemo(
    () => ({ ...source, lightingReference: lightingTool.activeReference }),
    [source, lightingTool.activeReference],
  );

  function closeToolOrPhoto() {
    if (isNudging) setIsNudging(false);
    else if (lightingTool.isSelecting) lightingTool.cancelSelection();
    else if (paletteTool.isOpen) paletteTool.closeTool();
    else onClose();
  }
  useBackButton(closeToolOrPhoto, useIsFocused());

  function togglePalette() {
    lightingTool.cancelSelection();
    if (paletteTool.isOpen) paletteTool.closeTool();
    else paletteTool.openTool(viewport.getVisibleRegion());
  }

  function renderPanelContent(isCompact) {
    const props = { matchFilter, photo, isCompact };
    if (lightingTool.isSelecting) return <LightingPanel lightingTool={lightingTool} />;
    if (paletteTool.isOpen) {
      return <PaletteResults tool={paletteTool} onNudgePin={() => setIsNudging(true)} {...props} />;
    }
    if (!sample) return <SamplingInstructions />;
    return (
      <SampleResults
        sample={sample}
        selectedTab={selectedTab}
        onSelectTab={setSelectedTab}
        {...props}
      />
    );
  }

  return (
    <View style={isTablet ? styles.columns : styles.stack}>
      <PhotoStage
        sampling={sampling}
        viewport={viewport}
        tool={tool}
        onClose={onClose}
        actions={
          <IconButton
            role="switch"
            aria-checked={paletteTool.isOpen}
            label={t('picker.palette.find')}
            icon={WandSparkles}
            variant={paletteTool.isOpen ? 'mediaSelected' : 'media'}
            onPress={togglePalette}
          />
        }
      >
        {isHintVisible && <MediaHint message={t('picker.lighting.hint')} />}
      </PhotoStage>
      {isTablet && <SidePanel contentKey={contentKey}>{renderPanelContent(false)}</SidePanel>}
      {!isTablet && !hasResults && (
        <BottomPanel onHeightChange={setPanelHeight}>{renderPanelContent(false)}</BottomPanel>
      )}
      {!isTablet && hasResults && (
        <ResultsSheet
          stageHeight={viewport.layout.stage.bottom}
          contentKey={contentKey}
          isCollapsed={isNudging}
          onHeightChange={setPanelHeight}
          renderContent={renderPanelContent}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { flex: 1, overflow: 'hidden' },
  columns: { flex: 1, flexDirection: 'row' },
});
