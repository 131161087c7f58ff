/** Joins the distinct, non-empty parts of a secondary line: "Citadel · Base · 21-03". */
export function joinDetails(...parts) {
  return [...new Set(parts.filter(Boolean))].join(' · ');
}
