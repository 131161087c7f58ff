import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createUseStyles } from '../../components/theme/createUseStyles';
import { RADII, SPACING } from '../../components/theme/scales';
import { TOOLBAR_HEIGHT } from '../shared/sampling/usePhotoViewport';
import { COMPACT_INDEX, computeSnapPoints, HALF_INDEX } from './computeSnapPoints';
import { ResultsSheetHandle } from './ResultsSheetHandle';
import { useScrollReset } from './useScrollReset';
import { useSnapIndex } from './useSnapIndex';

/**
 * The results on a phone: a sheet with a compact, a half and an expanded height.
 *
 * @param isCollapsed A change moves the sheet to its compact height, or back to its half height.
 * @param contentKey A change scrolls the content to its top.
 * @param renderContent Given `isCompact`.
 */
export function ResultsSheet({
  stageHeight,
  isCollapsed,
  contentKey,
  onHeightChange,
  renderContent,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const scrollViewRef = useScrollReset(contentKey);
  const restingIndex = isCollapsed ? COMPACT_INDEX : HALF_INDEX;
  const animatedIndex = useSharedValue(restingIndex);
  const [snapIndex, setSnapIndex] = useSnapIndex(animatedIndex, restingIndex);

  const toolbarBottom = insets.top + TOOLBAR_HEIGHT;
  const snapPoints = useMemo(
    () => computeSnapPoints({ stageHeight, toolbarBottom, fontScale }),
    [fontScale, stageHeight, toolbarBottom],
  );

  useEffect(() => {
    onHeightChange(snapPoints[snapIndex]);
  }, [onHeightChange, snapIndex, snapPoints]);

  return (
    <BottomSheet
      index={restingIndex}
      animatedIndex={animatedIndex}
      snapPoints={snapPoints}
      enableDynamicSizing={false}
      // By default the sheet is one accessibility element, which hides its content on iOS.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backgroundComponent={null}
      handleComponent={ResultsSheetHandle}
      // The content and the photo adapt as soon as the sheet starts to move.
      onAnimate={(_, targetIndex) => targetIndex >= 0 && setSnapIndex(targetIndex)}
      style={styles.sheet}
    >
      <BottomSheetScrollView ref={scrollViewRef} contentContainerStyle={styles.content}>
        {renderContent(snapIndex === COMPACT_INDEX)}
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const useStyles = createUseStyles(colors => ({
  sheet: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  content: { paddingBottom: SPACING.lg },
}));
