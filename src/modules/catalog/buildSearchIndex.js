import { normalizeText } from '../../utils/text/normalizeText';
import { WORD_SEPARATORS } from './compileSearchQuery';

function isSameLine(first, second) {
  return (
    first.line === second.line &&
    first.brandId === second.brandId &&
    first.isCustom === second.isCustom
  );
}

function splitIntoLines(paints) {
  const startIndexes = [];
  paints.forEach((paint, index) => {
    if (index === 0 || !isSameLine(paint, paints[index - 1])) {
      startIndexes.push(index);
    }
  });
  return startIndexes.map((start, index) => paints.slice(start, startIndexes[index + 1]));
}

function formatRow({ name, sku, aliases }) {
  return `|${name}|${sku}|${aliases.join('|')}|`;
}

function removeSeparators(text) {
  // On Hermes these passes together are faster than one regular expression.
  return WORD_SEPARATORS.reduce((result, separator) => result.replaceAll(separator, ''), text);
}

function createSection(paints, brandAliases = '') {
  const { brandId, brandName, line, isCustom = false } = paints[0];
  const heading = normalizeText(`${brandName}|${line}`);
  const text = normalizeText(paints.map(formatRow).join('\n'));
  const compactText = removeSeparators(`${heading}|${brandAliases}${text}`);
  return { brandId, isCustom, paints, heading, brandAliases, text, compactText };
}

/**
 * Returns one section per run of paints of the same line. `text` has a row per paint, with the
 * name, SKU and aliases between `|` characters; `compactText` lets a substring test rule the section out.
 * Nothing is tokenized: normalizing a section as one string keeps the build cheap, and the query's
 * patterns allow for punctuation.
 */
export function buildSearchIndex(paints, brands) {
  const aliasesByBrandId = new Map(
    brands.map(brand => [brand.id, normalizeText(brand.aliases.join('|'))]),
  );
  return splitIntoLines(paints).map(linePaints =>
    createSection(linePaints, aliasesByBrandId.get(linePaints[0].brandId)),
  );
}
