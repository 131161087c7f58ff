import { KHORNE_RED, MEPHISTON_RED } from '../../../test/fixtures/paints';
import { createColorFromHex } from '../../utils/color/createColor';
import { createPaintMatcher } from '../matching/createPaintMatcher';
import { createMatchDraft, createMixtureDraft, createToneDraft } from './entryDrafts';

const color = createColorFromHex('#A01B18');
const SAMPLE_SOURCE = { color, samplePoint: { x: 0.25, y: 0.5 } };
const SAMPLE_FIELDS = {
  sample: { hex: color.hex, lab: color.lab },
  samplePoint: { x: 0.25, y: 0.5 },
};

test('a match of a sample has the sample, its point and the ranked ΔE', () => {
  const [{ paint, deltaE }] = createPaintMatcher([KHORNE_RED]).rankPaints(color.lab);

  expect(createMatchDraft(SAMPLE_SOURCE, paint)).toEqual({ paint, deltaE, ...SAMPLE_FIELDS });
});

test('an equivalent of a paint has no sample and no ΔE', () => {
  const source = { color: MEPHISTON_RED, paint: MEPHISTON_RED };

  expect(createMatchDraft(source, KHORNE_RED)).toEqual({ paint: KHORNE_RED });
});

test('the base of a tone ramp has the sample', () => {
  const draft = createToneDraft(SAMPLE_SOURCE, { role: 'base', paint: KHORNE_RED }, 'base');

  expect(draft).toMatchObject({ label: 'base', ...SAMPLE_FIELDS });
});

test('any other step of a tone ramp has only its paint and label', () => {
  const draft = createToneDraft(SAMPLE_SOURCE, { role: 'shade', paint: KHORNE_RED }, 'shade');

  expect(draft).toEqual({ paint: KHORNE_RED, label: 'shade' });
});

test('a mixture has the sample and no ΔE', () => {
  const mixture = { components: [{ paint: KHORNE_RED, partCount: 1 }], rgb: KHORNE_RED.rgb };

  expect(createMixtureDraft(SAMPLE_SOURCE, mixture)).toEqual({ mixture, ...SAMPLE_FIELDS });
});
