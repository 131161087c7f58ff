import minBy from 'lodash/minBy';
import { computeHueDistance } from '../../utils/color/chromaAndHue';
import { convertRgbToLab } from '../../utils/color/convertRgbToLab';
import { convertRgbToOklch } from '../../utils/color/oklch';
import { getPaintType } from '../catalog/paintType';
import { isSpecialtyPaint } from './isSpecialtyPaint';
import { createToneRgb, createToneTargets } from './toneTargets';

const CANDIDATE_COUNT = 40;
const STEP_TOLERANCE = { maximumDeltaE: 12, maximumHueDistance: 22, availabilityPenalty: 4 };
// A wash is translucent and its swatch is only a guide, so its tolerance is wider.
const WASH_TOLERANCE = { maximumDeltaE: 25, maximumHueDistance: 40, availabilityPenalty: 8 };
const HUE_PENALTY_PER_DEGREE = 0.3;
// Below this OKLCH chroma a hue angle is barely visible, and it counts in proportion.
const FULL_HUE_CHROMA = 0.05;
// In L*: two steps any closer look like the same paint on a model.
const MINIMUM_LIGHTNESS_GAP = 4;
const WASH_LIGHTNESS_RATIO = 0.6;
const MINIMUM_WASH_LIGHTNESS = 0.24;
// In L*. A swatch shows a wash over white, so one at least this dark shades even a dark base.
const DARK_WASH_LIGHTNESS = 42;

function computeVisibleHueDistance(target, paint) {
  const { chroma, hue } = convertRgbToOklch(paint.rgb);
  const visibility = Math.min(1, Math.min(chroma, target.chroma) / FULL_HUE_CHROMA);
  return visibility * computeHueDistance(hue, target.hue);
}

/** Returns the paint nearest to `targetRgb` that keeps its hue and passes `isEligible`, or null. */
function findFairPaint(rankPaints, targetRgb, tolerance, isEligible) {
  const target = convertRgbToOklch(targetRgb);
  const candidates = rankPaints(convertRgbToLab(targetRgb))
    .filter(({ paint, deltaE }) => deltaE <= tolerance.maximumDeltaE && isEligible(paint))
    .map(match => ({ ...match, hueDistance: computeVisibleHueDistance(target, match.paint) }))
    .filter(({ hueDistance }) => hueDistance <= tolerance.maximumHueDistance);
  const computeCost = ({ paint, deltaE, hueDistance }) =>
    deltaE +
    HUE_PENALTY_PER_DEGREE * hueDistance +
    (paint.discontinued ? tolerance.availabilityPenalty : 0) +
    (isSpecialtyPaint(paint) ? tolerance.availabilityPenalty : 0);
  return minBy(candidates, computeCost)?.paint ?? null;
}

function findBasePaint(rankPaints, source) {
  const sourceMatch = rankPaints(source.lab).find(({ paint }) => paint.id === source.id);
  return sourceMatch?.paint ?? findFairPaint(rankPaints, source.rgb, STEP_TOLERANCE, () => true);
}

/** Fills `targets` in order, each darker (`sign` -1) or lighter (1) than the last paint found. */
function fillSteps(rankPaints, targets, baseLightness, sign) {
  let previousLightness = baseLightness;
  const isEligible = paint => sign * (paint.lab.L - previousLightness) >= MINIMUM_LIGHTNESS_GAP;
  return targets.map(target => {
    const paint = findFairPaint(rankPaints, target.targetRgb, STEP_TOLERANCE, isEligible);
    previousLightness = paint?.lab.L ?? previousLightness;
    return { ...target, paint };
  });
}

function findWash(rankWashes, source, steps) {
  const { lightness } = convertRgbToOklch(source.rgb);
  const washLightness = Math.max(
    lightness * WASH_LIGHTNESS_RATIO,
    Math.min(lightness, MINIMUM_WASH_LIGHTNESS),
  );
  const targetRgb = createToneRgb(source.rgb, washLightness);
  const isEligible = paint =>
    paint.lab.L < Math.max(source.lab.L, DARK_WASH_LIGHTNESS) &&
    !steps.some(step => step.paint === paint);
  return findFairPaint(rankWashes, targetRgb, WASH_TOLERANCE, isEligible);
}

function getRampPaintType(source, { paintType = 'all' }) {
  if (paintType !== 'all') return paintType;
  return source.id && getPaintType(source) === 'metallic' ? 'metallic' : 'opaque';
}

/**
 * Picks paints from deep shade to edge highlight, and a wash, for a sample `{rgb, lab}` or a paint.
 * Lightness strictly rises along `steps`, and a step with no fair candidate has a null `paint`.
 * Unless `filter` names one paint type, a metallic paint gets metallics and the rest opaque paints.
 *
 * @returns {{steps: {role: string, targetRgb: object, paint: ?object}[], wash: ?object}} `role` is
 *   `deepShade`, `shade`, `base`, `highlight` or `edgeHighlight`.
 */
export function buildToneRamp(matcher, source, filter = {}) {
  const createRanker = paintType => lab =>
    matcher.rankPaints(lab, { ...filter, paintType, limit: CANDIDATE_COUNT });
  const rankPaints = createRanker(getRampPaintType(source, filter));
  const { shades, highlights } = createToneTargets(source.rgb);
  const basePaint = findBasePaint(rankPaints, source);
  const baseLightness = (basePaint ?? source).lab.L;
  const steps = [
    ...fillSteps(rankPaints, shades, baseLightness, -1).reverse(),
    { role: 'base', targetRgb: source.rgb, paint: basePaint },
    ...fillSteps(rankPaints, highlights, baseLightness, 1),
  ];
  return { steps, wash: findWash(createRanker('wash'), source, steps) };
}
