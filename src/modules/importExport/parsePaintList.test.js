import fc from 'fast-check';
import { encodeText, readPaintList } from '../../../test/fixtures/paintLists';
import { PROPERTY_OPTIONS } from '../../../test/propertyOptions';
import { AppError } from '../../utils/AppError';
import { MAX_LIST_BYTES, MAX_LIST_ROW_COUNT } from './listLimits';
import { parsePaintList, parsePaintText } from './parsePaintList';

const CLEAN_TEXT = 'Brand,Name,Count,Note\nCitadel,Khorne Red,2,añadir más\nVallejo,Black,0,\n';
const EMPTY_ROW = { brand: '', line: '', sku: '', note: '', hex: null, paintType: null };
const CLEAN_ROWS = [
  { ...EMPTY_ROW, brand: 'Citadel', name: 'Khorne Red', quantity: 2, note: 'añadir más' },
  { ...EMPTY_ROW, brand: 'Vallejo', name: 'Black', quantity: 0 },
];

function catchError(parse) {
  try {
    parse();
    return null;
  } catch (error) {
    return error;
  }
}

describe('a table', () => {
  test.each([
    ['UTF-8', encodeText(CLEAN_TEXT)],
    ['UTF-8 with a byte order mark', encodeText(`\uFEFF${CLEAN_TEXT}`)],
    ['UTF-16', encodeText(`\uFEFF${CLEAN_TEXT}`, 'utf16le')],
    ['Windows-1252', encodeText(CLEAN_TEXT, 'latin1')],
  ])('in %s gives the clean rows', (_, bytes) => {
    expect(parsePaintList(bytes)).toEqual(CLEAN_ROWS);
  });

  test.each([
    ['semicolons', CLEAN_TEXT.replace(/,/g, ';')],
    ['tabs', CLEAN_TEXT.replace(/,/g, '\t')],
    ['pipes', CLEAN_TEXT.replace(/,/g, '|')],
    ['CRLF line ends', CLEAN_TEXT.replace(/\n/g, '\r\n')],
    ['CR line ends', CLEAN_TEXT.replace(/\n/g, '\r')],
    ['padded cells', CLEAN_TEXT.replace(/,/g, ' , ')],
    ['empty rows', CLEAN_TEXT.replace(/\n/g, '\n,,,\n\n')],
    ['title rows', `sep=,\nPaints\n\n${CLEAN_TEXT}`],
    ['upper-case headings', CLEAN_TEXT.replace(/.*/, header => header.toUpperCase())],
    ['a longer count heading', CLEAN_TEXT.replace('Count', 'Number of pots owned')],
    ['each row saved as one quoted cell', CLEAN_TEXT.replace(/.+/g, '"$&"')],
    ['a repeated header', `${CLEAN_TEXT}Brand,Name,Count,Note\n`],
    ['a totals row', `${CLEAN_TEXT},Total,2,\n`],
    ['names under "Colour"', CLEAN_TEXT.replace('Name', 'Colour')],
  ])('with %s gives the clean rows', (_, text) => {
    expect(parsePaintText(text)).toEqual(CLEAN_ROWS);
  });

  test.each(['utf8', 'latin1'])(
    'in %s keeps an accent that follows a long ASCII part',
    encoding => {
      const text = `Name,Note\n${'Khorne Red,\n'.repeat(3000)}Black,añadir más\n`;

      expect(parsePaintList(encodeText(text, encoding)).at(-1).note).toBe('añadir más');
    },
  );

  test.each([
    ['', 1],
    ['2.0', 2],
    ['x3', 3],
    ['4 pots', 4],
    ['Sí', 1],
    ['no', 0],
    ['150', 150],
  ])('reads the count "%s" as %i', (count, quantity) => {
    expect(parsePaintText(`Name;Count\nBlack;${count}`)).toEqual([
      { ...EMPTY_ROW, name: 'Black', quantity },
    ]);
  });

  test.each(['half', '1.5', '1,000', '-2'])('flags the count "%s"', count => {
    expect(parsePaintText(`Name;Count\nBlack;${count}`)).toMatchObject([
      { quantity: 1, unreadableQuantity: count },
    ]);
  });

  test('keeps a counted row that has only a brand, so that the review shows it', () => {
    expect(parsePaintText('Brand,Name,Count\nCitadel,,\nCitadel,,2')).toEqual([
      { ...EMPTY_ROW, brand: 'Citadel', name: '', quantity: 2 },
    ]);
  });

  test('reads "Type" as the line unless it holds a paint type', () => {
    expect(parsePaintText('Name,Type\nKhorne Red,Base\nNuln Oil,Wash')).toMatchObject([
      { line: 'Base', paintType: null },
      { line: '', paintType: 'wash' },
    ]);
  });
});

