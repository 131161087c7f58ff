/** By brand id, the brush lines that hobby shops sell as single pots. */
export const CORE_LINES = {
  citadel: ['Base', 'Layer', 'Tone Pro', 'Shade', 'Contrast'],
  vallejo: [
    'Model Color',
    'Game Color',
    'Game Color Wash',
    'Xpress Color',
    'True Metallic Metal Base',
    'True Metallic Metal Light',
  ],
  'army-painter': ['Warpaints Fanatic', 'Warpaints Fanatic Wash', 'Speedpaint 2.0'],
  'ak-interactive': [
    'Standard (3rd Gen)',
    'Intense (3rd Gen)',
    'Pastel (3rd Gen)',
    'Metallic (3rd Gen)',
    'Figures (3rd Gen)',
    'Deep Shades',
    'Quick Gen',
  ],
};

const SPECIALTY_LINE_PATTERN = /\b(air|airbrush|artist|artistic|studio|fluid)\b/i;

/**
 * True for a catalog paint outside its brand's CORE_LINES, such as an airbrush, fine art or
 * boxed-set paint. For a brand with no entry, the name of the line decides.
 */
export function isSpecialtyPaint({ brandId, line, isCustom }) {
  if (isCustom) return false;
  const coreLines = CORE_LINES[brandId];
  return coreLines ? !coreLines.includes(line) : SPECIALTY_LINE_PATTERN.test(line);
}
