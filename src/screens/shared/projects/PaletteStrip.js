import uniqBy from 'lodash/uniqBy';
import { memo } from 'react';
import { ColorStrip } from '../../../components/ColorStrip';
import { useCatalog } from '../../../modules/app/useCatalog';
import { resolveEntryColor } from '../../../modules/projects/palettePaints';

// More bands than this are too narrow to tell apart on a phone.
const MAX_BAND_COUNT = 16;

/** A ColorStrip of the distinct colors of palette `entries`. Other props go to the strip. */
export const PaletteStrip = memo(function PaletteStrip({ entries, ...props }) {
  const catalog = useCatalog();
  const colors = entries.map(entry => resolveEntryColor(catalog, entry)).filter(({ hex }) => hex);
  if (colors.length === 0) return null;
  return <ColorStrip paints={uniqBy(colors, 'hex').slice(0, MAX_BAND_COUNT)} {...props} />;
});
