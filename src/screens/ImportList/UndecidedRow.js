import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { Text } from '../../components/Text';
import { SPACING } from '../../components/theme/scales';
import { describeRow } from './describeRow';
import { RowOptions } from './RowOptions';
import { RowQuantity } from './RowQuantity';
import { useRowDecision } from './useRowDecision';

const INLINE_CANDIDATE_COUNT = 3;

/** A row as the list wrote it, with its best candidates one tap away. */
export const UndecidedRow = memo(function UndecidedRow({ entry, onDecide }) {
  const { t } = useTranslation();
  const { setChoice, searchPaint, showOptions } = useRowDecision(entry, onDecide);
  const { name, details } = describeRow(entry.row);
  const hiddenCount = entry.paints.length - INLINE_CANDIDATE_COUNT;
  return (
    <View>
      <View style={styles.header}>
        <View style={styles.labels}>
          <Text role="heading" variant="heading">
            {name}
          </Text>
          {details !== '' && (
            <Text variant="caption" color="textMuted">
              {details}
            </Text>
          )}
        </View>
        <RowQuantity row={entry.row} />
      </View>
      <RowOptions
        entry={entry}
        paints={entry.paints.slice(0, INLINE_CANDIDATE_COUNT)}
        onChoose={setChoice}
        onSearch={searchPaint}
      >
        {hiddenCount > 0 && (
          <Chip
            label={t('transfer.review.moreCandidates', { count: hiddenCount })}
            onPress={showOptions}
          />
        )}
      </RowOptions>
    </View>
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
  },
  labels: { flex: 1 },
});
