import uniq from 'lodash/uniq';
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

function getPointKey({ photoId, samplePoint }) {
  return `${photoId}:${samplePoint.x},${samplePoint.y}`;
}

/**
 * Returns the pin number of each entry that has a point on a photo, by entry id. It is the number
 * of its model part. Without a model part, each point is numbered after the last model part.
 */
export function getPinNumbers(groups) {
  return new Map(
    groups.flatMap((group, groupIndex) => {
      const pinnedEntries = group.entries.filter(entry => entry.samplePoint && entry.sample);
      const pointKeys = uniq(pinnedEntries.map(getPointKey));
      return pinnedEntries.map(entry => [
        entry.id,
        group.number ?? groupIndex + 1 + pointKeys.indexOf(getPointKey(entry)),
      ]);
    }),
  );
}

/** Returns `[{id, number, hex, x, y}]`, one per sampled point of a group on a photo. */
export function getPhotoPins(groups, photoId) {
  const pinNumbers = getPinNumbers(groups);
  return groups.flatMap(({ entries }) =>
    uniqBy(
      entries.filter(entry => entry.photoId === photoId && pinNumbers.has(entry.id)),
      getPointKey,
    ).map(({ id, sample, samplePoint }) => ({
      id,
      number: pinNumbers.get(id),
      hex: sample.hex,
      ...samplePoint,
    })),
  );
}
