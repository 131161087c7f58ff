import uniq from 'lodash/uniq';
import { tokenizeText } from '../../utils/text/tokenizeText';

const GENERIC_WORDS = new Set(['the', 'paint', 'acrylic', 'range', 'serie', 'line', 'by']);
const PLURAL_ENDING = /(?:(sh)es|([^s])s)$/;

export function getSingular(word) {
  return word.endsWith('s') ? word.replace(PLURAL_ENDING, '$1$2') : word;
}

/** Returns the singular forms of `words`, without those that tell no line or brand apart. */
export function selectSignificantWords(words) {
  return uniq(words.map(getSingular)).filter(word => !GENERIC_WORDS.has(word));
}

export function getSignificantWords(text) {
  return selectSignificantWords(tokenizeText(text));
}

export function includesAll(words, expectedWords) {
  return expectedWords.every(word => words.includes(word));
}
