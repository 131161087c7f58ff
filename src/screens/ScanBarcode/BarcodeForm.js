import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { SPACING } from '../../components/theme/scales';
import { typedBarcodeSchema } from '../../modules/scanning/typedBarcode';

export function BarcodeForm({ onSubmit }) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    defaultValues: { barcode: '' },
    resolver: valibotResolver(typedBarcodeSchema),
  });
  const submitBarcode = handleSubmit(({ barcode }) => onSubmit(barcode));

  return (
    <View style={styles.form}>
      <FormTextField
        control={control}
        name="barcode"
        errorArea="scanning"
        label={t('scanning.barcode.field')}
        hint={t('scanning.barcode.fieldHint')}
        inputMode="numeric"
        autoFocus
        onSubmitEditing={submitBarcode}
      />
      <Button label={t('scanning.barcode.find')} onPress={submitBarcode} />
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: SPACING.lg, paddingHorizontal: SPACING.lg } });
