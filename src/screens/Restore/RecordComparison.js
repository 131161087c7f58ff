import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { SPACING } from '../../components/theme/scales';
import { selectListedKinds } from '../../modules/backup/countRecords';

function ComparisonRow({ kind, currentCount, backupCount }) {
  const { t, i18n } = useTranslation();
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
      <Text color="textMuted" style={styles.count}>
        {current}
      </Text>
      <Text
        variant="bodyStrong"
        color={backupCount < currentCount ? 'danger' : 'text'}
        style={styles.count}
      >
        {restored}
      </Text>
    </View>
  );
}

/** A table of two `countRecords` results. */
export function RecordComparison({ currentCounts, backupCounts }) {
  const { t } = useTranslation();
  return (
    <Section>
      <View aria-hidden style={[styles.row, styles.header]}>
        <Text variant="captionStrong" color="textMuted" style={styles.count}>
          {t('transfer.restore.current')}
        </Text>
        <Text variant="captionStrong" style={styles.count}>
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
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  header: { justifyContent: 'flex-end', paddingVertical: SPACING.sm },
  label: { flex: 1 },
  count: { minWidth: 52, textAlign: 'right' },
});
