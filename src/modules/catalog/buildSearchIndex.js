import { tokenizeText } from '../../utils/text/tokenizeText';

export function buildSearchIndex(paints) {
  return paints.map(paint => ({
    paint,
    text: ` ${tokenizeText(`${paint.name} ${paint.brandName} ${paint.line} ${paint.sku}`).join(' ')}`,
  }));
}
