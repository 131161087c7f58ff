import { computeLabDistance } from '../../utils/color/computeLabDistance';
import { getAdjacentCells } from './sampleGrid';

// In CIE76. A gradient or a soft shadow changes by less than this from one cell to the next.
const MAXIMUM_SMOOTH_STEP = 3;

/**
 * Returns one flag per cell index: 1 where smooth steps lead to the cell from one of `seedCells`,
 * through cells that pass `canEnter`.
 */
export function floodFill(grid, seedCells, canEnter = () => true) {
  const filledFlags = new Uint8Array(grid.cells.length);
  for (const cell of seedCells) filledFlags[cell.index] = 1;
  const pendingCells = [...seedCells];
  while (pendingCells.length > 0) {
    const cell = pendingCells.pop();
    getAdjacentCells(grid, cell).forEach(other => {
      if (filledFlags[other.index] || !canEnter(other)) return;
      if (computeLabDistance(cell.lab, other.lab) > MAXIMUM_SMOOTH_STEP) return;
      filledFlags[other.index] = 1;
      pendingCells.push(other);
    });
  }
  return filledFlags;
}
