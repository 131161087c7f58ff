const MIN_CUT_WORD_LENGTH = 2;

// A word of many names, such as "red", says too little about its neighbor.
const MAX_NAME_COUNT = 10;

/** Returns the words at `offset` from `word` in the names that contain it, if those are few. */
function findNeighborWords(index, word, offset) {
  const records = index.nameRecordsByWord.get(word) ?? [];
  return records.length > MAX_NAME_COUNT
    ? []
    : records.flatMap(({ words }) => words[words.indexOf(word) + offset] ?? []);
}

/**
 * Completes words that the edge of the pot cuts off, from the word beside them: the "RE" of
 * "KHORNE RE" is "red". `wordLists` holds the possible words of each token, the token first.
 * Returns the same lists with the completions appended.
 */
export function completeCutWords(index, wordLists) {
  return wordLists.map((words, position) => {
    const [token] = words;
    if (token.length < MIN_CUT_WORD_LENGTH) {
      return words;
    }
    const previousWords = wordLists[position - 1] ?? [];
    const nextWords = wordLists[position + 1] ?? [];
    return [
      ...words,
      ...previousWords
        .flatMap(word => findNeighborWords(index, word, 1))
        .filter(word => word.startsWith(token)),
      ...nextWords
        .flatMap(word => findNeighborWords(index, word, -1))
        .filter(word => word.endsWith(token)),
    ];
  });
}
