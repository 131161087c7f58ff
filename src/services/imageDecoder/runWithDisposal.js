/**
 * Calls operation(track) and then disposes of every Skia object passed to track, because the
 * garbage collector releases their pixel memory too late. Skia returns null on failure, so track
 * throws for null.
 */
export function runWithDisposal(operation) {
  const resources = [];

  function track(resource) {
    if (!resource) throw new Error('A Skia factory returned null.');
    resources.unshift(resource);
    return resource;
  }

  try {
    return operation(track);
  } finally {
    resources.forEach(resource => resource.dispose());
  }
}
