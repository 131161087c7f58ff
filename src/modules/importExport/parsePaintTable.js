import mapValues from 'lodash/mapValues';
import maxBy from 'lodash/maxBy';
import Papa from 'papaparse';
import { AppError } from '../../utils/AppError';
import { findColumns } from './listColumns';
import { assertRowCount } from './listLimits';
import { createPaintRow } from './paintRow';
import { unescapeCellText } from './spreadsheetText';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_LINE_COUNT = 50;
const TOTAL_LABEL = /^(grand |sub)?totals?:?$/i;

function hasContent(cells) {
  return cells.some(cell => cell.trim() !== '');
}

/** A spreadsheet that expects another delimiter saves each row as one quoted cell. */
function unwrapRecord(cells, delimiter) {
  return cells.length === 1 ? (Papa.parse(cells[0], { delimiter }).data[0] ?? []) : cells;
}

/** Returns the line that names the most columns under any delimiter, or undefined. */
function findHeader(text) {
  const lines = text.split('\n', HEADER_SEARCH_LINE_COUNT);
  const headers = lines.flatMap((line, lineIndex) =>
    DELIMITERS.flatMap(delimiter => {
      const cells = unwrapRecord(Papa.parse(line, { delimiter }).data[0] ?? [], delimiter);
      const columns = findColumns(cells);
      const fieldCount = Object.keys(columns ?? {}).length;
      // One known heading among several cells is more likely a data row.
      const isHeader = fieldCount > 1 || (fieldCount === 1 && cells.length === 1);
      return isHeader ? [{ lineIndex, delimiter, cells, columns, fieldCount }] : [];
    }),
  );
  const header = maxBy(headers, 'fieldCount');
  return header?.fieldCount === 1 && hasContent(lines.slice(0, header.lineIndex))
    ? undefined
    : header;
}

function createRowError(code, rowNumber, cells) {
  const text = cells.join(' ').trim().split('\n', 1)[0].slice(0, 60);
  return new AppError(code, `Row ${rowNumber} is malformed`, { details: { rowNumber, text } });
}

/** False for an empty row, a section heading, a repeated header and a totals row. */
function isPaintRecord({ brand, name, sku, paintId }, fields, header) {
  if (paintId && name) return true;
  const label = name || sku || (fields.quantity && brand);
  const isRepeatedHeader = name && name === header.cells[header.columns.name].trim();
  return Boolean(label) && !isRepeatedHeader && !TOTAL_LABEL.test(label);
}

/** Returns the rows of delimited `text` with \n line ends, or null if it has no header row. */
export function parsePaintTable(text) {
  const header = findHeader(text);
  if (!header) return null;

  const body = text
    .split('\n')
    .slice(header.lineIndex + 1)
    .join('\n');
  // Spreadsheets number rows from 1, and the body starts below the header.
  const firstRowNumber = header.lineIndex + 2;
  const { data: records, errors } = Papa.parse(body, {
    delimiter: header.delimiter,
    newline: '\n',
  });
  if (errors.length > 0) {
    const { row: index } = errors[0];
    throw createRowError('listQuoteUnclosed', firstRowNumber + index, records[index] ?? []);
  }
  assertRowCount(records.filter(hasContent).length);

  return records.flatMap((record, index) => {
    const cells = header.cells.length > 1 ? unwrapRecord(record, header.delimiter) : record;
    // An unquoted delimiter shifts every later cell, which would misread the count.
    if (hasContent(cells.slice(header.cells.length))) {
      throw createRowError('listRowTooWide', firstRowNumber + index, cells);
    }
    const fields = mapValues(header.columns, column => unescapeCellText(cells[column] ?? ''));
    const row = createPaintRow(fields);
    return isPaintRecord(row, fields, header) ? [row] : [];
  });
}
