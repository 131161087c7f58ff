import { PaintTags } from '../../components/PaintTags';
import { Text } from '../../components/Text';
import { joinDetails } from '../../utils/joinDetails';

/** The brand, line, SKU and tags that identify the product of a recipe step. */
export function PaintSource({ paint }) {
  return (
    <>
      <Text variant="caption" color="textMuted">
        {joinDetails(paint.brandName, paint.line, paint.sku)}
      </Text>
      <PaintTags paint={paint} />
    </>
  );
}
