import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MediaHint } from '../../../components/MediaHint';
import { MEDIA_COLORS } from '../../../components/theme/colors';
import { RADII, SPACING } from '../../../components/theme/scales';

/** The viewfinder and `hint` over a scanning camera, with `children` as the bottom controls. */
export function ScanOverlay({ hint, aspectRatio, children }) {
  const insets = useSafeAreaInsets();
  return (
    <>
      <View style={styles.guide}>
        <View style={styles.viewfinderArea}>
          <View style={[styles.viewfinder, { aspectRatio }]} />
        </View>
        <MediaHint message={hint} />
      </View>
      <View style={[styles.controls, { paddingBottom: insets.bottom + SPACING.lg }]}>
        {children}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // Fills the whole area, so that the viewfinder stays still when the controls change height.
  guide: {
    position: 'absolute',
    inset: 0,
    bottom: '25%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    pointerEvents: 'none',
  },
  // A separate view, because Yoga applies aspectRatio before maxWidth.
  viewfinderArea: { width: '72%', maxWidth: 400 },
  viewfinder: {
    borderWidth: 3,
    borderColor: MEDIA_COLORS.foreground,
    borderRadius: RADII.card,
    boxShadow: `0 0 3px ${MEDIA_COLORS.outline}`,
  },
  controls: {
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    gap: SPACING.md,
    marginTop: 'auto',
    paddingHorizontal: SPACING.lg,
    pointerEvents: 'box-none',
  },
});
