/** The stored form of a color: `#RRGGBB` in upper case. */
export const HEX_PATTERN = /^#[0-9A-F]{6}$/;

export function convertHexToRgb(hex) {
  const value = parseInt(hex.slice(1), 16);
  return { r: value >> 16, g: (value >> 8) & 255, b: value & 255 };
}

export function convertRgbToHex({ r, g, b }) {
  return `#${((r << 16) | (g << 8) | b).toString(16).padStart(6, '0').toUpperCase()}`;
}

/** Returns `#RRGGBB` for 3 or 6 hex digits with an optional `#`, and null for any other text. */
export function parseHex(text) {
  const digits = text.trim().replace(/^#/, '').toUpperCase();
  const hex = `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;
  return HEX_PATTERN.test(hex) ? hex : null;
}
