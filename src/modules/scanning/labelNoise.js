// Volumes and the ASTM D-4236 safety statement hold numbers that are also SKUs.
const NUMERIC_NOISE_PATTERN = /\b\d+([.,]\d+)? ?(ml|(us )?fl\.? ?oz|oz)\b|\bastm\W*d\W*4236\b/gi;

const STOP_WORDS = new Set(['acrylic', 'color', 'paint']);

export function removeNumericNoise(text) {
  return text.replace(NUMERIC_NOISE_PATTERN, ' ');
}

/** Returns whether `word` is on most labels, and so says nothing as part of a paint's name. */
export function isStopWord(word) {
  return STOP_WORDS.has(word);
}
