import minBy from 'lodash/minBy';
import sumBy from 'lodash/sumBy';
import { computeLabDistance } from '../../utils/color/computeLabDistance';
import { computeMedian, computePercentile } from '../../utils/computePercentile';
import { getAdjacentCells } from './sampleGrid';

// The lit side shows the paint better than the shadow does, and the lightest cells are glare.
const LIGHTNESS_PERCENTILE = 0.6;
const MAXIMUM_ADJACENT_DISTANCE = 20;
const ROUGHNESS_PENALTY = 0.005;

function computeTypicalPosition(cells) {
  const getValues = axis => cells.map(cell => cell.position[axis]);
  return {
    L: computePercentile(getValues('L'), LIGHTNESS_PERCENTILE),
    a: computeMedian(getValues('a')),
    b: computeMedian(getValues('b')),
  };
}

/** Sums the color distances to the 4 adjacent cells; one beyond the border counts as the most. */
function computeRoughness(grid, cell) {
  const adjacentCells = getAdjacentCells(grid, cell);
  const distanceSum = sumBy(adjacentCells, other =>
    Math.min(MAXIMUM_ADJACENT_DISTANCE, computeLabDistance(cell.lab, other.lab)),
  );
  return distanceSum + (4 - adjacentCells.length) * MAXIMUM_ADJACENT_DISTANCE;
}

/** Returns the cell that best represents `cells`: typical in color, and inside an even area. */
export function selectPinCell(grid, cells) {
  const typicalPosition = computeTypicalPosition(cells);
  return minBy(
    cells,
    cell =>
      computeLabDistance(cell.position, typicalPosition) +
      ROUGHNESS_PENALTY * computeRoughness(grid, cell),
  );
}
