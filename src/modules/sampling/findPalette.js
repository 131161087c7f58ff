import isEqual from 'lodash/isEqual';
import orderBy from 'lodash/orderBy';
import { convertRgbToOklch } from '../../utils/color/oklch';
import { mapInBatches } from '../../utils/mapInBatches';
import { waitForNextTask } from '../../utils/waitForNextTask';
import { clusterCells } from './clusterCells';
import { detectBackdrop } from './detectBackdrop';
import { isOnEdge } from './isOnEdge';
import { mergeShadedClusters } from './mergeShadedClusters';
import { CELL_BATCH_SIZE, sampleGrid } from './sampleGrid';
import { selectPinCell } from './selectPinCell';
import { separatePins } from './separatePins';
import { computeShadingInvariantPosition } from './shadingInvariantPosition';

const MAXIMUM_COLOR_COUNT = 8;
const MINIMUM_AREA_SHARE = 0.01;
// In OKLCH. A color this vivid is an accent, and is kept however small it is.
const ACCENT_CHROMA = 0.1;

function clipRegion(image, { x, y, width, height }) {
  const left = Math.max(0, Math.floor(x));
  const top = Math.max(0, Math.floor(y));
  return {
    x: left,
    y: top,
    width: Math.min(image.width, Math.ceil(x + width)) - left,
    height: Math.min(image.height, Math.ceil(y + height)) - top,
  };
}

function addPosition(cell) {
  return { ...cell, position: computeShadingInvariantPosition(cell.rgb) };
}

async function selectSubjectCells(image, grid, isBackdrop, onProgress) {
  const results = await mapInBatches(
    grid.cells,
    cell => (isBackdrop(cell) || isOnEdge(image, cell) ? null : addPosition(cell)),
    { batchSize: CELL_BATCH_SIZE, onProgress },
  );
  const subjectCells = results.filter(Boolean);
  // With nothing else in view, the plain color is the subject.
  if (subjectCells.length > 0) return subjectCells;
  return mapInBatches(grid.cells, addPosition, { batchSize: CELL_BATCH_SIZE });
}

/** Keeps the colors that stand out most by area and vividness, ordered by area. */
function selectMainColors(colors, totalCellCount) {
  const candidates = colors
    .map(({ pinCell, cells }) => ({
      pinCell,
      cells,
      areaShare: cells.length / totalCellCount,
      chroma: convertRgbToOklch(pinCell.rgb).chroma,
    }))
    .filter(({ areaShare, chroma }) => areaShare >= MINIMUM_AREA_SHARE || chroma >= ACCENT_CHROMA);
  const computeSalience = ({ areaShare, chroma }) =>
    Math.cbrt(areaShare) * (ACCENT_CHROMA + chroma);
  const mainColors = orderBy(candidates, computeSalience, 'desc').slice(0, MAXIMUM_COLOR_COUNT);
  return orderBy(mainColors, 'areaShare', 'desc');
}

/**
 * Finds up to 8 main colors of `image`, largest area first. Each pin's `x` and `y` are integer
 * image pixels, and its `rgb` is the 5×5 sample there, after lighting correction.
 *
 * @param {object} [options]
 * @param {{x, y, width, height}} [options.region] The visible area, in image pixels.
 * @param {?{referenceRgb: object, referenceType: string}} [options.lightingReference]
 * @param {(fraction: number) => void} [options.onProgress] Called with rising values up to 1.
 * @returns {Promise<{x: number, y: number, rgb: object}[]>}
 */
export async function findPalette(image, { region, lightingReference, onProgress } = {}) {
  const imageRegion = { x: 0, y: 0, width: image.width, height: image.height };
  const visibleRegion = clipRegion(image, region ?? imageRegion);
  if (!(visibleRegion.width > 0 && visibleRegion.height > 0)) return [];
  const isZoomed = !isEqual(visibleRegion, imageRegion);
  const stageCount = isZoomed ? 4 : 3;
  const trackStage = stageIndex => fraction => onProgress?.((stageIndex + fraction) / stageCount);

  // The backdrop is judged on the whole image: the border of a zoomed view may be all subject.
  const imageGrid = await sampleGrid(image, imageRegion, lightingReference, trackStage(0));
  const isBackdrop = detectBackdrop(imageGrid);
  await waitForNextTask();
  const grid = isZoomed
    ? await sampleGrid(image, visibleRegion, lightingReference, trackStage(1))
    : imageGrid;
  const subjectCells = await selectSubjectCells(
    image,
    grid,
    isBackdrop,
    trackStage(stageCount - 2),
  );
  const clusters = await mapInBatches(
    clusterCells(subjectCells),
    cells => ({ cells, pinCell: selectPinCell(grid, cells) }),
    { batchSize: 1, onProgress: trackStage(stageCount - 1) },
  );
  const colors = selectMainColors(await mergeShadedClusters(grid, clusters), subjectCells.length);
  return separatePins(grid, colors).map(({ x, y, rgb }) => ({ x, y, rgb }));
}
