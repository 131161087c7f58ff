import uniq from 'lodash/uniq';
import { tokenizeText } from '../../utils/text/tokenizeText';
import { hasValidCheckDigit } from '../catalog/hasValidCheckDigit';
import { removeNumericNoise, removeUsageText } from '../catalog/labelNoise';
import { completeCutWords } from './completeCutWords';
import { findWordReadings } from './findWordReadings';

const SPACED_NUMBER_PATTERN = /\d[\d ]{10,}\d/g;

/** Returns every run of `runLength` adjacent tokens, each joined into one string. */
function joinAdjacentTokens(tokens, runLength) {
  return tokens
    .slice(runLength - 1)
    .map((_, start) => tokens.slice(start, start + runLength).join(''));
}

function findBarcodes(text) {
  const numbers = text.match(SPACED_NUMBER_PATTERN) ?? [];
  return numbers.map(number => number.replaceAll(' ', '')).filter(hasValidCheckDigit);
}

/**
 * Returns what the text of a label may hold.
 * - `tokensByWord` maps each possible word to the text it was read from. Two adjacent tokens are
 *   also one word, as in "LEAD BELCHER".
 * - `codes` holds the possible SKUs, including those printed in parts, such as "A.MIG-0046",
 *   or read with an O for a zero.
 * - `barcodes` holds the numbers printed under a barcode.
 */
export function parseLabelText(index, text) {
  const tokens = tokenizeText(removeUsageText(removeNumericNoise(text)));
  const words = [...tokens, ...joinAdjacentTokens(tokens, 2)];
  const wordLists = tokens.map(token => [token, ...findWordReadings(index, token)]);
  const readings = completeCutWords(index, wordLists).flatMap(([token, ...otherWords]) =>
    otherWords.map(word => [word, token]),
  );
  const codes = [...words, ...joinAdjacentTokens(tokens, 3)].filter(code => /\d/.test(code));

  return {
    tokensByWord: new Map([...readings, ...words.map(word => [word, word])]),
    codes: uniq([...codes, ...codes.map(code => code.replaceAll('o', '0'))]),
    barcodes: findBarcodes(text),
  };
}
