import { useState } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { TextInput } from './TextInput';
import { createUseStyles } from './theme/createUseStyles';
import { RADII, SPACING } from './theme/scales';
import { useAnnouncement } from './useAnnouncement';

/** A labelled input, with `trailing` beside it and its hint or error below. Takes TextInput props. */
export function TextField({ label, hint, error, trailing, onBlur, style, ...props }) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View style={styles.field}>
      <Text aria-hidden variant="captionStrong" color="textMuted">
        {label}
      </Text>
      <View style={styles.row}>
        <TextInput
          aria-label={label}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[
            styles.input,
            props.multiline && styles.multiline,
            isFocused && styles.focused,
            Boolean(error) && styles.invalid,
            style,
          ]}
          {...props}
        />
        {trailing}
      </View>
      {Boolean(error) && (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      )}
      {Boolean(hint) && !error && (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      )}
    </View>
  );
}

const useStyles = createUseStyles(colors => ({
  field: { gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: SPACING.md,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: RADII.field,
    backgroundColor: colors.surfaceMuted,
  },
  multiline: {
    minHeight: 112,
    maxHeight: 220,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    textAlignVertical: 'top',
  },
  focused: { borderColor: colors.text },
  invalid: { borderColor: colors.danger },
}));
