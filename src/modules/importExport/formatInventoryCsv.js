import sortBy from 'lodash/sortBy';
import Papa from 'papaparse';
import { normalizeText } from '../../utils/text/normalizeText';
import { resolvePaintReference } from '../catalog/paintReference';
import { getPaintType } from '../catalog/paintType';
import { escapeCellText } from './spreadsheetText';

const PAINTRACK_HEADINGS = ['Brand', 'SKU', 'Paint Name', 'Paint Class', 'Size', 'Count'];
const HEADINGS = [...PAINTRACK_HEADINGS, 'Colour', 'Type', 'Note', 'Paintloupe ID'];

// Excel reads a CSV file as UTF-8 only if it starts with a byte order mark.
const BYTE_ORDER_MARK = '\uFEFF';
const ANY_DELIMITER = /[,;\t]/;

function createRecord({ paint, item }) {
  const cells = [
    paint.brandName,
    paint.sku,
    paint.name,
    paint.line,
    '',
    item.quantity,
    paint.hex ?? '',
    getPaintType(paint),
    item.note,
    paint.id,
  ];
  return cells.map(cell => (typeof cell === 'string' ? escapeCellText(cell) : cell));
}

/** Returns the delimiter that Excel expects: a semicolon where the decimal mark is a comma. */
export function getCsvDelimiter(languageTag) {
  return (1.5).toLocaleString(languageTag).includes(',') ? ';' : ',';
}

/** Returns the text of a CSV file with one row per inventory item, sorted by brand and name. */
export function formatInventoryCsv(catalog, items, delimiter = ',') {
  const entries = sortBy(
    items.map(item => ({ item, paint: resolvePaintReference(catalog, item) })),
    ({ paint }) => normalizeText(`${paint.brandName}\n${paint.name}`),
  );
  const table = Papa.unparse([HEADINGS, ...entries.map(createRecord)], {
    delimiter,
    // Quoted under either delimiter, so that no spreadsheet splits a cell and exposes a formula.
    quotes: cell => ANY_DELIMITER.test(cell),
  });
  return `${BYTE_ORDER_MARK}${table}\r\n`;
}
