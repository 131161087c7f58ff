import { computeLabDistance } from '../../utils/color/computeLabDistance';
import { getAdjacentCells, isSmoothStep } from './sampleGrid';

// Distances between the results of computeShadingInvariantPosition.
const SAME_PAINT_DISTANCE = 1.2;
const MAXIMUM_SHADING_DISTANCE = 2.4;
// The length of a shared boundary, relative to the side of a square of the cluster's area.
const MINIMUM_RELATIVE_CONTACT = 0.5;

/** Shading fades gradually from one cluster into the other, whereas two paints meet at an edge. */
function fadesInto(grid, cluster, color) {
  const contactCells = cluster.cells.filter(cell =>
    getAdjacentCells(grid, cell).some(
      other => color.cellIndexes.has(other.index) && isSmoothStep(cell, other),
    ),
  );
  return contactCells.length >= MINIMUM_RELATIVE_CONTACT * Math.sqrt(cluster.cells.length);
}

function isSamePaint(grid, cluster, color) {
  const distance = computeLabDistance(cluster.pinCell.position, color.pinCell.position);
  return (
    distance <= SAME_PAINT_DISTANCE ||
    (distance <= MAXIMUM_SHADING_DISTANCE && fadesInto(grid, cluster, color))
  );
}

/**
 * Merges each of `clusters` (`[{pinCell, cells}]`, largest first) into a larger one of which it is
 * the shadow or the glare. Returns `[{pinCell, cellCount}]`.
 */
export function mergeShadedClusters(grid, clusters) {
  const colors = [];
  for (const cluster of clusters) {
    let color = colors.find(candidate => isSamePaint(grid, cluster, candidate));
    if (!color) {
      color = { pinCell: cluster.pinCell, cellIndexes: new Set() };
      colors.push(color);
    }
    for (const cell of cluster.cells) color.cellIndexes.add(cell.index);
  }
  return colors.map(({ pinCell, cellIndexes }) => ({ pinCell, cellCount: cellIndexes.size }));
}
