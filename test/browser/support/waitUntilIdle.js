const IDLE_DURATION_MS = 300;
const TIMEOUT_MS = 4000;

/** Resolves once the DOM has stopped changing, or after TIMEOUT_MS of continuous animation. */
export function waitUntilIdle(page) {
  return page.evaluate(
    async ({ idleDurationMs, timeoutMs }) => {
      const deadline = performance.now() + timeoutMs;
      let lastChangeTime = performance.now();
      const observer = new MutationObserver(() => (lastChangeTime = performance.now()));
      observer.observe(document.body, { attributes: true, childList: true, subtree: true });
      while (performance.now() < Math.min(lastChangeTime + idleDurationMs, deadline)) {
        await new Promise(requestAnimationFrame);
      }
      observer.disconnect();
    },
    { idleDurationMs: IDLE_DURATION_MS, timeoutMs: TIMEOUT_MS },
  );
}
