import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { SPACING } from '../../components/theme/scales';
import { IMPORT_MODES } from '../../modules/importExport/planImport';
import { MAX_NOTE_LENGTH, MAX_QUANTITY } from '../../modules/inventory/inventoryItem';
import { PaintSpectrum } from './PaintSpectrum';

const MAX_NAMED_PAINT_COUNT = 5;

function listWarnings(t, entries, { cappedPaints, shortenedNotePaints }) {
  function describePaints(key, paints, limit) {
    const names = paints.slice(0, MAX_NAMED_PAINT_COUNT).map(paint => paint.name);
    if (paints.length > names.length) names.push('…');
    return paints.length > 0 && t(key, { count: paints.length, names: names.join(', '), limit });
  }
  const unreadableTexts = entries.map(({ row }) => row.unreadableQuantity).filter(Boolean);
  return [
    describePaints('transfer.review.capped', cappedPaints, MAX_QUANTITY),
    describePaints('transfer.review.shortenedNotes', shortenedNotePaints, MAX_NOTE_LENGTH),
    unreadableTexts.length > 0 &&
      t('transfer.review.unreadableQuantities', {
        count: unreadableTexts.length,
        text: unreadableTexts[0],
      }),
  ].filter(Boolean);
}

/** How much of the list matched, how its quantities apply, and what will not be saved as listed. */
export function ReviewSummary({ entries, report, mode, onChangeMode }) {
  const { t } = useTranslation();
  const matchedCount = entries.filter(entry => entry.status === 'matched').length;
  return (
    <View style={styles.summary}>
      <Card>
        <PaintSpectrum paints={report.paints} height={44} />
        <View style={styles.content}>
          <Text role="heading" variant="title">
            {t('transfer.review.heading', { matchedCount, count: entries.length })}
          </Text>
          <SegmentedControl
            label={t('transfer.review.modeLabel')}
            options={IMPORT_MODES.map(value => ({
              value,
              label: t(`transfer.review.modes.${value}`),
            }))}
            value={mode}
            onChange={onChangeMode}
          />
          <Text variant="caption" color="textMuted">
            {t(`transfer.review.modeHints.${mode}`)}
          </Text>
        </View>
      </Card>
      {listWarnings(t, entries, report).map(message => (
        <Banner key={message} tone="warning" message={message} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.sm },
  content: { gap: SPACING.sm, padding: SPACING.lg, paddingTop: SPACING.md },
});
