import { computeContrastRatio } from '../../utils/color/contrast';
import { DARK_COLORS, LIGHT_COLORS } from './colors';

const TEXT_TOKENS = ['text', 'textMuted', 'success', 'warning', 'danger'];
const SURFACE_TOKENS = ['background', 'surface', 'surfaceMuted'];
const TOKEN_PAIRS = [
  ...TEXT_TOKENS.flatMap(text => SURFACE_TOKENS.map(surface => [text, surface])),
  ['text', 'surfaceSelected'],
  ['onPrimary', 'primary'],
];

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('%s theme', (_, colors) => {
  test.each(TOKEN_PAIRS)('%s on %s has a contrast of at least 4.5', (text, surface) => {
    expect(computeContrastRatio(colors[text], colors[surface])).toBeGreaterThanOrEqual(4.5);
  });
});
