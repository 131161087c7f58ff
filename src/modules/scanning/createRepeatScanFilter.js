/** A code counts as a new scan only after the camera has not reported it for this long. */
export const OUT_OF_VIEW_TIMEOUT_MS = 1500;

/**
 * The camera reports a barcode many times a second while it is in view. The returned function
 * takes every report and returns true for the first one of each appearance.
 *
 * While `isPaused`, no code is accepted. A code that was accepted before stays suppressed, and a
 * new one is accepted by its first report after the pause.
 */
export function createRepeatScanFilter() {
  const lastReportTimes = new Map();

  return function acceptScan(code, { timestamp, isPaused }) {
    const elapsedTime = timestamp - (lastReportTimes.get(code) ?? -Infinity);
    const isRepeat = elapsedTime < OUT_OF_VIEW_TIMEOUT_MS;
    const isAccepted = !isRepeat && !isPaused;
    if (isRepeat || isAccepted) {
      lastReportTimes.set(code, timestamp);
    }
    return isAccepted;
  };
}
