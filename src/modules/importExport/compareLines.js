import { AGREEMENT } from './agreement';
import { getSignificantWords, includesAll } from './significantWords';

/**
 * Returns a function from a paint to the AGREEMENT of its line with `rowLine`.
 *
 * @param {Map<string, string[]>} wordsByLine The significant words of each line of the brand.
 */
export function createLineComparator(rowLine, wordsByLine) {
  const rowWords = getSignificantWords(rowLine);
  const rowKey = rowWords.join('');
  const isKnownLine = [...wordsByLine.values()].some(words => words.join('') === rowKey);

  return function compareLines(paint) {
    const words = wordsByLine.get(paint.line);
    if (rowLine !== '' && rowLine === paint.line) return AGREEMENT.exact;
    if (rowKey === '') return AGREEMENT.unknown;
    if (words.join('') === rowKey) return AGREEMENT.alias;
    // "Warpaints" is a line of its own, so it does not stand for "Warpaints Air".
    if (isKnownLine) return AGREEMENT.different;
    if (words.length === 0) return AGREEMENT.unknown;
    const isPartial = includesAll(words, rowWords) || includesAll(rowWords, words);
    return isPartial ? AGREEMENT.partial : AGREEMENT.different;
  };
}
