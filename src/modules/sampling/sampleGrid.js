import range from 'lodash/range';
import { convertRgbToLab } from '../../utils/color/convertRgbToLab';
import { mapInBatches } from '../../utils/mapInBatches';
import { applyLightingReference } from './correctLighting';
import { samplePixels } from './samplePixels';

const MAXIMUM_CELL_COUNT = 12000;
export const CELL_BATCH_SIZE = 1000;
// The picker's default, so that a pin shows the same color when it is sampled again.
const CELL_SAMPLE_SIZE = 5;

function computeGridSize({ width, height }) {
  const spacing = Math.max(1, Math.sqrt((width * height) / MAXIMUM_CELL_COUNT));
  const countCells = length =>
    Math.min(MAXIMUM_CELL_COUNT, Math.max(1, Math.floor(length / spacing)));
  return { columnCount: countCells(width), rowCount: countCells(height) };
}

/**
 * Samples `region` of `image` on an even grid of at most 12,000 cells, yielding between batches.
 *
 * @returns {Promise<{region, columnCount, rowCount, cells: {index, x, y, rgb, lab}[]}>} Cells are in row
 *   order, with `x` and `y` in image pixels and colors after lighting correction.
 */
export async function sampleGrid(image, region, lightingReference, onProgress) {
  const { columnCount, rowCount } = computeGridSize(region);

  function sampleCell(index) {
    const column = index % columnCount;
    const row = Math.floor(index / columnCount);
    const x = region.x + Math.floor(((column + 0.5) * region.width) / columnCount);
    const y = region.y + Math.floor(((row + 0.5) * region.height) / rowCount);
    const sampledRgb = samplePixels(image, { x, y }, CELL_SAMPLE_SIZE);
    const rgb = applyLightingReference(sampledRgb, lightingReference);
    return { index, x, y, rgb, lab: convertRgbToLab(rgb) };
  }

  const cells = await mapInBatches(range(columnCount * rowCount), sampleCell, {
    batchSize: CELL_BATCH_SIZE,
    onProgress,
  });
  return { region, columnCount, rowCount, cells };
}

/** Returns the cells above, below, left and right of `cell`: fewer than 4 on the border. */
export function getAdjacentCells({ columnCount, cells }, { index }) {
  const column = index % columnCount;
  const adjacentCells = [];
  if (column > 0) adjacentCells.push(cells[index - 1]);
  if (column < columnCount - 1) adjacentCells.push(cells[index + 1]);
  if (index >= columnCount) adjacentCells.push(cells[index - columnCount]);
  if (index + columnCount < cells.length) adjacentCells.push(cells[index + columnCount]);
  return adjacentCells;
}

/** Returns the cell that contains the image pixel `{x, y}`, which must be in the grid's region. */
export function getCellAt({ region, columnCount, rowCount, cells }, { x, y }) {
  const column = Math.floor(((x + 0.5 - region.x) * columnCount) / region.width);
  const row = Math.floor(((y + 0.5 - region.y) * rowCount) / region.height);
  return cells[row * columnCount + column];
}
