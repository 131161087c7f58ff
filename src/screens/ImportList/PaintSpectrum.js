import sortBy from 'lodash/sortBy';
import { ColorStrip } from '../../components/ColorStrip';
import { getColorSortKey } from '../../utils/color/getColorSortKey';

const MAX_BAND_COUNT = 24;
const MAX_SORTED_COUNT = 240;

function selectEvenly(items, maxCount) {
  const count = Math.min(items.length, maxCount);
  return Array.from(
    { length: count },
    (_, index) => items[Math.floor((index * items.length) / count)],
  );
}

/** A color chart of an even sample of `paints`. Other props go to the ColorStrip. */
export function PaintSpectrum({ paints, ...props }) {
  const sample = selectEvenly(
    paints.filter(paint => paint.lab),
    MAX_SORTED_COUNT,
  );
  if (sample.length === 0) return null;
  const sortedSample = sortBy(sample, paint => getColorSortKey(paint.lab));
  const bands = selectEvenly(sortedSample, MAX_BAND_COUNT).map(({ hex }) => ({ hex }));
  return <ColorStrip paints={bands} {...props} />;
}
