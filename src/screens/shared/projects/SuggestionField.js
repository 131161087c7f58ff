import union from 'lodash/union';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { FormTextField } from '../../../components/FormTextField';
import { SPACING } from '../../../components/theme/scales';
import { MAX_ENTRY_TEXT_LENGTH } from '../../../modules/projects/paletteEntry';
import { ChipField } from './ChipField';

/** An optional short text: one tap on a suggestion, a second tap to clear it, or typed. */
export function SuggestionField({ control, name, label, suggestions }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name });
  const [isTyping, setIsTyping] = useState(false);
  const [initialValue] = useState(field.value);
  // The initial and current values are always offered, so that neither is hidden.
  const options = union([initialValue], suggestions, isTyping ? [] : [field.value]).filter(Boolean);

  function selectOption(option) {
    field.onChange(option === field.value && !isTyping ? '' : option);
    setIsTyping(false);
  }

  return (
    <View>
      <ChipField label={label}>
        <Chip
          label={t('projects.entry.customValue')}
          aria-label={t(`projects.entry.custom.${name}`)}
          icon={Pencil}
          onPress={() => setIsTyping(true)}
        />
        {options.map(option => (
          <Chip
            key={option}
            role="radio"
            label={option}
            isSelected={option === field.value}
            onPress={() => selectOption(option)}
          />
        ))}
      </ChipField>
      {isTyping && (
        <View style={styles.input}>
          <FormTextField
            errorArea="projects"
            control={control}
            name={name}
            label={t(`projects.entry.custom.${name}`)}
            maxLength={MAX_ENTRY_TEXT_LENGTH}
            autoFocus
            selectTextOnFocus
            autoCapitalize={name === 'label' ? 'none' : 'sentences'}
            enterKeyHint="done"
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: { marginHorizontal: SPACING.lg, marginTop: SPACING.xs },
});
