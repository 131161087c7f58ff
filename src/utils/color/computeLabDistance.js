/** Returns the Euclidean distance of two `{L, a, b}` colors (CIE76): cheap, and only a guide. */
export function computeLabDistance(firstLab, secondLab) {
  const deltaL = firstLab.L - secondLab.L;
  const deltaA = firstLab.a - secondLab.a;
  const deltaB = firstLab.b - secondLab.b;
  return Math.sqrt(deltaL * deltaL + deltaA * deltaA + deltaB * deltaB);
}
