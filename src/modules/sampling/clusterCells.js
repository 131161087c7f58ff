import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';
import orderBy from 'lodash/orderBy';
import partition from 'lodash/partition';
import sumBy from 'lodash/sumBy';
import { computeLabDistance } from '../../utils/color/computeLabDistance';

// Radii are distances between the results of computeShadingInvariantPosition.
const BINS_PER_UNIT = 3;
const PEAK_RADIUS = 0.5;
const CLUSTER_RADIUS = 1;
const PEAK_CANDIDATE_COUNT = 8;
const MAXIMUM_CLUSTER_COUNT = 32;

function getBinKey({ position: { L, a, b } }) {
  const round = value => Math.round(value * BINS_PER_UNIT);
  return `${round(L)},${round(a)},${round(b)}`;
}

/** Returns a histogram of `cells` as `[{position, cells}]`, fullest bin first. */
function createBins(cells) {
  const bins = Object.values(groupBy(cells, getBinKey)).map(binCells => ({
    position: binCells[0].position,
    cells: binCells,
  }));
  return orderBy(bins, 'cells.length', 'desc');
}

function partitionBins(bins, position, radius) {
  return partition(bins, bin => computeLabDistance(bin.position, position) <= radius);
}

function findDensityPeak(bins) {
  const countNearCells = ({ position }) =>
    sumBy(partitionBins(bins, position, PEAK_RADIUS)[0], bin => bin.cells.length);
  return maxBy(bins.slice(0, PEAK_CANDIDATE_COUNT), countNearCells).position;
}

/** Groups `cells` around the density peaks of their `position`. Returns arrays, largest first. */
export function clusterCells(cells) {
  const clusters = [];
  let remainingBins = createBins(cells);
  while (remainingBins.length > 0 && clusters.length < MAXIMUM_CLUSTER_COUNT) {
    const peak = findDensityPeak(remainingBins);
    const [nearBins, farBins] = partitionBins(remainingBins, peak, CLUSTER_RADIUS);
    clusters.push(nearBins.flatMap(bin => bin.cells));
    remainingBins = farBins;
  }
  return orderBy(clusters, 'length', 'desc');
}
