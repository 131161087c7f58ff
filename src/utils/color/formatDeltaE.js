export function formatDeltaE(deltaE) {
  return deltaE.toFixed(2);
}
