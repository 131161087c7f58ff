import { tokenizeText } from '../../utils/text/tokenizeText';

// Headings as `tokenizeText` spells them, most specific first.
const HEADINGS_BY_FIELD = {
  brand: 'brand, brand name, manufacturer, maker, make, company, marca, fabricante, marke, marque',
  line:
    'paint class, product line, paint line, paint range, line, range, series, class, ' +
    'gama, linea, serie, gamme',
  name:
    'paint name, color name, product name, name, paint, paints, product, item, description, ' +
    'nombre, nombre del color, pintura, pinturas, producto, descripcion, nom',
  sku:
    'sku, code, product code, paint code, item code, ref, reference, part number, item number, ' +
    'paint number, number, no, codigo, cod, referencia, numero',
  quantity:
    'count, quantity, qty, amount, owned, stock, pots, bottles, ' +
    'cantidad, cant, unidades, uds, botes, existencias, anzahl, menge, quantite',
  note: 'note, notes, comment, comments, remarks, nota, notas, comentarios, observaciones',
  hex: 'hex, hex code, hex color, color hex, color, colors, rgb',
  paintType: 'type, paint type, category, finish, tipo, categoria, acabado',
  paintId: 'paintloupe id',
};

const HEADING_ENTRIES = Object.entries(HEADINGS_BY_FIELD).map(([field, headings]) => [
  field,
  headings.split(', '),
]);

// Words that join quantity headings into a longer one: "Number of pots", "Qty on hand".
const QUANTITY_FILLER = /\b(number|no|numero|n|total|of|de|on hand|in|en)\b/g;
const QUANTITY_HEADINGS = HEADINGS_BY_FIELD.quantity.split(', ');

// "Qty (pots)" is read as "Qty".
const PARENTHESIZED_TEXT = /\(.*\)/;
const CAMEL_CASE_BOUNDARY = /([a-z])([A-Z][a-z])/g;
const MAX_HEADING_LENGTH = 40;

function normalizeHeading(cell) {
  const text = cell.trim().slice(0, MAX_HEADING_LENGTH);
  const words = text.replace(PARENTHESIZED_TEXT, '').replace(CAMEL_CASE_BOUNDARY, '$1 $2');
  const heading = tokenizeText(words).join(' ');
  const mainWords = tokenizeText(heading.replace(QUANTITY_FILLER, ''));
  const isQuantity =
    mainWords.length > 0 && mainWords.every(word => QUANTITY_HEADINGS.includes(word));
  return isQuantity ? mainWords[0] : heading;
}

/** Returns `{field: columnIndex}` if `cells` is a header row, and null otherwise. */
export function findColumns(cells) {
  const headings = cells.map(normalizeHeading);
  const columns = {};
  for (const [field, knownHeadings] of HEADING_ENTRIES) {
    // Note headings are synonyms, so the leftmost wins.
    const heading =
      field === 'note'
        ? headings.find(cell => knownHeadings.includes(cell))
        : knownHeadings.find(knownHeading => headings.includes(knownHeading));
    if (heading) columns[field] = headings.indexOf(heading);
  }

  // In a sheet with no name column, "Colour" holds the paint's name.
  if (columns.name === undefined && /^colors?$/.test(headings[columns.hex])) {
    columns.name = columns.hex;
    delete columns.hex;
  }
  return columns.name === undefined && columns.sku === undefined ? null : columns;
}
