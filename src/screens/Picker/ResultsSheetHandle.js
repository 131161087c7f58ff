import { useBottomSheet } from '@gorhom/bottom-sheet';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SheetHandle } from '../../components/overlays/SheetHandle';
import { TOUCH_TARGET_SIZE } from '../../components/theme/scales';
import { Touchable } from '../../components/Touchable';
import { COMPACT_INDEX, EXPANDED_INDEX, HALF_INDEX } from './computeSnapPoints';
import { useSnapIndex } from './useSnapIndex';

const OVERHANG = 24;

/** Moves the sheet to its next height, as an alternative to dragging it. */
export function ResultsSheetHandle() {
  const { t } = useTranslation();
  const { animatedIndex, snapToIndex } = useBottomSheet();
  const [snapIndex] = useSnapIndex(animatedIndex, HALF_INDEX);
  const isExpanded = snapIndex === EXPANDED_INDEX;
  return (
    <Touchable
      aria-label={t(isExpanded ? 'picker.collapseResults' : 'picker.expandResults')}
      onPress={() => snapToIndex(isExpanded ? COMPACT_INDEX : snapIndex + 1)}
      style={styles.handle}
    >
      <SheetHandle />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The touch target reaches above the sheet, so that the sheet spends little height on it.
  handle: {
    width: 120,
    height: TOUCH_TARGET_SIZE,
    alignSelf: 'center',
    marginTop: -OVERHANG,
    paddingTop: OVERHANG,
  },
});
