import clamp from 'lodash/clamp';
import { v4 as createUuid } from 'uuid';
import * as v from 'valibot';
import { convertRgbToHex, HEX_PATTERN } from '../../utils/color/hex';
import { createPaintReference, paintReferenceEntries } from '../catalog/paintReference';

export const MAX_ENTRY_TEXT_LENGTH = 30;

const entryTextSchema = v.pipe(
  v.string(),
  v.trim(),
  v.maxLength(MAX_ENTRY_TEXT_LENGTH, 'textTooLong'),
);
const hexSchema = v.pipe(v.string(), v.regex(HEX_PATTERN));
const coordinateSchema = v.pipe(v.number(), v.minValue(0), v.maxValue(1));

/** The editable fields of an entry; each is '' when unset. Validation messages are error codes. */
export const entryFieldsSchema = v.object({ label: entryTextSchema, modelPart: entryTextSchema });

const commonEntries = {
  id: v.pipe(v.string(), v.nonEmpty()),
  projectId: v.string(),
  ...entryFieldsSchema.entries,
  sample: v.nullable(
    v.object({ hex: hexSchema, lab: v.object({ L: v.number(), a: v.number(), b: v.number() }) }),
  ),
  samplePoint: v.nullable(v.object({ x: coordinateSchema, y: coordinateSchema })),
  photoId: v.nullable(v.string()),
  deltaE: v.nullable(v.pipe(v.number(), v.minValue(0))),
  sortOrder: v.pipe(v.number(), v.integer()),
};

const mixtureSchema = v.object({
  hex: hexSchema,
  components: v.pipe(
    v.array(
      v.object({
        ...paintReferenceEntries,
        partCount: v.pipe(v.number(), v.integer(), v.minValue(1)),
      }),
    ),
    v.nonEmpty(),
  ),
});

/** An entry holds either a paint (`paintId` and `paintSnapshot`) or a `mixture`. */
export const paletteEntrySchema = v.union([
  v.object({ ...commonEntries, ...paintReferenceEntries }),
  v.object({ ...commonEntries, mixture: mixtureSchema }),
]);

export function createMixtureRecord({ components, rgb }) {
  return {
    hex: convertRgbToHex(rgb),
    components: components.map(({ paint, partCount }) => ({
      ...createPaintReference(paint),
      partCount,
    })),
  };
}

/**
 * Returns a new entry record. `draft` has `paint` or `mixture: {components: [{paint, partCount}],
 * rgb}`, and optionally `sample {hex, lab}`, `samplePoint {x, y}` (0 to 1), `photoId`, `deltaE`,
 * `label` and `modelPart`. Throws a ValiError if it is invalid.
 */
export function createEntryRecord(projectId, draft) {
  const { paint, mixture, samplePoint, photoId } = draft;
  return v.parse(paletteEntrySchema, {
    id: createUuid(),
    projectId,
    ...(mixture ? { mixture: createMixtureRecord(mixture) } : createPaintReference(paint)),
    label: draft.label ?? '',
    modelPart: draft.modelPart ?? '',
    sample: draft.sample ?? null,
    samplePoint:
      photoId && samplePoint
        ? { x: clamp(samplePoint.x, 0, 1), y: clamp(samplePoint.y, 0, 1) }
        : null,
    photoId: photoId ?? null,
    deltaE: draft.deltaE ?? null,
    sortOrder: 0,
  });
}

/** Returns the paint references of an entry: itself, or the components of its mixture. */
export function getEntryPaintReferences(entry) {
  return entry.mixture ? entry.mixture.components : [entry];
}

/** Returns `entry` with `mapReference` applied to each of its paint references. */
export function mapPaintReferences(entry, mapReference) {
  if (!entry.mixture) {
    return mapReference(entry);
  }
  const components = entry.mixture.components.map(component => mapReference(component));
  return { ...entry, mixture: { ...entry.mixture, components } };
}

/** Returns `entry` without its photo and pin. It keeps its sampled color. */
export function detachPhoto(entry) {
  return { ...entry, photoId: null, samplePoint: null };
}
