import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import clamp from 'lodash/clamp';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SheetHandle } from '../../components/overlays/SheetHandle';
import { createUseStyles } from '../../components/theme/createUseStyles';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '../../components/theme/scales';
import { Touchable } from '../../components/Touchable';
import { TOOLBAR_HEIGHT } from '../shared/sampling/usePhotoViewport';

export const COMPACT_SHEET_HEIGHT = 184;

const COMPACT_INDEX = 0;
const HALF_INDEX = 1;
const HALF_HEIGHT_FRACTION = 0.56;
// Leaves room for one match below the header, the tabs and the chips.
const MIN_HALF_HEIGHT = 290;
// The strip of photo that keeps the sampled point visible above the expanded sheet.
const MIN_PHOTO_HEIGHT = 64;

/**
 * The results on a phone: a sheet with a compact, a half and an expanded height.
 *
 * @param isCollapsed Moves the sheet to its compact height when it becomes true.
 * @param renderContent Given `isCompact`.
 */
export function ResultsSheet({ stageHeight, isCollapsed, onHeightChange, renderContent }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const sheetRef = useRef(null);
  const [initialIndex] = useState(isCollapsed ? COMPACT_INDEX : HALF_INDEX);
  const [snapIndex, setSnapIndex] = useState(initialIndex);

  const snapPoints = useMemo(() => {
    const expandedHeight = stageHeight - insets.top - TOOLBAR_HEIGHT - MIN_PHOTO_HEIGHT;
    const halfHeight = clamp(
      stageHeight * HALF_HEIGHT_FRACTION,
      MIN_HALF_HEIGHT,
      expandedHeight - SPACING.xxl,
    );
    const compactHeight = Math.min(COMPACT_SHEET_HEIGHT * fontScale, halfHeight - SPACING.xxl);
    return [compactHeight, halfHeight, expandedHeight];
  }, [fontScale, insets.top, stageHeight]);
  const isExpanded = snapIndex === snapPoints.length - 1;

  useEffect(() => {
    onHeightChange(snapPoints[snapIndex]);
  }, [onHeightChange, snapIndex, snapPoints]);

  useEffect(() => {
    if (isCollapsed) sheetRef.current.snapToIndex(COMPACT_INDEX);
  }, [isCollapsed]);

  const renderHandle = useCallback(
    () => (
      <Touchable
        aria-label={t(isExpanded ? 'picker.collapseResults' : 'picker.expandResults')}
        onPress={() => sheetRef.current.snapToIndex(isExpanded ? COMPACT_INDEX : snapIndex + 1)}
        style={styles.handle}
      >
        <SheetHandle />
      </Touchable>
    ),
    [isExpanded, snapIndex, styles, t],
  );

  function trackSnapIndex(index) {
    if (index >= 0) setSnapIndex(index);
  }

  return (
    <BottomSheet
      ref={sheetRef}
      index={initialIndex}
      snapPoints={snapPoints}
      enableDynamicSizing={false}
      // By default the sheet is one accessibility element, which hides its content on iOS.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backgroundComponent={null}
      handleComponent={renderHandle}
      onAnimate={(_, targetIndex) => trackSnapIndex(targetIndex)}
      onChange={trackSnapIndex}
      style={styles.sheet}
    >
      <BottomSheetScrollView contentContainerStyle={styles.content}>
        {renderContent(snapIndex === COMPACT_INDEX)}
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const HANDLE_OVERHANG = 24;

const useStyles = createUseStyles(colors => ({
  sheet: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  // The handle's touch target reaches above the sheet, so that the sheet spends little height on it.
  handle: {
    width: 120,
    height: TOUCH_TARGET_SIZE,
    alignSelf: 'center',
    marginTop: -HANDLE_OVERHANG,
    paddingTop: HANDLE_OVERHANG,
  },
  content: { paddingBottom: SPACING.lg },
}));
