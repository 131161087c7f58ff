// Volumes, batch numbers and the ASTM D-4236 safety statement hold numbers that are also SKUs.
const NUMERIC_NOISE_PATTERN =
  /\b\d+([.,]\d+)? ?(ml|(us )?fl\.? ?oz|oz)\b|\bastm\W*d\W*4236\b|\b(lote?|batch)\W*\d+/gi;

// Usage text whose words are, or are one character away from, the name of a paint.
const USAGE_TEXT_PATTERN = /\b(water\W*based|out\W+of\W+(the\W+)?reach|one\W+coat\W+painting)\b/gi;

const STOP_WORDS = new Set(['acrylic', 'color', 'paint']);

export function removeNumericNoise(text) {
  return text.replace(NUMERIC_NOISE_PATTERN, ' ');
}

export function removeUsageText(text) {
  return text.replace(USAGE_TEXT_PATTERN, ' ');
}

/** Returns whether `word` is on most labels, and so says nothing as part of a paint's name. */
export function isStopWord(word) {
  return STOP_WORDS.has(word);
}
