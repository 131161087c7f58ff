import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { PaintRow } from '../../components/PaintRow';
import { SPACING } from '../../components/theme/scales';
import { entryFieldsSchema } from '../../modules/projects/paletteEntry';
import { EntryFields } from '../shared/projects/EntryFields';

/** The content of a sheet that asks for an entry's `{label, modelPart}`. */
export function EntryForm({
  projectId,
  paint,
  initialFields,
  submitLabel,
  onSubmit,
  onSubmitAndContinue,
}) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: valibotResolver(entryFieldsSchema),
    defaultValues: initialFields,
  });
  return (
    <View style={styles.form}>
      {paint && <PaintRow paint={paint} />}
      <EntryFields control={control} projectId={projectId} />
      <View style={styles.buttons}>
        <Button label={submitLabel} onPress={handleSubmit(fields => onSubmit(fields))} />
        {onSubmitAndContinue && (
          <Button
            label={t('projects.entry.addAndContinue')}
            variant="secondary"
            onPress={handleSubmit(fields => onSubmitAndContinue(fields))}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.md },
  buttons: { gap: SPACING.sm, marginHorizontal: SPACING.lg },
});
