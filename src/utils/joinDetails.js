/** Joins the non-empty parts of a secondary line: "Citadel · Base · 21-03". */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}
