import memoize from 'lodash/memoize';
import { normalizeSku } from '../../utils/text/normalizeSku';
import { tokenizeText } from '../../utils/text/tokenizeText';
import { isStopWord, removeNumericNoise } from '../catalog/labelNoise';

const CODE_PATTERN = /^\S*\d\S*$/;

function appendValue(map, key, value) {
  const values = map.get(key);
  if (values) {
    values.push(value);
  } else {
    map.set(key, [value]);
  }
}

/** One edit in a word of five or more characters leaves at least one of these keys unchanged. */
export function getAffixKeys(word) {
  return [`${word.slice(0, 2)}*`, `*${word.slice(-2)}`];
}

/**
 * Indexes `paints` for matchLabelText. A name record is `{words, paints}`: one distinct name or
 * alias, and every paint that has it.
 */
export function buildLabelIndex(paints) {
  const nameRecords = new Map();
  const nameRecordsByWord = new Map();
  const paintsBySku = new Map();
  const wordsByAffix = new Map();
  const brandNames = new Set();

  function addName(name, paint) {
    if (!nameRecords.has(name)) {
      const words = tokenizeText(removeNumericNoise(name)).filter(
        (word, index, allWords) => allWords.indexOf(word) === index && !isStopWord(word),
      );
      const record = { words, paints: [] };
      nameRecords.set(name, record);
      words.forEach(word => appendValue(nameRecordsByWord, word, record));
    }
    nameRecords.get(name).paints.push(paint);
  }

  paints.forEach(paint => {
    addName(paint.name, paint);
    brandNames.add(paint.brandName);
    if (paint.sku) {
      appendValue(paintsBySku, normalizeSku(paint.sku), paint);
    }
    paint.aliases.forEach(alias => {
      if (CODE_PATTERN.test(alias)) {
        appendValue(paintsBySku, normalizeSku(alias), paint);
      } else {
        addName(alias, paint);
      }
    });
  });
  nameRecordsByWord.forEach((records, word) => {
    getAffixKeys(word).forEach(key => appendValue(wordsByAffix, key, word));
  });

  return {
    nameRecords,
    nameRecordsByWord,
    paintsBySku,
    wordsByAffix,
    brandNames: [...brandNames],
    // Brand and line names repeat across thousands of paints.
    getWords: memoize(tokenizeText),
  };
}
