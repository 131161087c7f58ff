import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Pin } from '../../components/Pin';
import { SPACING, TOUCH_TARGET_SIZE } from '../../components/theme/scales';
import { Touchable } from '../../components/Touchable';
import { MatchRow } from '../shared/results/MatchRow';

/** One numbered pin with its `match`. */
export function PaletteRow({ number, color, match, onMove, onRemove, onSwapPaint }) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={t('picker.palette.movePin', { number })}
        onPress={onMove}
        style={styles.pin}
      >
        <Pin hex={color.hex} number={number} />
      </Touchable>
      <View style={styles.match}>
        <MatchRow
          {...match}
          color={color}
          onPress={onSwapPaint}
          action={
            <IconButton
              label={t('picker.palette.removePin', { number })}
              icon={X}
              variant="subtle"
              onPress={onRemove}
            />
          }
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  pin: {
    zIndex: 1,
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: SPACING.sm,
    // Overlaps the match row's own left padding.
    marginRight: -SPACING.lg,
  },
  match: { flex: 1 },
});
