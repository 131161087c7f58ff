import { normalizeText } from './normalizeText';
import { SPELLING_VARIANTS } from './spellingVariants';

const APOSTROPHE = /['`´‘’]/g;
const SEPARATOR_BETWEEN_DIGITS = /(\d)[.,-](?=\d)/g;
const WORD = /[a-z0-9\u00d8-\u1fff\u3040-\ud7ff]+/g;

const CANONICAL_SPELLINGS = new Map(
  SPELLING_VARIANTS.map(([canonical, variant]) => [variant, canonical]),
);

/**
 * Splits `text` into normalized words. Apostrophes are dropped, a numeric code stays one token and
 * regional spellings are unified: "Bugman's Gray 70.950" gives `['bugmans', 'grey', '70950']`.
 */
export function tokenizeText(text) {
  const words = normalizeText(text)
    .replace(APOSTROPHE, '')
    .replace(SEPARATOR_BETWEEN_DIGITS, '$1')
    .match(WORD);
  return (words ?? []).map(word => CANONICAL_SPELLINGS.get(word) ?? word);
}
