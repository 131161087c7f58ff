import fc from 'fast-check';
import { sampleCatalogData } from '../../../dev/sampleCatalog/sampleCatalogData';
import { createTestPaint, hexArbitrary } from '../../../test/fixtures/colors';
import { LEADBELCHER, MACRAGGE_BLUE, MEPHISTON_RED } from '../../../test/fixtures/paints';
import { PROPERTY_OPTIONS } from '../../../test/propertyOptions';
import { computeHueDistance } from '../../utils/color/chromaAndHue';
import { createColorFromHex } from '../../utils/color/createColor';
import { convertRgbToOklch } from '../../utils/color/oklch';
import { buildToneRamp } from './buildToneRamp';
import { createPaintMatcher } from './createPaintMatcher';

const matcher = createPaintMatcher(sampleCatalogData.paints);

function getStepPaints({ steps }) {
  return steps.map(step => step.paint).filter(Boolean);
}

function getUniqueValues(paints, field) {
  return [...new Set(paints.map(paint => paint[field]))];
}

test.each([
  ['#3366AA', ['deepShade', 'shade', 'base', 'highlight', 'edgeHighlight']],
  ['#000000', ['base', 'highlight', 'edgeHighlight']],
  ['#FFFFFF', ['deepShade', 'shade', 'base']],
])('the ramp of %s has the steps %j', (hex, roles) => {
  const { steps } = buildToneRamp(matcher, createColorFromHex(hex));

  expect(steps.map(step => step.role)).toEqual(roles);
});

test('lightness strictly rises, so no paint repeats', () => {
  fc.assert(
    fc.property(hexArbitrary, hex => {
      const paints = getStepPaints(buildToneRamp(matcher, createColorFromHex(hex)));

      paints.slice(1).forEach((paint, index) => {
        expect(paint.lab.L).toBeGreaterThan(paints[index].lab.L);
      });
    }),
    PROPERTY_OPTIONS,
  );
});

test('the targets of a blue keep its OKLCH hue', () => {
  const { hue } = convertRgbToOklch(MACRAGGE_BLUE.rgb);

  const hueDistances = buildToneRamp(matcher, MACRAGGE_BLUE).steps.map(step =>
    computeHueDistance(convertRgbToOklch(step.targetRgb).hue, hue),
  );

  expect(Math.max(...hueDistances)).toBeLessThan(3);
});

test('a paint is its own base, even if another has the same color', () => {
  const paints = ['alpha', 'beta'].map(brandId => createTestPaint('#3366AA', { brandId }));

  expect(getStepPaints(buildToneRamp(createPaintMatcher(paints), paints[1]))).toEqual([paints[1]]);
});

test('the brand filter applies to the base, the other steps and the wash', () => {
  const ramp = buildToneRamp(matcher, MEPHISTON_RED, { brandIds: ['vallejo'] });

  expect(getUniqueValues([...getStepPaints(ramp), ramp.wash], 'brandId')).toEqual(['vallejo']);
});

test('a step is empty if only a paint of another hue has its lightness', () => {
  const paints = [createTestPaint('#3366AA'), createTestPaint('#8A74C4')];

  const { steps } = buildToneRamp(createPaintMatcher(paints), paints[0]);

  expect(steps.map(step => step.paint)).toEqual([null, null, paints[0], null, null]);
});

test('a current paint is preferred to an equally near discontinued one', () => {
  const paints = [
    createTestPaint('#3366AA', { name: 'A', discontinued: true }),
    createTestPaint('#3366AA', { name: 'B' }),
  ];

  const ramp = buildToneRamp(createPaintMatcher(paints), createColorFromHex('#3366AA'));

  expect(getStepPaints(ramp)).toEqual([paints[1]]);
});

test('a paint of a core line is preferred to a slightly nearer airbrush paint', () => {
  const paints = [
    createTestPaint('#3366AA', { brandId: 'vallejo', line: 'Model Air' }),
    createTestPaint('#3669AD', { brandId: 'vallejo', line: 'Model Color' }),
  ];

  const ramp = buildToneRamp(createPaintMatcher(paints), createColorFromHex('#3366AA'));

  expect(getStepPaints(ramp)).toEqual([paints[1]]);
});

test('the highlight targets of a red keep its chroma', () => {
  const { targetRgb } = buildToneRamp(matcher, MEPHISTON_RED).steps.at(-1);

  expect(convertRgbToOklch(targetRgb).chroma).toBeCloseTo(
    convertRgbToOklch(MEPHISTON_RED.rgb).chroma,
  );
});

test.each([undefined, 'all'])('a metallic gets metallics under the paintType %s', paintType => {
  const paints = getStepPaints(buildToneRamp(matcher, LEADBELCHER, { paintType }));

  expect(paints.length).toBeGreaterThan(1);
  expect(getUniqueValues(paints, 'finish')).toEqual(['metallic']);
});

test('the wash is a darker wash of the same hue', () => {
  const washes = ['#5A1015', '#10305A', '#E8A0A0'].map(hex =>
    createTestPaint(hex, { finish: 'wash' }),
  );

  expect(buildToneRamp(createPaintMatcher(washes), MEPHISTON_RED).wash).toBe(washes[0]);
});

test('the wash is null if every wash has another hue', () => {
  const greenWash = createTestPaint('#105A20', { finish: 'wash' });

  expect(buildToneRamp(createPaintMatcher([greenWash]), MEPHISTON_RED).wash).toBeNull();
});
