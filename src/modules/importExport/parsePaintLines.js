import { assertRowCount } from './listLimits';
import { createPaintRow } from './paintRow';

const MAX_LINE_LENGTH = 300;

const LIST_MARKER = /^(?:[-*+•·◦▪–—]\s*)?(?:\[[ xX]?\]\s*|[☐☑✓✔]\s*|\d{1,3}[.)]\s+)?/;
// A comma between digits is a decimal mark, as in the SKU 70,950.
const CELL_SEPARATOR = /[\t;|"]|,(?!\d)|(\D),/g;
const LETTER_OR_DIGIT = /[a-z0-9\u00c0-\u1fff\u3040-\ud7ff]/i;

// "2x Nuln Oil", "Nuln Oil x2", "Nuln Oil (2)" and a last cell that holds a small number.
const QUANTITY_PATTERNS = [
  /^(\d{1,3})\s?[x×]\s+/i,
  /^[x×](\d{1,3})\s+/,
  /[\s(]+[x×]\s?(\d{1,3})\)?$/i,
  /\s(\d{1,3})[x×]$/i,
  /\s*\((\d)\)$/,
  /(?:[\t;|:]|,\s)\s*(\d|[1-9]\d)$/,
  /,(\d)$/,
];

function parseLine(line) {
  const text = line.trim().slice(0, MAX_LINE_LENGTH).replace(LIST_MARKER, '');
  const pattern = QUANTITY_PATTERNS.find(candidate => candidate.test(text));
  const description = pattern ? text.replace(pattern, '') : text;
  return createPaintRow({
    name: description.replace(CELL_SEPARATOR, '$1 '),
    quantity: pattern?.exec(text)[1],
  });
}

/** Returns one row per line. The whole description, with any brand, line or SKU, is its `name`. */
export function parsePaintLines(text) {
  const lines = text.split('\n').filter(line => LETTER_OR_DIGIT.test(line));
  assertRowCount(lines.length);
  return lines.map(parseLine).filter(row => row.name !== '');
}
