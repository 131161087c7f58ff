import { Children } from 'react';
import { View } from 'react-native';
import { Card } from './Card';
import { Text } from './Text';
import { createUseStyles } from './theme/createUseStyles';
import { SPACING } from './theme/scales';

/** A card of rows with dividers, an optional title above and an optional footnote below. */
export function Section({ title, footnote, style, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.section, style]}>
      {Boolean(title) && (
        <Text role="heading" variant="captionStrong" color="textMuted" style={styles.text}>
          {title}
        </Text>
      )}
      <Card>
        {Children.toArray(children).map((row, index) => (
          <View key={row.key} style={index > 0 && styles.dividedRow}>
            {row}
          </View>
        ))}
      </Card>
      {Boolean(footnote) && (
        <Text variant="caption" color="textMuted" style={styles.text}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

const useStyles = createUseStyles(colors => ({
  section: { gap: SPACING.sm },
  text: { paddingHorizontal: SPACING.lg },
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.border },
}));
