// Surfaces are neutral grey, because a tinted surround changes how a swatch looks.
export const LIGHT_COLORS = {
  background: '#F3F3F3',
  surface: '#FFFFFF',
  surfaceMuted: '#E7E7E7',
  surfaceSelected: '#FFFFFF',
  border: '#DEDEDE',
  text: '#161616',
  textMuted: '#626262',
  primary: '#161616',
  onPrimary: '#FFFFFF',
  success: '#16703F',
  warning: '#8A5400',
  danger: '#B3261E',
  pressed: 'rgba(0, 0, 0, 0.07)',
  hairline: 'rgba(0, 0, 0, 0.14)',
};

export const DARK_COLORS = {
  background: '#121212',
  surface: '#1E1E1E',
  surfaceMuted: '#2B2B2B',
  surfaceSelected: '#484848',
  border: '#343434',
  text: '#F4F4F4',
  textMuted: '#A6A6A6',
  primary: '#F4F4F4',
  onPrimary: '#121212',
  success: '#6FD19A',
  warning: '#F0B454',
  danger: '#FF8A80',
  pressed: 'rgba(255, 255, 255, 0.08)',
  hairline: 'rgba(255, 255, 255, 0.16)',
};

/** Colors of what is drawn over a photo or the camera, in both themes. */
export const MEDIA_COLORS = {
  background: '#121212',
  bar: 'rgba(18, 18, 18, 0.72)',
  control: 'rgba(44, 44, 44, 0.8)',
  foreground: '#FFFFFF',
  outline: 'rgba(0, 0, 0, 0.45)',
  scrim: 'rgba(0, 0, 0, 0.55)',
};
