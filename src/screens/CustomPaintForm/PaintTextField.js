import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../components/FormTextField';
import { MAX_CUSTOM_TEXT_LENGTH } from '../../modules/catalog/customPaint';

export function PaintTextField({ name, ...props }) {
  const { t } = useTranslation();
  return (
    <FormTextField
      name={name}
      label={t(`inventory.customPaint.fields.${name}`)}
      errorArea="inventory"
      maxLength={MAX_CUSTOM_TEXT_LENGTH}
      autoCapitalize="words"
      autoCorrect={false}
      {...props}
    />
  );
}
