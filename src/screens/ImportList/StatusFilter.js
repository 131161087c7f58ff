import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { SPACING } from '../../components/theme/scales';
import { listBulkDecisions } from '../../modules/importExport/importChoices';

export const STATUS_ORDER = ['ambiguous', 'unmatched', 'matched'];

const BULK_LABEL_KEYS = {
  ambiguous: 'transfer.review.acceptSuggestions',
  unmatched: 'transfer.review.keepAll',
};

/** One chip per status that has rows, and a button that decides many of those rows at once. */
export function StatusFilter({ entriesByStatus, status, onChangeStatus, onDecide }) {
  const { t } = useTranslation();
  const decisions = listBulkDecisions(entriesByStatus[status]);
  const statuses = STATUS_ORDER.filter(key => key in entriesByStatus);
  if (statuses[0] === 'matched') return null;

  return (
    <View style={styles.filter}>
      <View role="radiogroup" style={styles.chips}>
        {statuses.map(key => (
          <Chip
            key={key}
            role="radio"
            label={t(`transfer.review.statuses.${key}`, { count: entriesByStatus[key].length })}
            isSelected={key === status}
            onPress={() => onChangeStatus(key)}
          />
        ))}
      </View>
      {decisions.length > 1 && (
        <Button
          label={t(BULK_LABEL_KEYS[status], { count: decisions.length })}
          variant="secondary"
          onPress={() => onDecide(decisions)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  filter: { gap: SPACING.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