describe('a list with no header', () => {
  test.each([
    ['- 2x Khorne Red', 2],
    ['3. Khorne Red x3', 3],
    ['Khorne Red - 2 pots', 2],
    ['• Khorne Red ×0', 0],
    ['[x] Khorne Red (4)', 4],
    ['Khorne Red\t5', 5],
    ['Khorne Red, 12', 12],
    ['Khorne Red', 1],
  ])('reads "%s" as %i pots', (line, quantity) => {
    expect(parsePaintText(line)).toMatchObject([{ name: 'Khorne Red', quantity }]);
  });

  test('reads the last cell of a comma-separated line as the count', () => {
    expect(parsePaintText('Citadel,21-04,Khorne Red,2')).toMatchObject([
      { name: 'Citadel 21-04 Khorne Red', quantity: 2 },
    ]);
  });

  test.each(['Tamiya X-2', 'Vallejo 70,95', 'Humbrol 33'])('takes no count from "%s"', name => {
    expect(parsePaintText(name)).toMatchObject([{ name, quantity: 1 }]);
  });
});

describe('a refused file', () => {
  test.each([
    ['a workbook', 'PK\x03\x04data', 'listIsWorkbook'],
    ['an old workbook', '\xD0\xCF\x11\xE0data', 'listIsWorkbook'],
    ['a PDF', '%PDF-1.7', 'listIsDocument'],
    ['a JPEG', '\xFF\xD8\xFF\xE0', 'listIsImage'],
    ['JSON', '{"paints": []}', 'listUnreadable'],
    ['binary data', 'a\x00\x01b', 'listUnreadable'],
    ['an empty file', '', 'listEmpty'],
    ['a header alone', 'Brand,Name\n', 'listEmpty'],
    ['too many rows', `Name,Count\n${'Red,1\n'.repeat(MAX_LIST_ROW_COUNT + 1)}`, 'listTooLong'],
    ['too many lines', 'Red\n'.repeat(MAX_LIST_ROW_COUNT + 1), 'listTooLong'],
  ])('that is %s names its cause', (_, content, code) => {
    expect(catchError(() => parsePaintList(encodeText(content, 'latin1')))).toMatchObject({ code });
  });

  test('above the size limit is too large', () => {
    const error = catchError(() => parsePaintList(new Uint8Array(MAX_LIST_BYTES + 1)));

    expect(error).toMatchObject({ code: 'listTooLarge' });
  });

  test.each([
    ['an unclosed quote', 'Name,Count\nRed,1\n"Blue,2\nGreen,3', 'listQuoteUnclosed'],
    ['an unquoted delimiter', 'SKU,Count\n70.951,1\n70,95,2', 'listRowTooWide'],
  ])('with %s names the row', (_, text, code) => {
    expect(catchError(() => parsePaintText(text))).toMatchObject({
      code,
      details: { rowNumber: 3 },
    });
  });
});

test('a mutated list gives rows or an AppError', () => {
  const fileName = fc.constantFrom('paintrack.csv', 'utf16-tabs.txt', 'pasted.txt');
  const mutations = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { minLength: 1, maxLength: 20 });

  fc.assert(
    fc.property(fileName, mutations, (name, edits) => {
      const bytes = readPaintList(name);
      edits.forEach(([index, byte]) => bytes.set([byte], index % bytes.length));
      const error = catchError(() => parsePaintList(bytes));

      expect(error === null || error instanceof AppError).toBe(true);
    }),
    PROPERTY_OPTIONS,
  );
});
