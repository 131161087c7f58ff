import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { PaintRow } from '../../components/PaintRow';
import { SPACING } from '../../components/theme/scales';
import { entryFieldsSchema } from '../../modules/projects/paletteEntry';
import { EntryFields } from '../shared/projects/EntryFields';

/** The content of a sheet that asks for an entry's `{label, modelPart}`. */
export function EntryForm({ projectId, paint, initialFields, submitLabel, onSubmit }) {
  const { control, handleSubmit } = useForm({
    resolver: valibotResolver(entryFieldsSchema),
    defaultValues: initialFields,
  });
  return (
    <View style={styles.form}>
      {paint && <PaintRow paint={paint} />}
      <EntryFields control={control} projectId={projectId} />
      <Button
        label={submitLabel}
        onPress={handleSubmit(fields => onSubmit(fields))}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.md },
  button: { marginHorizontal: SPACING.lg },
});
