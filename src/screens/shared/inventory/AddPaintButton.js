import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { SPACING } from '../../../components/theme/scales';

/** The `action` of a PaintRow that adds one pot. */
export function AddPaintButton({ paint, onAdd }) {
  const { t } = useTranslation();
  return (
    <IconButton
      label={t('inventory.addNamedPaint', { name: paint.name })}
      icon={Plus}
      onPress={() => onAdd(paint)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { marginRight: SPACING.lg } });
