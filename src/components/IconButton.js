import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { MEDIA_COLORS } from './theme/colors';
import { RADII, TOUCH_TARGET_SIZE } from './theme/scales';
import { useTheme } from './theme/ThemeProvider';
import { Touchable } from './Touchable';

function getVariantColors(colors) {
  return {
    muted: { background: colors.surfaceMuted, foreground: colors.text },
    primary: { background: colors.primary, foreground: colors.onPrimary },
    plain: { foreground: colors.text },
    subtle: { foreground: colors.textMuted },
    media: { background: MEDIA_COLORS.control, foreground: MEDIA_COLORS.foreground },
    mediaSelected: { background: MEDIA_COLORS.foreground, foreground: MEDIA_COLORS.background },
  };
}

/** A round button. The `media` variants float over a photo, the camera or a paint's color. */
export function IconButton({ label, icon, variant = 'muted', style, ...props }) {
  const { background, foreground } = getVariantColors(useTheme().colors)[variant];
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, { backgroundColor: background }, style]}
      {...props}
    >
      <Icon icon={icon} size={21} color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
