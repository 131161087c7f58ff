import { assertRowCount } from './listLimits';
import { createPaintRow } from './paintRow';

const MAX_LINE_LENGTH = 300;

const LIST_MARKER = /^(?:[-*+•·◦▪–—]\s*)?(?:\[[ xX]?\]\s*|[☐☑✓✔]\s*|\d{1,3}[.)]\s+)?/;
// A comma between digits is a decimal mark, as in the SKU 70,950.
const CELL_SEPARATOR = /[\t;|"]|,(?!\d)|(\D),/g;
const LETTER_OR_DIGIT = /[a-z0-9\u00c0-\u1fff\u3040-\ud7ff]/i;

const PARENTHESIZED_DIGIT = /\s*\((\d)\)$/;

// "2x Nuln Oil", "Nuln Oil x2", "Nuln Oil (2)", "Nuln Oil - 2 pots" and a small number in a last cell.
const QUANTITY_PATTERNS = [
  /^(\d{1,3})\s?[x×]\s+/i,
  /^[x×](\d{1,3})\s+/,
  /[\s(]+[x×]\s?(\d{1,3})\)?$/i,
  /\s(\d{1,3})[x×]$/i,
  PARENTHESIZED_DIGIT,
  /[\s(,:–-]+(\d{1,3})\s?(?:pots?|bottles?|botes?)\)?$/i,
  /(?:[\t;|:]|,\s)\s*(\d|[1-9]\d)$/,
  /,(\d)$/,
];

function parseLine(line) {
  const text = line.trim().slice(0, MAX_LINE_LENGTH).replace(LIST_MARKER, '');
  const pattern = QUANTITY_PATTERNS.find(candidate => candidate.test(text));
  const description = pattern ? text.replace(pattern, '') : text;
  const row = createPaintRow({
    name: description.replace(CELL_SEPARATOR, '$1 '),
    quantity: pattern?.exec(text)[1],
  });
  // Only the catalog can tell whether the "(2)" of "Olive Drab (2)" is a count or part of the name.
  return pattern === PARENTHESIZED_DIGIT ? { ...row, hasParenthesizedQuantity: true } : row;
}

/** Returns one row per line. The whole description, with any brand, line or SKU, is its `name`. */
export function parsePaintLines(text) {
  const lines = text.split('\n').filter(line => LETTER_OR_DIGIT.test(line));
  assertRowCount(lines.length);
  return lines.map(parseLine).filter(row => row.name !== '');
}
