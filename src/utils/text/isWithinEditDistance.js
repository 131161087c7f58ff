/**
 * Returns whether at most `maxDistance` substitutions, insertions or deletions turn one word into
 * the other. The cost grows as 3 to the power of `maxDistance`.
 */
export function isWithinEditDistance(firstWord, secondWord, maxDistance) {
  if (maxDistance === 0 || firstWord === secondWord) {
    return firstWord === secondWord;
  }
  if (Math.abs(firstWord.length - secondWord.length) > maxDistance) {
    return false;
  }
  let index = 0;
  while (firstWord[index] === secondWord[index]) {
    index += 1;
  }
  return (
    isWithinEditDistance(
      firstWord.slice(index + 1),
      secondWord.slice(index + 1),
      maxDistance - 1,
    ) ||
    isWithinEditDistance(firstWord.slice(index + 1), secondWord.slice(index), maxDistance - 1) ||
    isWithinEditDistance(firstWord.slice(index), secondWord.slice(index + 1), maxDistance - 1)
  );
}
