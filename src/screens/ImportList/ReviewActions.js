import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';

export function ReviewActions({ entries, paintCount, onImport }) {
  const { t } = useTranslation();
  const undecidedCount = entries.filter(entry => entry.choice === null).length;
  const label =
    paintCount > 0
      ? t('transfer.review.import', { count: paintCount })
      : t('transfer.review.nothingToImport');
  return (
    <>
      <Button label={label} isDisabled={paintCount === 0} onPress={onImport} />
      {undecidedCount > 0 && (
        <Text variant="caption" color="textMuted" style={styles.note}>
          {t('transfer.review.undecided', { count: undecidedCount })}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({ note: { textAlign: 'center' } });
