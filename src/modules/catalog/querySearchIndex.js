import { tokenizeText } from '../../utils/text/tokenizeText';
import { compileSearchQuery } from './compileSearchQuery';
import { findSimilarWords } from './findSimilarWords';
import { isStopWord, removeNumericNoise } from './labelNoise';

// A hit's rank is the sum of its penalties. Each penalty outweighs all the smaller ones together.
const PENALTIES = {
  inexact: 32,
  notFavourite: 16,
  discontinued: 8,
  needsBrandAlias: 4,
  wordOutsideName: 2,
  notAtNameStart: 1,
};

function containsEveryWord({ compactText }, query) {
  return query.wordSpellings.every(spellings => spellings.some(word => compactText.includes(word)));
}

function getNamePenalty(query, row, needsBrandAlias) {
  const name = row.slice(1, row.indexOf('|', 1));
  const startPenalty = query.startPattern.test(name) ? 0 : PENALTIES.notAtNameStart;
  if (query.wordPatterns.every(pattern => pattern.test(name))) {
    return startPenalty;
  }
  return (
    startPenalty + PENALTIES.wordOutsideName + (needsBrandAlias ? PENALTIES.needsBrandAlias : 0)
  );
}

/** Returns `[{paint, penalty}]` for the paints of `section` that match every word of `query`. */
function findSectionHits(section, query) {
  const unmatchedPatterns = query.wordPatterns.filter(pattern => !pattern.test(section.heading));
  const rowPatterns = unmatchedPatterns.filter(pattern => !pattern.test(section.brandAliases));
  const matchesText = text => rowPatterns.every(pattern => pattern.test(text));
  if (!matchesText(section.text)) {
    return [];
  }

  const needsBrandAlias = rowPatterns.length < unmatchedPatterns.length;
  const hits = [];
  section.text.split('\n').forEach((row, index) => {
    const paint = section.paints[index];
    if (matchesText(row)) {
      const penalty =
        (query.exactPattern.test(row) ? 0 : PENALTIES.inexact) +
        (paint.discontinued ? PENALTIES.discontinued : 0) +
        getNamePenalty(query, row, needsBrandAlias);
      hits.push({ paint, penalty });
    }
  });
  return hits;
}

function countHitsUpToRank(paintsByRank, rank) {
  return paintsByRank.slice(0, rank + 1).reduce((count, paints) => count + paints.length, 0);
}

function findRankedPaints(index, query, { limit = Infinity, favouriteBrandIds = [] }) {
  if (!query) {
    return [];
  }
  const paintsByRank = [];

  for (const section of index.filter(candidate => containsEveryWord(candidate, query))) {
    const isFavourite = section.isCustom || favouriteBrandIds.includes(section.brandId);
    const brandPenalty = isFavourite ? 0 : PENALTIES.notFavourite;
    // Once `limit` hits outrank this section's inexact ones, only an exact hit can change the result.
    const isOutranked = countHitsUpToRank(paintsByRank, PENALTIES.inexact + brandPenalty) >= limit;
    if (!isOutranked || query.exactPattern.test(section.text)) {
      for (const { paint, penalty } of findSectionHits(section, query)) {
        (paintsByRank[penalty + brandPenalty] ??= []).push(paint);
      }
    }
  }
  return paintsByRank.flat().slice(0, limit);
}

/** Drops the words that describe any pot, such as "paint" and "18 ml", and accepts misspellings. */
function compileTolerantQuery(index, text) {
  const words = tokenizeText(removeNumericNoise(text)).filter(word => !isStopWord(word));
  return compileSearchQuery(words, word => findSimilarWords(index, word));
}

/**
 * Returns the paints of `index` that match every word of `text`, best first; ties keep catalog
 * order. Misspellings are accepted only when no paint matches `text` as typed. `options` is
 * `{limit, favouriteBrandIds}`, and custom paints count as favourites.
 */
export function querySearchIndex(index, text, options = {}) {
  const paints = findRankedPaints(index, compileSearchQuery(tokenizeText(text)), options);
  return paints.length > 0
    ? paints
    : findRankedPaints(index, compileTolerantQuery(index, text), options);
}
