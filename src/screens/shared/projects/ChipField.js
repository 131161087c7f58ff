import { StyleSheet, View } from 'react-native';
import { ChipRow } from '../../../components/ChipRow';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../components/theme/scales';

/** A labelled, scrolling row of chips. */
export function ChipField({ label, role = 'radiogroup', children }) {
  return (
    <View role={role} aria-label={label}>
      <Text aria-hidden variant="captionStrong" color="textMuted" style={styles.label}>
        {label}
      </Text>
      <ChipRow>{children}</ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({ label: { paddingHorizontal: SPACING.lg } });
