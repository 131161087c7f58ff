import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDismissalGuard } from './overlays/useDismissalGuard';
import { TextField } from './TextField';

/**
 * A TextField bound to the react-hook-form field `name`. Its validation messages are error codes,
 * translated from `<errorArea>.errors`.
 */
export function FormTextField({ control, name, errorArea, ...props }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  useDismissalGuard(fieldState.isDirty);
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error && t(`${errorArea}.errors.${fieldState.error.message}`)}
      {...props}
    />
  );
}
