import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { FormTextField } from '../../../components/FormTextField';
import { SPACING } from '../../../components/theme/scales';

/** The content of a sheet that asks for one name. `schema` validates `{name}`. */
export function NameForm({ label, schema, initialName = '', maxLength, onSubmit }) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: valibotResolver(schema),
    defaultValues: { name: initialName },
  });
  const submitName = handleSubmit(({ name }) => onSubmit(name));

  return (
    <View style={styles.form}>
      <FormTextField
        errorArea="projects"
        control={control}
        name="name"
        label={label}
        maxLength={maxLength}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={submitName}
      />
      <Button label={t('common.save')} onPress={submitName} />
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: SPACING.lg, paddingHorizontal: SPACING.lg } });
