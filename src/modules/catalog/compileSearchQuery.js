import uniq from 'lodash/uniq';
import { SPELLING_VARIANTS } from '../../utils/text/spellingVariants';
import { SEARCH_SYNONYMS } from './searchSynonyms';

const MAX_WORD_COUNT = 12;
const MAX_WORD_LENGTH = 40;
const MIN_VARIANT_PREFIX_LENGTH = 4;

/** May occur between any two characters of a query word, so that "2103" finds "21-03". */
export const WORD_SEPARATORS = [..." .,/&'`´‘’-"];

const OPTIONAL_SEPARATORS = `[${WORD_SEPARATORS.join('')}]*`;
const PUNCTUATION = '[^a-z0-9|\\n]*';

/** Returns the regional spellings that `word` begins: "colou" also stands for "color". */
function findRegionalSpellings(word) {
  const variants = SPELLING_VARIANTS.find(
    group =>
      word.length >= MIN_VARIANT_PREFIX_LENGTH && group.some(variant => variant.startsWith(word)),
  );
  return variants ?? [];
}

function createTerm(word, corrections) {
  const synonyms = SEARCH_SYNONYMS.get(word) ?? [];
  const spellings = uniq([word, ...findRegionalSpellings(word), ...synonyms, ...corrections]);
  const alternatives = spellings.map(spelling => [...spelling].join(OPTIONAL_SEPARATORS));
  const source = `${/^\d/.test(word) ? '0*' : ''}(?:${alternatives.join('|')})`;
  return { word, spellings, source };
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

function createExactPattern(terms) {
  // The lookahead keeps the word "1" from counting twice in the code "11".
  const wholeWords = uniq(
    terms.map(({ word, source }) => source + (/\d$/.test(word) ? '(?!\\d)' : '')),
  );
  const field = `(?:${PUNCTUATION}(?:${wholeWords.join('|')})){1,${terms.length}}${PUNCTUATION}`;
  return new RegExp(`\\|${field}\\|`);
}

/**
 * Returns the patterns that test normalized index text against `words`, or null if there is none.
 * `findCorrections(word)` gives further spellings to accept.
 * - `wordSpellings`: per word, the strings of which a hit contains one, separators aside.
 * - `wordPatterns`: one per word; matches where a word or a code begins with it.
 * - `startPattern`: matches a name that begins with one of the words.
 * - `exactPattern`: matches a name, SKU or alias that consists of nothing but query words.
 */
export function compileSearchQuery(words, findCorrections = () => []) {
  const terms = words
    .slice(0, MAX_WORD_COUNT)
    .map(word => createTerm(word.slice(0, MAX_WORD_LENGTH), findCorrections(word)));
  if (terms.length === 0) {
    return null;
  }
  return {
    wordSpellings: terms.map(term => term.spellings),
    wordPatterns: terms.map(
      ({ word, source }, index) =>
        new RegExp(createBoundarySource(word, terms[index - 1]?.word) + source),
    ),
    startPattern: new RegExp(`^(?:${terms.map(term => term.source).join('|')})`),
    exactPattern: createExactPattern(terms),
  };
}
