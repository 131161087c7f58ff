import Pipette from 'lucide-react-native/icons/pipette';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Swatch } from '../../components/Swatch';
import { SPACING } from '../../components/theme/scales';
import { getDefaultFinish } from '../../modules/catalog/paintType';
import { parseHex } from '../../utils/color/hex';
import { useColorSampling } from '../shared/photo/useColorSampling';
import { PaintTextField } from './PaintTextField';

const HEX_PLACEHOLDER = '#RRGGBB';

export function ColorField({ control }) {
  const { t } = useTranslation();
  const sampleColor = useColorSampling();
  const { field } = useController({ control, name: 'hex' });
  const [name, paintType] = useWatch({ control, name: ['name', 'paintType'] });
  const previewPaint = { name, hex: parseHex(field.value), finish: getDefaultFinish(paintType) };

  async function sampleFromPhoto() {
    const hex = await sampleColor();
    if (hex) field.onChange(hex);
  }

  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <View style={styles.input}>
          <PaintTextField
            control={control}
            name="hex"
            placeholder={HEX_PLACEHOLDER}
            hint={t('inventory.customPaint.hexHint')}
            autoCapitalize="characters"
          />
        </View>
        <Swatch paint={previewPaint} size={96} />
      </View>
      <Button
        label={t('inventory.customPaint.sampleFromPhoto')}
        icon={Pipette}
        variant="secondary"
        onPress={sampleFromPhoto}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.md },
  input: { flex: 1 },
});
