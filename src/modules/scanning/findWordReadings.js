import range from 'lodash/range';
import { isWithinEditDistance } from '../../utils/text/isWithinEditDistance';
import { tokenizeText } from '../../utils/text/tokenizeText';
import { getAffixKeys } from './buildLabelIndex';

const CORRECTABLE_TOKEN_PATTERN = /[a-z]{2}/;
const MIN_CORRECTABLE_WORD_LENGTH = 5;
const MIN_FRAGMENT_LENGTH = 6;
const MIN_PART_LENGTH = 3;
const LOOKALIKE_LETTERS = { 0: 'o', 1: 'i', 5: 's', 8: 'b' };

function replaceLookalikeDigits(token) {
  return token.replace(/[0158]/g, digit => LOOKALIKE_LETTERS[digit]);
}

function isMisreading(token, word) {
  return word.length >= MIN_CORRECTABLE_WORD_LENGTH && isWithinEditDistance(word, token, 1);
}

/** A label curves around its pot, which hides the start or the end of a long word. */
function isFragment(token, word) {
  return token.length >= MIN_FRAGMENT_LENGTH && (word.startsWith(token) || word.endsWith(token));
}

/** Returns the two name words that `token` holds with no space between them, or an empty array. */
function splitJoinedWords(index, token) {
  const splits = range(MIN_PART_LENGTH, token.length - MIN_PART_LENGTH + 1, 1).map(length =>
    tokenizeText(`${token.slice(0, length)} ${token.slice(length)}`),
  );
  return splits.find(words => words.every(word => index.nameRecordsByWord.has(word))) ?? [];
}

/** Returns the name words that text recognition may have read as `token`, if it is none itself. */
export function findWordReadings(index, token) {
  if (index.nameRecordsByWord.has(token) || !CORRECTABLE_TOKEN_PATTERN.test(token)) {
    return [];
  }
  const similarWords = getAffixKeys(token)
    .flatMap(key => index.wordsByAffix.get(key) ?? [])
    .filter(word => isMisreading(token, word) || isFragment(token, word));

  return [replaceLookalikeDigits(token), ...similarWords, ...splitJoinedWords(index, token)];
}
