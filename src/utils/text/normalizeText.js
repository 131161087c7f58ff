const NON_ASCII_RUN = /[\u0080-\uffff]+/g;
const COMBINING_MARK = /[\u0300-\u036f]/g;

// Unicode decomposition leaves these letters unchanged.
const LETTER_REPLACEMENTS = { æ: 'ae', đ: 'd', ł: 'l', ø: 'o', œ: 'oe', ß: 'ss' };
const INDIVISIBLE_LETTER = /[æđłøœß]/g;

function removeAccents(text) {
  return text
    .normalize('NFD')
    .replace(COMBINING_MARK, '')
    .replace(INDIVISIBLE_LETTER, letter => LETTER_REPLACEMENTS[letter]);
}

/** Returns `text` trimmed, in lower case and without accents. */
export function normalizeText(text) {
  // `normalize` is a platform call on Hermes, so it receives only the non-ASCII characters.
  return text.toLowerCase().replace(NON_ASCII_RUN, removeAccents).trim();
}
