import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { PaintRow } from '../../../components/PaintRow';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../components/theme/scales';
import { usePaintMatcher } from '../../../modules/app/usePaintMatcher';
import { useStores } from '../../../modules/app/useStores';
import { findNearDuplicates } from '../../../modules/inventory/findNearDuplicates';
import { getOwnedPaintIds } from '../../../modules/inventory/inventorySelectors';
import { formatDeltaE } from '../../../utils/color/formatDeltaE';

// More rows would push the add button off a small phone's screen.
const COLLAPSED_ROW_COUNT = 2;

/** The owned paints that look almost the same as `paint`, as they were when the sheet opened. */
export function NearDuplicates({ paint }) {
  const { t } = useTranslation();
  const matcher = usePaintMatcher();
  const { inventory } = useStores();
  const [isExpanded, setIsExpanded] = useState(false);
  const [matches] = useState(() =>
    findNearDuplicates(matcher, paint, getOwnedPaintIds(inventory.getState())),
  );
  if (matches.length === 0) return null;
  const visibleMatches = isExpanded ? matches : matches.slice(0, COLLAPSED_ROW_COUNT);

  return (
    <View>
      <Text role="heading" variant="captionStrong" color="textMuted" style={styles.title}>
        {t('scanning.confirmation.nearDuplicates', { count: matches.length })}
      </Text>
      {visibleMatches.map(match => (
        <PaintRow
          key={match.paint.id}
          paint={match.paint}
          sampleHex={paint.hex}
          trailing={
            <Text variant="captionStrong">
              {t('scanning.confirmation.deltaE', { deltaE: formatDeltaE(match.deltaE) })}
            </Text>
          }
        />
      ))}
      {visibleMatches.length < matches.length && (
        <Button
          label={t('scanning.confirmation.showAll')}
          variant="plain"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
