import trim from 'lodash/trim';
import { parseHex } from '../../utils/color/hex';
import { normalizeText } from '../../utils/text/normalizeText';

// 2, 2.0, x2, 2x and "2 pots". "1,000" and "1.5" do not match.
const QUANTITY_PATTERN =
  /^[x×]?\s*(\d{1,6})(?:[.,]00?)?\s*(?:[x×]|pots?|bottles?|botes?|uds?\.?)?$/;
const QUANTITY_BY_WORD = new Map([
  ...['', 'x', 'y', 'yes', 'si', 'true', 'verdadero', '✓', '✔'].map(word => [word, 1]),
  ...['n', 'no', 'false', 'falso'].map(word => [word, 0]),
]);

const PAINT_TYPE_BY_WORD = new Map([
  ...['opaque', 'opaca', 'opaco'].map(word => [word, 'opaque']),
  ...['metallic', 'metalica', 'metalico'].map(word => [word, 'metallic']),
  ...['wash', 'ink', 'glaze', 'lavado', 'tinta'].map(word => [word, 'wash']),
  ...['contrast', 'contraste'].map(word => [word, 'contrast']),
  ...['other', 'otra', 'otro'].map(word => [word, 'other']),
]);

const PLACEHOLDER_PATTERN = /^(-+|—|\?|#?n\/a|null)$/i;

function parseQuantity(text) {
  const word = normalizeText(text);
  const digits = QUANTITY_PATTERN.exec(word)?.[1];
  const quantity = digits ? Number(digits) : QUANTITY_BY_WORD.get(word);
  return quantity === undefined ? { quantity: 1, unreadableQuantity: text } : { quantity };
}

function cleanText(text = '') {
  const words = text.trim().replace(/\s+/g, ' ');
  return PLACEHOLDER_PATTERN.test(words) ? '' : words;
}

/**
 * Returns the row `{brand, line, name, sku, quantity, note, hex, paintType}` for a list's text
 * fields. Absent text is '', and an absent `hex` or `paintType` is null. A row of a Paintloupe
 * export also has `paintId`. A count that is not a whole number gives quantity 1 and is kept in
 * `unreadableQuantity`, for the review to report.
 */
export function createPaintRow(fields) {
  const typeText = cleanText(fields.paintType);
  const paintType = PAINT_TYPE_BY_WORD.get(normalizeText(typeText)) ?? null;
  const paintId = cleanText(fields.paintId);
  // An exported row holds the painter's own spelling, which must come back unchanged.
  const readText = paintId ? trim : cleanText;
  return {
    brand: readText(fields.brand),
    // A sheet with no line column often has "Base" or "Layer" under "Type".
    line: readText(fields.line ?? (paintType ? '' : typeText)),
    name: readText(fields.name),
    sku: readText(fields.sku),
    ...parseQuantity(fields.quantity?.trim() ?? ''),
    note: fields.note ?? '',
    hex: fields.hex ? parseHex(fields.hex) : null,
    paintType,
    ...(paintId && { paintId }),
  };
}

/** Returns the most specific text that a row has to name its paint. */
export function getRowLabel({ name, sku, brand }) {
  return name || sku || brand;
}
