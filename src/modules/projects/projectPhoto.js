import { v4 as createUuid } from 'uuid';
import * as v from 'valibot';

export const MAX_PHOTO_COUNT = 20;

// A name without separators, so that no record can address a file outside the photo directory.
const FILE_NAME_PATTERN = /^[\w-]+\.jpg$/;

const channelSchema = v.pipe(v.number(), v.minValue(0), v.maxValue(255));
const dimensionSchema = v.pipe(v.number(), v.integer(), v.minValue(1));

const lightingReferenceSchema = v.object({
  referenceRgb: v.object({ r: channelSchema, g: channelSchema, b: channelSchema }),
  referenceType: v.picklist(['paper', 'greyCard']),
});

export const projectPhotoSchema = v.object({
  id: v.pipe(v.string(), v.nonEmpty()),
  projectId: v.string(),
  fileName: v.pipe(v.string(), v.regex(FILE_NAME_PATTERN)),
  width: dimensionSchema,
  height: dimensionSchema,
  lightingReference: v.nullable(lightingReferenceSchema),
  createdAt: v.pipe(v.string(), v.isoTimestamp()),
});

/** Returns a new photo record with an unused `fileName`. The caller writes that file. */
export function createPhotoRecord({ projectId, width, height, lightingReference = null }) {
  const id = createUuid();
  return v.parse(projectPhotoSchema, {
    id,
    projectId,
    fileName: `${id}.jpg`,
    width,
    height,
    lightingReference,
    createdAt: new Date().toISOString(),
  });
}
