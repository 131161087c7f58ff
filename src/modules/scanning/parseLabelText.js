import { isWithinOneEdit } from '../../utils/text/isWithinOneEdit';
import { tokenizeText } from '../../utils/text/tokenizeText';
import { getAffixKeys } from './buildLabelIndex';
import { removeNumericNoise } from './labelNoise';

const MIN_CORRECTABLE_WORD_LENGTH = 5;

function findCorrections(index, token) {
  if (index.nameRecordsByWord.has(token) || !/[a-z]{2}/.test(token)) {
    return [];
  }
  return getAffixKeys(token)
    .flatMap(key => index.wordsByAffix.get(key) ?? [])
    .filter(word => word.length >= MIN_CORRECTABLE_WORD_LENGTH && isWithinOneEdit(word, token));
}

/**
 * Returns `{tokensByWord, codes}`. `tokensByWord` maps each word that the label may hold to the
 * token it was read from: the token itself, or a name word one misread character away. `codes`
 * holds the possible SKUs, including those printed with a space, such as "AK 11029".
 */
export function parseLabelText(index, text) {
  const tokens = tokenizeText(removeNumericNoise(text));
  const corrections = tokens.flatMap(token =>
    findCorrections(index, token).map(word => [word, token]),
  );
  const joinedPairs = tokens.slice(1).map((token, offset) => tokens[offset] + token);
  return {
    tokensByWord: new Map([...corrections, ...tokens.map(token => [token, token])]),
    codes: [...tokens, ...joinedPairs].filter(code => /\d/.test(code)),
  };
}
