import groupBy from 'lodash/groupBy';
import { memoizeByReference } from '../../utils/memoizeByReference';
import { isWithinEditDistance } from '../../utils/text/isWithinEditDistance';

// A shorter word or a code is one edit away from too many others.
const CORRECTABLE_WORD_PATTERN = /^[a-z]{4,}$/;
const INDEX_WORD_PATTERN = /[a-z]{4,}/g;
const MIN_LENGTH_FOR_TWO_EDITS = 7;

const getWordsByInitial = memoizeByReference(index => {
  const text = index.map(section => section.heading + section.text).join('');
  return groupBy([...new Set(text.match(INDEX_WORD_PATTERN))], word => word[0]);
});

function sortLetters(word) {
  return [...word].sort().join('');
}

function isSimilarWord(word, otherWord) {
  if (!isWithinEditDistance(word, otherWord, 2)) {
    return false;
  }
  // Two swapped letters, as in "balck", are one typing error but two edits.
  return (
    word.length >= MIN_LENGTH_FOR_TWO_EDITS ||
    isWithinEditDistance(word, otherWord, 1) ||
    sortLetters(word) === sortLetters(otherWord)
  );
}

/** Returns the words of a search index that `word` may be a misspelling of, after its initial. */
export function findSimilarWords(index, word) {
  if (!CORRECTABLE_WORD_PATTERN.test(word)) {
    return [];
  }
  const candidates = getWordsByInitial(index)[word[0]] ?? [];
  return candidates.filter(candidate => isSimilarWord(word, candidate));
}
