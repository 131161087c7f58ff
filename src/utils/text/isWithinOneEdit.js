/** Returns whether at most one substitution, insertion or deletion turns one word into the other. */
export function isWithinOneEdit(firstWord, secondWord) {
  if (Math.abs(firstWord.length - secondWord.length) > 1) {
    return false;
  }
  let index = 0;
  while (index < firstWord.length && firstWord[index] === secondWord[index]) {
    index += 1;
  }
  const firstOffset = firstWord.length >= secondWord.length ? 1 : 0;
  const secondOffset = secondWord.length >= firstWord.length ? 1 : 0;
  return firstWord.slice(index + firstOffset) === secondWord.slice(index + secondOffset);
}
