import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { SPACING } from '../../components/theme/scales';
import { selectListedKinds } from '../../modules/backup/countRecords';

const COUNT_COLUMN_WIDTH = 52;

function useCountStyle() {
  return { minWidth: COUNT_COLUMN_WIDTH * useWindowDimensions().fontScale, textAlign: 'right' };
}

function ComparisonRow({ kind, currentCount, backupCount }) {
  const { t, i18n } = useTranslation();
  const countStyle = useCountStyle();
  const label = t(`transfer.records.${kind}`);
  const current = currentCount.toLocaleString(i18n.language);
  const restored = backupCount.toLocaleString(i18n.language);
  return (
    <View
      accessible
      role="listitem"
      aria-label={t('transfer.restore.comparison', { label, current, restored })}
      style={styles.row}
    >
      <Text variant="bodyMedium" style={styles.label}>
        {label}
      </Text>
      <Text color="textMuted" style={countStyle}>
        {current}
      </Text>
      <Text
        variant="bodyStrong"
        color={backupCount < currentCount ? 'danger' : 'text'}
        style={countStyle}
      >
        {restored}
      </Text>
    </View>
  );
}

/** A table of two `countRecords` results. */
export function RecordComparison({ currentCounts, backupCounts }) {
  const { t } = useTranslation();
  const countStyle = useCountStyle();
  return (
    <Section>
      <View aria-hidden style={[styles.row, styles.header]}>
        <Text variant="captionStrong" color="textMuted" style={countStyle}>
          {t('transfer.restore.current')}
        </Text>
        <Text variant="captionStrong" style={countStyle}>
          {t('transfer.restore.inBackup')}
        </Text>
      </View>
      {selectListedKinds(currentCounts, backupCounts).map(kind => (
        <ComparisonRow
          key={kind}
          kind={kind}
          currentCount={currentCounts[kind]}
          backupCount={backupCounts[kind]}
        />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  header: { paddingVertical: SPACING.sm },
  label: { flexGrow: 1, flexBasis: '45%' },
});
