/** Returns the value at `fraction` (0-1) of the sorted `values`, by the nearest rank. */
export function computePercentile(values, fraction) {
  const sortedValues = [...values].sort((first, second) => first - second);
  return sortedValues[Math.round(fraction * (sortedValues.length - 1))];
}

export function computeMedian(values) {
  return computePercentile(values, 0.5);
}
