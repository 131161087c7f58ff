import uniqBy from 'lodash/uniqBy';

/** Model parts that differ only in case are the same part. */
export function getModelPartKey(modelPart) {
  return modelPart.trim().toLowerCase();
}

/**
 * Returns `[{key, modelPart, number, entries}]`. Model parts are numbered from 1 in order of first
 * appearance. Entries without a model part form a last group, whose `number` is null.
 */
export function groupEntries(entries) {
  const groupsByKey = new Map();
  for (const entry of entries) {
    const key = getModelPartKey(entry.modelPart);
    if (!groupsByKey.has(key)) {
      groupsByKey.set(key, { key, modelPart: entry.modelPart, number: null, entries: [] });
    }
    groupsByKey.get(key).entries.push(entry);
  }
  const groups = [...groupsByKey.values()];
  return [
    ...groups
      .filter(group => group.key !== '')
      .map((group, index) => ({ ...group, number: index + 1 })),
    ...groups.filter(group => group.key === ''),
  ];
}

/** Returns `[{id, number, modelPart, hex, x, y}]`, one per sampled point of a group on a photo. */
export function getPhotoPins(groups, photoId) {
  return groups.flatMap(({ number, modelPart, entries }) => {
    const pins = entries
      .filter(entry => entry.photoId === photoId && entry.samplePoint && entry.sample)
      .map(({ id, sample, samplePoint }) => ({
        id,
        number,
        modelPart,
        hex: sample.hex,
        ...samplePoint,
      }));
    return uniqBy(pins, pin => `${pin.x},${pin.y}`);
  });
}
