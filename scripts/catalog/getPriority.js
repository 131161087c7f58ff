/** Returns a sort key that orders `preferredValues` first and ties every other value after them. */
export function getPriority(preferredValues, value) {
  const index = preferredValues.indexOf(value);
  return index === -1 ? preferredValues.length : index;
}
