const TIE_BREAK_FIELDS = ['brandName', 'brandId', 'name', 'id'];

/** Orders `{paint, deltaE}` by ascending ΔE, then brand, then name. */
export function compareMatches(first, second) {
  if (first.deltaE !== second.deltaE) return first.deltaE - second.deltaE;
  const field = TIE_BREAK_FIELDS.find(name => first.paint[name] !== second.paint[name]);
  if (!field) return 0;
  return first.paint[field] < second.paint[field] ? -1 : 1;
}
