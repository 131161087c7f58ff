import { computeLabDistance } from '../../utils/color/computeLabDistance';
import { computePointDistance } from '../../utils/geometry/computePointDistance';
import { selectPinCell } from './selectPinCell';

// As a fraction of the region's long side: the diameter of a pin on a phone.
const MINIMUM_SEPARATION = 0.1;
const MAXIMUM_LAB_DISTANCE = 3;

/**
 * Returns one pin cell for each of `colors` (`[{pinCell, cells}]`). A pin that would overlap
 * another moves to a distant cell of the same color, if there is one.
 */
export function separatePins(grid, colors) {
  const minimumDistance = MINIMUM_SEPARATION * Math.max(grid.region.width, grid.region.height);
  const pinCells = colors.map(color => color.pinCell);

  colors.forEach(({ pinCell, cells }, colorIndex) => {
    const otherPinCells = pinCells.filter((_, index) => index !== colorIndex);
    const isSeparated = cell =>
      otherPinCells.every(other => computePointDistance(cell, other) >= minimumDistance);
    if (isSeparated(pinCell)) return;

    const candidates = cells.filter(
      cell =>
        computeLabDistance(cell.lab, pinCell.lab) <= MAXIMUM_LAB_DISTANCE && isSeparated(cell),
    );
    if (candidates.length > 0) pinCells[colorIndex] = selectPinCell(grid, candidates);
  });
  return pinCells;
}
