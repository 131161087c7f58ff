import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { Text } from '../../components/Text';
import { SPACING } from '../../components/theme/scales';
import { PAINT_TYPES } from '../../modules/catalog/paintType';

export function PaintTypeField({ control }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'paintType' });
  const label = t('inventory.customPaint.fields.paintType');

  return (
    <View role="radiogroup" aria-label={label}>
      <Text aria-hidden variant="captionStrong" color="textMuted">
        {label}
      </Text>
      <ChipRow style={styles.options}>
        {PAINT_TYPES.map(paintType => (
          <Chip
            key={paintType}
            role="radio"
            label={t(`common.paintTypes.${paintType}`)}
            isSelected={paintType === field.value}
            onPress={() => field.onChange(paintType)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  options: { marginHorizontal: -SPACING.lg },
});
