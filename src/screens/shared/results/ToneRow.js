import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PaintRow } from '../../../components/PaintRow';
import { Swatch } from '../../../components/Swatch';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../components/theme/scales';
import { convertRgbToHex } from '../../../utils/color/hex';
import { OwnedBadge } from '../OwnedBadge';
import { ResultActionsButton } from './ResultActionsButton';

function UnfilledStep({ roleLabel, targetRgb }) {
  const { t } = useTranslation();
  return (
    <View accessible style={styles.unfilled}>
      <Swatch paint={{ hex: targetRgb && convertRgbToHex(targetRgb), name: roleLabel }} />
      <View style={styles.labels}>
        <Text color="textMuted">{t('results.shades.noCandidate', { role: roleLabel })}</Text>
        <Text variant="caption" color="textMuted">
          {t('results.shades.noCandidateHint')}
        </Text>
      </View>
    </View>
  );
}

/** A step of a tone ramp: `{role, paint, targetRgb}`. Without a paint it shows its target color. */
export function ToneRow({ step, onPress, onShowActions }) {
  const { t } = useTranslation();
  const { role, paint, targetRgb } = step;
  const roleLabel = t(`results.shades.roles.${role}`);
  if (!paint) return <UnfilledStep roleLabel={roleLabel} targetRgb={targetRgb} />;

  return (
    <PaintRow
      paint={paint}
      badge={<OwnedBadge paintId={paint.id} />}
      trailing={
        <Text variant="caption" color="textMuted" style={styles.role}>
          {roleLabel}
        </Text>
      }
      action={<ResultActionsButton paint={paint} onPress={onShowActions} />}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  role: { maxWidth: '30%', textAlign: 'right' },
  unfilled: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  labels: { flex: 1 },
});
