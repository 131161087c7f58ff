import memoize from 'lodash/memoize';
import minBy from 'lodash/minBy';
import once from 'lodash/once';
import { createLineComparator } from './compareLines';
import { getPaintName } from './compareNames';
import { getPaintSku, getSkuNumber } from './compareSkus';
import { getSignificantWords } from './significantWords';

/** Returns a function from a key to its paints. The index is built by the first call. */
function createLazyIndex(paints, getKeys) {
  const getIndex = once(() => {
    const index = new Map();
    for (const paint of paints) {
      for (const key of getKeys(paint)) {
        if (index.has(key)) index.get(key).push(paint);
        else if (key !== '') index.set(key, [paint]);
      }
    }
    return index;
  });
  return key => getIndex().get(key) ?? [];
}

function getNameKeys(paint) {
  const { key, aliasKeys } = getPaintName(paint);
  return [key, ...aliasKeys];
}

function getSkuKeys(paint) {
  const { key, aliasKeys } = getPaintSku(paint);
  return [key, ...aliasKeys];
}

/** Caches the name and SKU keys of `paint`, which is most of the work of indexing it. */
export function cachePaintKeys(paint) {
  getPaintName(paint);
  getPaintSku(paint);
}

/** Finds the members of `paints` that share a name, SKU or word with a row, without a scan. */
export function createPaintLookup(paints) {
  const findByWord = createLazyIndex(paints, paint => getPaintName(paint).words);
  const getWordsByLine = once(() => {
    const lines = [...new Set(paints.map(paint => paint.line))];
    return new Map(lines.map(line => [line, getSignificantWords(line)]));
  });

  function findByAllWords(words) {
    const paintsWithRarestWord = minBy(words.map(findByWord), 'length') ?? [];
    return paintsWithRarestWord.filter(paint =>
      words.every(word => getPaintName(paint).words.includes(word)),
    );
  }

  return {
    paints,
    findByName: createLazyIndex(paints, getNameKeys),
    findBySku: createLazyIndex(paints, getSkuKeys),
    findBySkuNumber: createLazyIndex(paints, paint => getSkuKeys(paint).map(getSkuNumber)),
    findByWord,
    findByAllWords,
    getWordsByLine,
    getLineComparator: memoize(rowLine => createLineComparator(rowLine, getWordsByLine())),
  };
}
