import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { useOverlays } from '../../../components/overlays/useOverlays';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../components/theme/scales';
import { usePaintSelection } from '../paintSearch/usePaintSelection';

function UnknownPaintOptions({ message, scannedText, onChoose }) {
  const { t } = useTranslation();
  return (
    <View style={styles.content}>
      <Text>{message}</Text>
      <Text variant="captionMedium" color="textMuted" numberOfLines={3} style={styles.scannedText}>
        {scannedText}
      </Text>
      <Button label={t('scanning.searchByName')} icon={Search} onPress={() => onChoose('search')} />
      <Button
        label={t('inventory.customPaint.create')}
        variant="secondary"
        onPress={() => onChoose('customPaint')}
      />
    </View>
  );
}

/**
 * Returns `identifyPaint({title, message, scannedText, barcode})` for a scan that found no paint.
 * It offers the catalog search and resolves with the chosen paint, or with null after a
 * cancellation or when it opens the custom paint form.
 */
export function useUnknownPaintPrompt() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showSheet } = useOverlays();
  const selectPaint = usePaintSelection();

  return async function identifyPaint({ title, barcode, ...texts }) {
    const choice = await showSheet({
      title,
      renderContent: close => <UnknownPaintOptions {...texts} onChoose={close} />,
    });
    if (choice === 'search') return selectPaint({ title: t('scanning.whichPaint') });
    if (choice === 'customPaint') navigation.navigate('CustomPaintForm', { barcode });
    return null;
  };
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  scannedText: { marginBottom: SPACING.sm },
});
