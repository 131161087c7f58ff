import { SPELLING_VARIANTS } from '../../utils/text/spellingVariants';
import { tokenizeText } from '../../utils/text/tokenizeText';

const MAX_WORD_COUNT = 12;
const MAX_WORD_LENGTH = 40;
const MIN_VARIANT_PREFIX_LENGTH = 4;

/** May occur between any two characters of a query word, so that "2103" finds "21-03". */
export const WORD_SEPARATORS = [..." .,/&'`´‘’-"];

const OPTIONAL_SEPARATORS = `[${WORD_SEPARATORS.join('')}]*`;
const PUNCTUATION = '[^a-z0-9|\\n]*';

/** Returns `word` and the regional spellings that it begins: "colou" also stands for "color". */
function getSpellings(word) {
  const variants = SPELLING_VARIANTS.find(
    group =>
      word.length >= MIN_VARIANT_PREFIX_LENGTH && group.some(variant => variant.startsWith(word)),
  );
  return [...new Set([word, ...(variants ?? [])])];
}

function createWordSource(word) {
  const spellings = getSpellings(word).map(spelling => [...spelling].join(OPTIONAL_SEPARATORS));
  return `${/^\d/.test(word) ? '0*' : ''}(?:${spellings.join('|')})`;
}

/** Returns the pattern source of what must precede `word`. */
function createBoundarySource(word, previousWord) {
  if (/^\d/.test(word)) {
    return '(?:^|\\D)';
  }
  if (!/^[a-z]/.test(word)) {
    // `\b` is defined for Latin letters only.
    return '';
  }
  // A word may continue the previous one, so that "gun metal" finds "Gunmetal".
  return previousWord ? `(?:\\b|${previousWord})` : '\\b';
}

function createExactPattern(words) {
  // The lookahead keeps the word "1" from counting twice in the code "11".
  const wholeWords = [...new Set(words)].map(
    word => createWordSource(word) + (/\d$/.test(word) ? '(?!\\d)' : ''),
  );
  const field = `(?:${PUNCTUATION}(?:${wholeWords.join('|')})){1,${words.length}}${PUNCTUATION}`;
  return new RegExp(`\\|${field}\\|`);
}

/**
 * Returns the patterns that test normalized index text against `text`, or null if it has no word.
 * - `wordSpellings`: per word, the strings of which a hit contains one, separators aside.
 * - `wordPatterns`: one per word; matches where a word or a code begins with it.
 * - `startPattern`: matches a name that begins with one of the words.
 * - `exactPattern`: matches a name, SKU or alias that consists of nothing but query words.
 */
export function compileSearchQuery(text) {
  const words = tokenizeText(text)
    .slice(0, MAX_WORD_COUNT)
    .map(word => word.slice(0, MAX_WORD_LENGTH));
  if (words.length === 0) {
    return null;
  }
  return {
    wordSpellings: words.map(getSpellings),
    wordPatterns: words.map(
      (word, index) =>
        new RegExp(createBoundarySource(word, words[index - 1]) + createWordSource(word)),
    ),
    startPattern: new RegExp(`^(?:${words.map(createWordSource).join('|')})`),
    exactPattern: createExactPattern(words),
  };
}
