import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';
import { SPACING } from './theme/scales';
import { useTheme } from './theme/ThemeProvider';

/** Says what is running, with a bar when `progress` (0 to 1) is known and a spinner otherwise. */
export function LoadingState({ message, progress, style }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.state, style]}>
      {progress === undefined ? (
        <ActivityIndicator aria-label={message} size="large" color={colors.text} />
      ) : (
        <ProgressBar label={message} progress={progress} style={styles.bar} />
      )}
      <Text color="textMuted" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.xl,
  },
  bar: { width: '100%', maxWidth: 320 },
  message: { textAlign: 'center' },
});
