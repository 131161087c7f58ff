import union from 'lodash/union';
import { tokenizeText } from '../../utils/text/tokenizeText';
import { AGREEMENT } from './agreement';
import { getPaintName } from './compareNames';
import { createSkuKey } from './compareSkus';
import { selectBest, sortByScore } from './rankCandidates';
import { includesAll, selectSignificantWords } from './significantWords';

const MAX_WORD_COUNT = 20;
const MIN_UNBRANDED_SKU_LENGTH = 4;
// The words of "12ml", "2 oz" or "17|18 ml".
const POT_SIZE = /\b(\d\d )?\d+ ?(ml|oz)\b/g;

/** Returns every run of consecutive words as `{start, end, key}`, shortest first. */
function listSpans(words) {
  const spans = [];
  for (let length = 1; length <= words.length; length += 1) {
    for (let start = 0; start + length <= words.length; start += 1) {
      const end = start + length;
      spans.push({ start, end, key: words.slice(start, end).join('') });
    }
  }
  return spans;
}

/** Returns a map from each paint to the longest spans that are its name and its SKU. */
function findMentions(lookup, words) {
  const mentions = new Map();
  function addMentions(paints, spanByField) {
    paints.forEach(paint => mentions.set(paint, { ...mentions.get(paint), ...spanByField }));
  }
  for (const span of listSpans(words)) {
    addMentions(lookup.findByName(span.key), { nameSpan: span });
    if (/\d/.test(span.key))
      addMentions(lookup.findBySku(createSkuKey(span.key)), { skuSpan: span });
  }
  return mentions;
}

function isInSpan(span, index) {
  return span !== undefined && index >= span.start && index < span.end;
}

function omitPotSize(words) {
  return words.join(' ').replace(POT_SIZE, '').match(/\S+/g) ?? [];
}

function assessMention({ index, lookup, row, words }, paint, { nameSpan, skuSpan }) {
  const restWords = words.filter(
    (_, wordIndex) => !isInSpan(nameSpan, wordIndex) && !isInSpan(skuSpan, wordIndex),
  );
  const otherWords = selectSignificantWords(restWords);
  const brandWords = index.getBrandWords(paint.brandId);
  const lineWords = lookup.getWordsByLine().get(paint.line);
  const ownLineWords = lineWords.filter(word => !brandWords.includes(word));
  const unexplainedWordCount = selectSignificantWords(omitPotSize(restWords)).filter(
    word => !brandWords.includes(word) && !lineWords.includes(word),
  ).length;
  const hasBrand = row.brand !== '' || otherWords.some(word => brandWords.includes(word));
  const isIdentified =
    Boolean(nameSpan) || hasBrand || skuSpan.key.length >= MIN_UNBRANDED_SKU_LENGTH;
  return {
    paint,
    isIdentified,
    unexplainedWordCount,
    nameWordCount: nameSpan ? nameSpan.end - nameSpan.start : 0,
    hasCurrentName: nameSpan?.key === getPaintName(paint).key,
    hasWholeLine: ownLineWords.length > 0 && includesAll(otherWords, ownLineWords),
  };
}

const scoreNameLength = ({ nameWordCount }) => nameWordCount;
const scoreWholeLine = ({ hasWholeLine }) => Number(hasWholeLine);
const scoreCurrentName = ({ hasWholeLine, hasCurrentName }) =>
  Number(hasWholeLine && hasCurrentName);

/**
 * Reads `row.name` as a description such as "Vallejo 70.950 Black". A paint matches if every word
 * is part of its name, SKU, brand or line. Returns `{matches, candidates}` like `matchRowFields`.
 */
export function matchRowDescription(index, lookup, row) {
  const words = tokenizeText(row.name);
  if (words.length > MAX_WORD_COUNT) return { matches: [], candidates: [] };

  const compareLines = lookup.getLineComparator(row.line);
  const mentions = [...findMentions(lookup, words)]
    .map(([paint, spans]) => assessMention({ index, lookup, row, words }, paint, spans))
    .filter(({ isIdentified }) => isIdentified);
  const completeMentions = mentions.filter(
    ({ paint, unexplainedWordCount }) =>
      unexplainedWordCount === 0 && compareLines(paint) !== AGREEMENT.different,
  );
  // In "Acrylics Gloss Purple", "Gloss" may end the line or start the name. Both readings count.
  const matches = union(
    selectBest(completeMentions, [scoreNameLength, scoreWholeLine, scoreCurrentName]),
    selectBest(completeMentions, [scoreWholeLine, scoreNameLength, scoreCurrentName]),
  );
  // One common word, such as "Red" in "My Own Red", is too little to suggest a paint.
  const candidates = sortByScore(
    mentions.filter(({ unexplainedWordCount }) => 2 * unexplainedWordCount < words.length),
    ({ nameWordCount, unexplainedWordCount }) => nameWordCount - unexplainedWordCount,
  );
  return { matches, candidates };
}
