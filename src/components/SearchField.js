import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput } from './TextInput';
import { createUseStyles } from './theme/createUseStyles';
import { RADII, SPACING } from './theme/scales';

const MAX_QUERY_LENGTH = 200;

/** `placeholder` is also the field's accessible name. */
export function SearchField({ placeholder, value, onChangeText, style, ...props }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.field, style]}>
      <Icon icon={Search} color="textMuted" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
        {...props}
      />
      {value !== '' && (
        <IconButton
          label={t('common.clearSearch')}
          icon={X}
          variant="subtle"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createUseStyles(colors => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    borderRadius: RADII.field,
    backgroundColor: colors.surfaceMuted,
  },
  input: { flex: 1, minWidth: 0, paddingHorizontal: SPACING.sm },
}));
