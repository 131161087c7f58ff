import { StyleSheet, View } from 'react-native';
import { PaintTags } from '../../components/PaintTags';
import { Text } from '../../components/Text';
import { SPACING } from '../../components/theme/scales';
import { joinDetails } from '../../utils/joinDetails';

/** The brand, line, SKU and tags that identify the product of a recipe step. */
export function PaintSource({ paint }) {
  return (
    <View style={styles.source}>
      <Text variant="caption" color="textMuted" style={styles.detail}>
        {joinDetails(paint.brandName, paint.line)}
      </Text>
      {paint.sku !== '' && (
        <Text variant="caption" color="textMuted" style={styles.detail}>
          {paint.sku}
        </Text>
      )}
      <PaintTags paint={paint} />
    </View>
  );
}

const styles = StyleSheet.create({
  source: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  detail: { flexShrink: 1 },
});
