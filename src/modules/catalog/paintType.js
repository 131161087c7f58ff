const PAINT_TYPE_BY_FINISH = {
  matte: 'opaque',
  satin: 'opaque',
  gloss: 'opaque',
  metallic: 'metallic',
  wash: 'wash',
  contrast: 'contrast',
  other: 'other',
};

export const FINISHES = Object.keys(PAINT_TYPE_BY_FINISH);

export const PAINT_TYPES = ['opaque', 'metallic', 'wash', 'contrast', 'other'];

export function getPaintType(paint) {
  return PAINT_TYPE_BY_FINISH[paint.finish];
}

/** Returns the finish of a paint for which only `paintType` is known. */
export function getDefaultFinish(paintType) {
  return paintType === 'opaque' ? 'matte' : paintType;
}
