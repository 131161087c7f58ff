import { KHORNE_RED, VALLEJO_BLACK } from '../../../test/fixtures/paints';
import { listPaintLines } from './listPaintLines';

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
