import { KHORNE_RED, LAHMIAN_MEDIUM, VALLEJO_BLACK } from '../../../test/fixtures/paints';
import { listPaintLines, selectPreviewPaints } from './listPaintLines';

test('current color lines come before sprays and discontinued lines', () => {
  const paints = [
    { ...KHORNE_RED, line: 'Aerosol', isMatchable: false },
    { ...KHORNE_RED, line: 'Foundation', discontinued: true },
    { ...KHORNE_RED, line: 'Layer' },
    { ...KHORNE_RED, line: 'Base' },
    VALLEJO_BLACK,
  ];

  const lines = listPaintLines({ getAllPaints: () => paints }, 'citadel');

  expect(lines.map(line => line.name)).toEqual(['Base', 'Layer', 'Aerosol', 'Foundation']);
});

test('a long line is previewed by 8 paints', () => {
  expect(selectPreviewPaints(Array(80).fill(KHORNE_RED))).toHaveLength(8);
});

test('a line of products with no color has no preview', () => {
  expect(selectPreviewPaints([LAHMIAN_MEDIUM])).toEqual([]);
});
