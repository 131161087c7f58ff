import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { PaintRow } from '../../components/PaintRow';
import { Text } from '../../components/Text';
import { getDefaultFinish } from '../../modules/catalog/paintType';
import { joinDetails } from '../../utils/joinDetails';
import { normalizeText } from '../../utils/text/normalizeText';
import { describeRow } from './describeRow';
import { RowQuantity } from './RowQuantity';
import { useRowDecision } from './useRowDecision';

function createCustomPreview(row, name) {
  const { brand, line, sku, hex, paintType } = row;
  const finish = getDefaultFinish(paintType ?? 'opaque');
  return { brandName: brand, line, name, sku, hex, finish, isCustom: true };
}

/** What a row will be imported as. Pressing it changes the choice. */
export const DecidedRow = memo(function DecidedRow({ entry, onDecide }) {
  const { t } = useTranslation();
  const { showOptions } = useRowDecision(entry, onDecide);
  const { row, choice } = entry;
  const { name, details } = describeRow(row);

  if (choice.type === 'skip') {
    return (
      <ListRow
        label={name}
        description={joinDetails(t('transfer.review.skipped'), details)}
        color="textMuted"
        onPress={showOptions}
      />
    );
  }
  const paint = choice.paint ?? createCustomPreview(row, name);
  return (
    <PaintRow
      paint={paint}
      badge={
        normalizeText(name) !== normalizeText(paint.name) && (
          <Text variant="caption" color="textMuted" numberOfLines={1} style={styles.source}>
            {t('transfer.review.listedAs', { name })}
          </Text>
        )
      }
      trailing={<RowQuantity row={row} />}
      onPress={showOptions}
    />
  );
});

const styles = StyleSheet.create({ source: { width: '100%' } });
