import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import { memoizeByReference } from '../../utils/memoizeByReference';
import { buildLabelIndex } from './buildLabelIndex';
import { parseLabelText } from './parseLabelText';

const MIN_SCORE = 2;
const SKU_SCORE = 3;
const MAX_CANDIDATE_COUNT = 10;
const SHORT_NUMBER_PATTERN = /^\d{1,4}$/;
const MIN_UNBRANDED_SKU_LENGTH = 3;

const getLabelIndex = memoizeByReference(buildLabelIndex);

function countHits(label, words) {
  return words.reduce((count, word) => count + (label.tokensByWord.has(word) ? 1 : 0), 0);
}

function scoreName(label, words) {
  const hitCount = countHits(label, words);
  return hitCount > 0 && hitCount === words.length ? Math.max(hitCount, MIN_SCORE) : hitCount;
}

/**
 * A short number may be a version, as in "Speedpaint 2.0", or a batch. It is the SKU of a brand
 * that the label names, or, from three digits on, of any brand if the label names none.
 */
function findPaintsBySku(index, label, code) {
  const paints = index.paintsBySku.get(code) ?? [];
  if (paints.length === 0 || !SHORT_NUMBER_PATTERN.test(code)) {
    return paints;
  }
  const namesBrand = index.brandNames.some(brandName =>
    index.getWords(brandName).every(word => label.tokensByWord.has(word)),
  );
  return code.length >= MIN_UNBRANDED_SKU_LENGTH && !namesBrand
    ? paints
    : paints.filter(paint => countHits(label, index.getWords(paint.brandName)) > 0);
}

/** Returns `[{paint, nameWords, score}]`. A paint occurs once for each of its names that scores. */
function findCandidates(catalog, index, label) {
  const skuPaints = new Set([
    ...label.codes.flatMap(code => findPaintsBySku(index, label, code)),
    ...label.barcodes.flatMap(barcode => catalog.findPaintByBarcode(barcode) ?? []),
  ]);
  const candidates = [...skuPaints].map(paint => {
    const nameWords = index.nameRecords.get(paint.name).words;
    return { paint, nameWords, score: scoreName(label, nameWords) + SKU_SCORE };
  });
  label.tokensByWord.forEach((token, word) => {
    index.nameRecordsByWord.get(word)?.forEach(({ words, paints }) => {
      const score = scoreName(label, words);
      // A name is listed under each of its words, and is collected under its first hit only.
      if (score >= MIN_SCORE && words.find(other => label.tokensByWord.has(other)) === word) {
        paints.forEach(paint => {
          candidates.push({
            paint,
            nameWords: words,
            score: score + (skuPaints.has(paint) ? SKU_SCORE : 0),
          });
        });
      }
    });
  });
  return candidates;
}

/** Returns the values that order candidates of equal score: most significant first, larger wins. */
function getTieBreakValues(index, label, { paint, nameWords }) {
  const lineWords = index.getWords(paint.line);
  const explainedTokens = new Set(
    [...nameWords, ...index.getWords(paint.brandName), ...lineWords]
      .map(word => label.tokensByWord.get(word))
      .filter(Boolean),
  );
  return [
    explainedTokens.size,
    countHits(label, nameWords) - nameWords.length,
    countHits(label, lineWords) - lineWords.length,
    paint.discontinued ? 0 : 1,
    paint.isMatchable ? 1 : 0,
  ];
}

function compareValueLists(firstValues, secondValues) {
  const position = firstValues.findIndex((value, index) => value !== secondValues[index]);
  return position === -1 ? 0 : secondValues[position] - firstValues[position];
}

function breakTies(index, label, candidates) {
  return candidates
    .map(candidate => ({ candidate, values: getTieBreakValues(index, label, candidate) }))
    .sort((first, second) => compareValueLists(first.values, second.values))
    .map(({ candidate }) => candidate);
}

/** Builds the index ahead of the first matchLabelText call, which would otherwise wait for it. */
export function prepareLabelIndex(catalog) {
  getLabelIndex(catalog.getAllPaints());
}

/**
 * Returns up to 10 `{paint, score}` for the text read from a label, best first. A paint scores 1
 * for each name word on the label, at least 2 for a complete name, and 3 more for its SKU or
 * barcode; scores below 2 are dropped. Brand and line words break ties.
 */
export function matchLabelText(catalog, text) {
  const index = getLabelIndex(catalog.getAllPaints());
  const label = parseLabelText(index, text);
  const scoreGroups = Object.values(groupBy(findCandidates(catalog, index, label), 'score'));
  let matches = [];
  // Ties are broken only in the score groups that reach the result.
  for (const group of sortBy(scoreGroups, ([{ score }]) => -score)) {
    if (matches.length >= MAX_CANDIDATE_COUNT) break;
    matches = uniqBy([...matches, ...breakTies(index, label, group)], 'paint');
  }
  return matches.slice(0, MAX_CANDIDATE_COUNT).map(({ paint, score }) => ({ paint, score }));
}
