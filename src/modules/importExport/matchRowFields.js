import { getPaintType } from '../catalog/paintType';
import { AGREEMENT } from './agreement';
import { compareNames, getPaintName, parseName } from './compareNames';
import { compareSkus, getSkuNumber, parseRowSku } from './compareSkus';
import { selectBest, sortByScore } from './rankCandidates';

const { different, unknown, partial, alias } = AGREEMENT;

function collectEvidence(lookup, row, rowName) {
  const rowSku = parseRowSku(row.sku);
  const compareLines = lookup.getLineComparator(row.line);
  const paints = new Set([
    ...rowSku.keys.flatMap(lookup.findBySku),
    ...rowSku.keys.map(getSkuNumber).flatMap(lookup.findBySkuNumber),
    ...[rowName.key, rowName.baseWords.join(''), ...rowName.aliasKeys].flatMap(lookup.findByName),
  ]);
  const hasNamedPaint = lookup.findByName(rowName.key).length > 0;
  if (!hasNamedPaint) lookup.findByAllWords(rowName.words).forEach(paint => paints.add(paint));

  return [...paints]
    .map(paint => ({
      paint,
      sku: compareSkus(rowSku, paint),
      name: compareNames(rowName, paint),
      line: compareLines(paint),
    }))
    .filter(({ sku, name }) => sku >= partial || name >= partial);
}

/** True if no other paint of the brand uses a word of the name, as with a translated name. */
function isForeignName(lookup, rowName, paint) {
  const paintWords = getPaintName(paint).words;
  return rowName.words.every(
    word => paintWords.includes(word) || lookup.findByWord(word).length === 0,
  );
}

function isSupported({ paint, sku, name, line }, { lookup, rowName }) {
  if (sku >= alias) {
    if (name === unknown) return line !== different;
    return name >= partial || (line >= partial && isForeignName(lookup, rowName, paint));
  }
  if (sku === partial) return name >= alias || (name === partial && line !== different);
  return sku === unknown && name >= alias && line !== different;
}

/** True if the row's SKU, or its name and line, fit `rival` better than they fit `candidate`. */
function isContradicted(candidate, rival) {
  if (rival.sku >= alias && candidate.sku < alias) return true;
  if (rival.name < alias || rival.line === different) return false;
  if (candidate.name < alias) return rival.line >= candidate.line;
  // A rival with no SKU, such as an earlier edition, does not outweigh a SKU and a name.
  return candidate.line === different && rival.line >= partial && rival.sku !== unknown;
}

/**
 * Compares a row's SKU, name and line with the paints of `lookup`. Returns `{matches, candidates}`:
 * the paints with which all evidence agrees, and every plausible paint, best first.
 */
export function matchRowFields(lookup, row) {
  const rowName = parseName(row.name);
  const evidence = collectEvidence(lookup, row, rowName);
  const supported = evidence.filter(
    candidate =>
      isSupported(candidate, { lookup, rowName }) &&
      !evidence.some(rival => isContradicted(candidate, rival)),
  );
  const matches = selectBest(supported, [
    ({ sku }) => sku,
    ({ line }) => line,
    // A bare name does not choose between a paint that has it and one that is also known by it.
    ({ sku, name, line }) => (sku === unknown && line === unknown ? alias : name),
    ({ paint }) => Number(getPaintType(paint) === row.paintType),
  ]);
  const candidates = sortByScore(
    evidence.filter(({ sku, name }) => sku >= alias || name !== different),
    ({ sku, name, line }) => 2 * (sku + name) + line,
  );
  return { matches, candidates };
}
