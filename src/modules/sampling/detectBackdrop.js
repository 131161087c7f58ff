import { computeLabDistance } from '../../utils/color/computeLabDistance';
import { computeMedian } from '../../utils/computePercentile';
import { floodFill } from './floodFill';
import { getAdjacentCells, getCellAt } from './sampleGrid';

// In CIE76.
const MAXIMUM_BACKDROP_DISTANCE = 6;
const MINIMUM_BORDER_SHARE = 0.6;

function isSimilar(firstLab, secondLab) {
  return computeLabDistance(firstLab, secondLab) <= MAXIMUM_BACKDROP_DISTANCE;
}

function computeMedianLab(cells) {
  const [L, a, b] = ['L', 'a', 'b'].map(axis => computeMedian(cells.map(cell => cell.lab[axis])));
  return { L, a, b };
}

/**
 * Finds a plain backdrop: a smooth area that covers most of the border of `imageGrid`, the grid of
 * the whole image. Returns `isBackdrop(cell)`, which also accepts the cells of a finer grid.
 */
export function detectBackdrop(imageGrid) {
  const borderCells = imageGrid.cells.filter(cell => getAdjacentCells(imageGrid, cell).length < 4);
  const borderLab = computeMedianLab(borderCells);
  const seedCells = borderCells.filter(cell => isSimilar(cell.lab, borderLab));
  const filledFlags = floodFill(imageGrid, seedCells);

  function isBackdrop(cell) {
    // The first test covers gaps that the subject encloses, which the fill cannot reach.
    if (isSimilar(cell.lab, borderLab)) return true;
    const imageCell = getCellAt(imageGrid, cell);
    const isFilledAndSimilar = other =>
      filledFlags[other.index] === 1 && isSimilar(cell.lab, other.lab);
    return (
      isFilledAndSimilar(imageCell) ||
      getAdjacentCells(imageGrid, imageCell).some(isFilledAndSimilar)
    );
  }

  const borderShare = borderCells.filter(isBackdrop).length / borderCells.length;
  return borderShare >= MINIMUM_BORDER_SHARE ? isBackdrop : () => false;
}
