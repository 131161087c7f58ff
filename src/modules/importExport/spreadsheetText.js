// Leading apostrophes are part of the pattern, so that escaping is reversible for any text.
const FORMULA_START = /^'*[=+\-@\s]/;
const ESCAPED_FORMULA_START = /^'+[=+\-@\s]/;

// Text that a spreadsheet would turn into a number, date or boolean: 70.950, 002, 21-03, May 5.
const CONVERTIBLE_TEXT = /^[$€£(.,]*\d|^[a-z]{3,10}[\s./-]+\d+$|^(true|false|verdadero|falso)$/i;
const TRAILING_WHITESPACE = /\s$/;

/**
 * Returns a cell that a spreadsheet keeps as text. A leading apostrophe disarms a formula, and a
 * trailing tab, which is invisible, prevents type conversion.
 */
export function escapeCellText(text) {
  const prefix = FORMULA_START.test(text) ? "'" : '';
  const suffix = CONVERTIBLE_TEXT.test(text) || TRAILING_WHITESPACE.test(text) ? '\t' : '';
  return `${prefix}${text}${suffix}`;
}

/** Reverses `escapeCellText`, and trims a cell that it did not write. */
export function unescapeCellText(cell) {
  const text = (cell.endsWith('\t') ? cell.slice(0, -1) : cell.trimEnd()).trimStart();
  return ESCAPED_FORMULA_START.test(text) ? text.slice(1) : text;
}
