import sortBy from 'lodash/sortBy';

/** Returns the paints of the candidates that score highest on each criterion in turn. */
export function selectBest(candidates, criteria) {
  const bestCandidates = criteria.reduce((remaining, getScore) => {
    const bestScore = Math.max(...remaining.map(getScore));
    return remaining.filter(candidate => getScore(candidate) === bestScore);
  }, candidates);
  return bestCandidates.map(({ paint }) => paint);
}

/** Returns the paints of `candidates` by descending score, current ones before discontinued. */
export function sortByScore(candidates, getScore) {
  return sortBy(candidates, [
    candidate => -getScore(candidate),
    ({ paint }) => paint.discontinued,
  ]).map(({ paint }) => paint);
}
