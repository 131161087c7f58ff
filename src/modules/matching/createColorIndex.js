import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';
import { computeChroma } from '../../utils/color/chromaAndHue';

const COLUMN_WIDTH = 16;

function createEntry(paint) {
  const { L, a, b } = paint.lab;
  return { L, a, b, chroma: computeChroma(paint.lab), paint };
}

function getColumnStart(coordinate) {
  return Math.floor(coordinate / COLUMN_WIDTH) * COLUMN_WIDTH;
}

function createColumn(entries) {
  const minimumA = getColumnStart(entries[0].a);
  return {
    minimumA,
    maximumA: minimumA + COLUMN_WIDTH,
    minimumB: getColumnStart(entries[0].b),
    // Not the column's upper edge: an edge at 0 would hide that every entry has a negative b*.
    maximumB: maxBy(entries, 'b').b,
    maximumChroma: maxBy(entries, 'chroma').chroma,
    entries: entries.sort((first, second) => first.L - second.L),
  };
}

/** Splits the a*b* plane into squares, and returns each one's paints as a column sorted by L*. */
export function createColorIndex(paints) {
  const entriesByColumn = groupBy(
    paints.map(createEntry),
    ({ a, b }) => `${getColumnStart(a)},${getColumnStart(b)}`,
  );
  return Object.values(entriesByColumn).map(createColumn);
}
