import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Checkmark } from '../../components/Checkmark';
import { ColorStrip } from '../../components/ColorStrip';
import { Text } from '../../components/Text';
import { RADII, SPACING } from '../../components/theme/scales';
import { Touchable } from '../../components/Touchable';
import { getCloseness } from '../../modules/matching/getCloseness';
import { formatDeltaE } from '../../utils/color/formatDeltaE';
import { joinDetails } from '../../utils/joinDetails';
import { OwnedBadge } from '../shared/OwnedBadge';

export function SwapRow({ swap, isAccepted, onToggle }) {
  const { t } = useTranslation();
  const { paint, replacement, deltaE } = swap;
  const warning = joinDetails(
    !swap.isRecommended && t('projects.convert.distant'),
    swap.isReplacementShared && t('projects.convert.shared'),
  );
  return (
    <Touchable
      role="checkbox"
      aria-checked={isAccepted}
      feedback="highlight"
      onPress={onToggle}
      style={styles.row}
    >
      <ColorStrip
        paints={[paint, replacement]}
        height={56}
        borderRadius={RADII.swatch}
        style={styles.swatch}
      />
      <View style={styles.labels}>
        <Text variant="caption" color="textMuted">
          {t('projects.convert.replaces', { name: paint.name })}
        </Text>
        <Text variant="bodyStrong">{replacement.name}</Text>
        <Text variant="caption" color="textMuted">
          {joinDetails(replacement.brandName, replacement.line, replacement.sku)}
        </Text>
        <View style={styles.details}>
          <Text variant="captionStrong">
            {t('projects.palette.deltaE', { value: formatDeltaE(deltaE) })}
          </Text>
          <Text variant="caption" color="textMuted">
            {t(`results.closeness.${getCloseness(deltaE)}`)}
          </Text>
          <OwnedBadge paintId={replacement.id} />
        </View>
        {warning !== '' && <Text variant="captionMedium">{warning}</Text>}
      </View>
      <Checkmark isChecked={isAccepted} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  swatch: { width: 56 },
  labels: { flex: 1 },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
