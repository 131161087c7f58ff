import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { SPACING } from '../../components/theme/scales';
import { useCatalog } from '../../modules/app/useCatalog';
import { suggestBrands } from '../../modules/inventory/customPaintForm';
import { PaintTextField } from './PaintTextField';

/** Suggests known brands, so that a paint joins its brand instead of a misspelled new one. */
export function BrandField({ control }) {
  const catalog = useCatalog();
  const { field } = useController({ control, name: 'brandName' });
  const suggestions = suggestBrands(catalog.getBrands(), field.value);

  return (
    <View>
      <PaintTextField control={control} name="brandName" />
      {suggestions.length > 0 && (
        <ChipRow style={styles.suggestions}>
          {suggestions.map(brand => (
            <Chip key={brand.id} label={brand.name} onPress={() => field.onChange(brand.name)} />
          ))}
        </ChipRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  suggestions: { marginTop: SPACING.xs, marginHorizontal: -SPACING.lg },
});
