import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Checkmark } from '../../components/Checkmark';
import { ColorStrip } from '../../components/ColorStrip';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { RADII, SPACING } from '../../components/theme/scales';
import { useIsNarrow } from '../../components/theme/useIsNarrow';
import { Touchable } from '../../components/Touchable';
import { getCloseness } from '../../modules/matching/getCloseness';
import { formatDeltaE } from '../../utils/color/formatDeltaE';
import { joinDetails } from '../../utils/joinDetails';
import { OwnedBadge } from '../shared/OwnedBadge';

export function SwapRow({ swap, isAccepted, onAcceptanceChange, onShowReplacements }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const { paint, replacement, deltaE } = swap;
  const warning = joinDetails(
    !swap.isRecommended && t('projects.convert.distant'),
    swap.isReplacementShared && t('projects.convert.shared'),
  );
  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={isAccepted}
        feedback="highlight"
        onPress={() => onAcceptanceChange(!isAccepted)}
        style={styles.main}
      >
        <View style={[styles.leading, isNarrow && styles.stacked]}>
          <Checkmark isChecked={isAccepted} />
          <ColorStrip
            paints={[paint, replacement]}
            height={56}
            borderRadius={RADII.swatch}
            style={styles.swatch}
          />
        </View>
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
      </Touchable>
      <IconButton
        label={t('projects.convert.otherMatches', { name: paint.name })}
        icon={ArrowLeftRight}
        variant="subtle"
        onPress={onShowReplacements}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.md,
    paddingVertical: SPACING.md,
  },
  leading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  stacked: { flexDirection: 'column-reverse', gap: SPACING.sm },
  swatch: { width: 56 },
  labels: { flex: 1 },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
