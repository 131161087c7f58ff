import memoize from 'lodash/memoize';
import { memoizeByReference } from '../../utils/memoizeByReference';
import { isWithinEditDistance } from '../../utils/text/isWithinEditDistance';
import { tokenizeText } from '../../utils/text/tokenizeText';
import { AGREEMENT } from './agreement';
import { getSignificantWords, getSingular } from './significantWords';

// Spaced, because a name such as "Blue/Green" is one name.
const DOUBLE_NAME_SEPARATOR = ' / ';
const MIN_MISSPELLED_WORD_LENGTH = 5;
const MIN_ABBREVIATION_LENGTH = 3;
const MAX_NAME_LENGTH = 300;
const QUALIFIER = /\([^)]*\)|\b\d+ ?ml\b/gi;

const getLineWords = memoize(getSignificantWords);

/**
 * Returns `{words, baseWords, key, aliasKeys, wordLists}`. `baseWords` omits a size or a note in
 * parentheses. A key is the words without spaces, so that "Bonewhite" equals "Bone White".
 * `wordLists` has the words of the name and of each alias.
 */
export function parseName(name, aliases = []) {
  const text = name.slice(0, MAX_NAME_LENGTH);
  const sides = text.includes(DOUBLE_NAME_SEPARATOR) ? text.split(DOUBLE_NAME_SEPARATOR) : [];
  const words = tokenizeText(text);
  const baseText = text.replace(QUALIFIER, '');
  const baseWords = baseText === text ? words : tokenizeText(baseText);
  const aliasWordLists = [...sides, ...aliases].map(tokenizeText).filter(list => list.length > 0);
  return {
    words,
    key: words.join(''),
    baseWords,
    aliasKeys: aliasWordLists.map(list => list.join('')),
    wordLists: [words, ...aliasWordLists],
  };
}

/** Returns the keys of a name without its qualifiers, and without the words of its line too. */
function getShortKeys({ words, baseWords }, line) {
  const lineWords = getLineWords(line);
  const ownWords = baseWords.filter(word => !lineWords.includes(getSingular(word)));
  return [baseWords, ownWords]
    .filter(list => list.length > 0 && list.length < words.length)
    .map(list => list.join(''));
}

/** Like `parseName`. "Rust (Metallic)", "Rust 60 ml" and the wash "Rust Wash" are also "Rust". */
export const getPaintName = memoizeByReference(paint => {
  const name = parseName(paint.name, paint.aliases);
  name.aliasKeys.push(...getShortKeys(name, paint.line));
  return name;
});

function areWordsSimilar(firstWord, secondWord) {
  const length = Math.min(firstWord.length, secondWord.length);
  const isAbbreviation = firstWord.startsWith(secondWord) || secondWord.startsWith(firstWord);
  return (
    firstWord === secondWord ||
    (length >= MIN_ABBREVIATION_LENGTH && isAbbreviation) ||
    (length >= MIN_MISSPELLED_WORD_LENGTH && isWithinEditDistance(firstWord, secondWord, 1))
  );
}

function containsWords(words, expectedWords) {
  return (
    expectedWords.length > 0 &&
    expectedWords.every(expected => words.some(word => areWordsSimilar(word, expected)))
  );
}

/** Returns the AGREEMENT of a `parseName` result with `paint`. */
export function compareNames(rowName, paint) {
  const paintName = getPaintName(paint);
  if (rowName.key === '') return AGREEMENT.unknown;
  if (rowName.key === paintName.key) return AGREEMENT.exact;

  const paintKeys = [paintName.key, ...paintName.aliasKeys];
  if ([rowName.key, ...rowName.aliasKeys].some(key => paintKeys.includes(key))) {
    return AGREEMENT.alias;
  }
  const isPartial = rowName.wordLists.some(rowWords =>
    paintName.wordLists.some(
      paintWords => containsWords(paintWords, rowWords) || containsWords(rowWords, paintWords),
    ),
  );
  return isPartial ? AGREEMENT.partial : AGREEMENT.different;
}
