import sortBy from 'lodash/sortBy';
import { ColorStrip } from '../../components/ColorStrip';
import { getColorSortKey } from '../../utils/color/getColorSortKey';

const MAX_BAND_COUNT = 24;

function selectEvenly(items) {
  const step = Math.max(1, items.length / MAX_BAND_COUNT);
  const count = Math.min(items.length, MAX_BAND_COUNT);
  return Array.from({ length: count }, (_, index) => items[Math.floor(index * step)]);
}

/** An even sample of `paints` in color chart order. Other props go to the ColorStrip. */
export function PaintSpectrum({ paints, ...props }) {
  const sample = selectEvenly(paints.filter(paint => paint.lab));
  if (sample.length === 0) return null;
  return <ColorStrip paints={sortBy(sample, paint => getColorSortKey(paint.lab))} {...props} />;
}
