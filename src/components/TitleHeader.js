import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { SPACING } from './theme/scales';

/** The large title of a tab. `children` are its IconButtons. */
export function TitleHeader({ title, children }) {
  return (
    <View style={styles.header}>
      <Text
        role="heading"
        variant="display"
        maxFontSizeMultiplier={1.3}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.title}
      >
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  title: { flex: 1 },
});
