import { MEPHISTON_RED } from '../../../test/fixtures/paints';
import { createEntries } from '../../../test/fixtures/projects';
import { createColorFromHex } from '../../utils/color/createColor';
import { separateReplacements } from './separateReplacements';

function createPaint(id, hex) {
  return { ...MEPHISTON_RED, id, ...createColorFromHex(hex) };
}

const BASE = createPaint('base', '#404040');
const HIGHLIGHT = createPaint('highlight', '#4A4A4A');
const NEAREST = createPaint('nearest', '#424242');
const DARKER = createPaint('darker', '#3E3E3E');
const LIGHTER = createPaint('lighter', '#5A5A5A');
const BASE_SWAP = { paint: BASE, replacement: NEAREST, deltaE: 1 };
const HIGHLIGHT_SWAP = { paint: HIGHLIGHT, replacement: NEAREST, deltaE: 3 };

function getReplacementIds({
  swaps = [HIGHLIGHT_SWAP, BASE_SWAP],
  keptPaints = [],
  highlightModelPart = 'Armour',
  alternatives = [NEAREST, DARKER, LIGHTER],
}) {
  const entries = createEntries([
    { paint: HIGHLIGHT, modelPart: highlightModelPart },
    ...[BASE, ...keptPaints].map(paint => ({ paint, modelPart: 'Armour' })),
  ]);
  const findAlternatives = () => alternatives.map(paint => ({ paint, deltaE: 5 }));
  return separateReplacements(swaps, { entries, keptPaints, findAlternatives }).map(
    swap => swap.replacement.id,
  );
}

test('a highlight stays lighter than the base of its model part', () => {
  expect(getReplacementIds({})).toEqual(['lighter', 'nearest']);
});

test('a replacement differs from a kept paint of its model part', () => {
  expect(getReplacementIds({ swaps: [HIGHLIGHT_SWAP], keptPaints: [NEAREST] })).toEqual([
    'lighter',
  ]);
});

test('paints of different model parts share their nearest replacement', () => {
  expect(getReplacementIds({ highlightModelPart: 'Cloth' })).toEqual(['nearest', 'nearest']);
});

test('the replacement stays shared if every alternative reverses the order of lightness', () => {
  expect(getReplacementIds({ alternatives: [NEAREST, DARKER] })).toEqual(['nearest', 'nearest']);
});
