/** Yields the JavaScript thread, so that pending input and rendering run before more work. */
export function waitForNextTask() {
  return new Promise(resolve => setTimeout(resolve, 0));
}
