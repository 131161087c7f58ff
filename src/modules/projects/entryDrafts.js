import { computeDeltaE } from '../../utils/color/computeDeltaE';

// `source` is `{color, samplePoint}` for a sample, or `{color, paint}` for a paint, which gives an
// entry no sample and no ΔE. The results are drafts for createEntryRecord.

function getSampleFields({ color, samplePoint }) {
  return { sample: { hex: color.hex, lab: color.lab }, samplePoint };
}

/** Returns the draft for `paint` as a match of `source`. */
export function createMatchDraft(source, paint) {
  if (source.paint) return { paint };
  return { paint, ...getSampleFields(source), deltaE: computeDeltaE(source.color.lab, paint.lab) };
}

/** Returns the draft for a step of a tone ramp. Only the base is a match of `source`. */
export function createToneDraft(source, { role, paint }, label) {
  return { ...(role === 'base' ? createMatchDraft(source, paint) : { paint }), label };
}

/** Returns the draft for a recipe. It has no ΔE, because the predicted color is rough. */
export function createMixtureDraft(source, mixture) {
  return source.paint ? { mixture } : { mixture, ...getSampleFields(source) };
}
