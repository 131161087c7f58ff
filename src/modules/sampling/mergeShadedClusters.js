import { computeChroma } from '../../utils/color/chromaAndHue';
import { computeLabDistance } from '../../utils/color/computeLabDistance';
import { waitForNextTask } from '../../utils/waitForNextTask';
import { floodFill } from './floodFill';

// Distances between the results of computeShadingInvariantPosition.
const SAME_PAINT_DISTANCE = 1.2;
// A small, duller variant of a color is its glare, a crevice or a blurred edge, not an accent.
const SMALL_DULL_DISTANCE = 1.6;
const MAXIMUM_SHADING_DISTANCE = 2.4;
const MINIMUM_CONNECTED_SHARE = 0.5;
const MAXIMUM_SMALL_SHARE = 0.1;

/** Shading fades gradually into the rest of its paint, whereas two paints meet at an edge. */
function fadesInto(grid, cells, otherCells) {
  const cellIndexes = new Set(cells.map(cell => cell.index));
  const filledFlags = floodFill(grid, otherCells, cell => cellIndexes.has(cell.index));
  const connectedCells = cells.filter(cell => filledFlags[cell.index]);
  return connectedCells.length >= MINIMUM_CONNECTED_SHARE * cells.length;
}

function isSamePaint(grid, cluster, color) {
  const distance = computeLabDistance(cluster.pinCell.position, color.pinCell.position);
  const isSmall = cluster.cells.length <= MAXIMUM_SMALL_SHARE * color.cells.length;
  const isDuller = computeChroma(cluster.pinCell.lab) < computeChroma(color.pinCell.lab);
  if (distance <= (isSmall && isDuller ? SMALL_DULL_DISTANCE : SAME_PAINT_DISTANCE)) return true;
  if (distance > MAXIMUM_SHADING_DISTANCE) return false;
  // The shadow of a light paint may share a cluster with a dark paint, which must stay apart.
  const isLitSide = !isSmall && cluster.pinCell.lab.L > color.pinCell.lab.L;
  return isLitSide
    ? fadesInto(grid, color.cells, cluster.cells)
    : fadesInto(grid, cluster.cells, color.cells);
}

/**
 * Merges each of `clusters` (`[{pinCell, cells}]`, largest first) into a larger one that is the same
 * paint in other light, and returns the same shape.
 */
export async function mergeShadedClusters(grid, clusters) {
  const colors = [];
  for (const cluster of clusters) {
    const color = colors.find(candidate => isSamePaint(grid, cluster, candidate));
    if (color) color.cells = color.cells.concat(cluster.cells);
    else colors.push({ ...cluster });
    await waitForNextTask();
  }
  return colors;
}
