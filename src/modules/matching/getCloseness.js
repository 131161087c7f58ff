/** Classifies `deltaE` as it is displayed, to two decimals, so that "2.00" is always very close. */
export function getCloseness(deltaE) {
  const displayedDeltaE = Number(deltaE.toFixed(2));
  if (displayedDeltaE <= 2) return 'veryClose';
  return displayedDeltaE <= 5 ? 'close' : 'approximate';
}
