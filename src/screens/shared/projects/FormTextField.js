import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../../components/TextField';

/** A TextField bound to a react-hook-form field whose validation messages are error codes. */
export function FormTextField({ control, name, ...props }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error && t(`projects.errors.${fieldState.error.message}`)}
      {...props}
    />
  );
}
