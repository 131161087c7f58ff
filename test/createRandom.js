import range from 'lodash/range';

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

/** Returns a seeded Park-Miller generator, for inputs that are arbitrary but repeatable. */
export function createRandom(seed) {
  let state = (Math.abs(seed) % (MODULUS - 1)) + 1;

  function getFraction() {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  /** Both bounds are inclusive. */
  function getInteger(minimum, maximum) {
    return minimum + Math.floor(getFraction() * (maximum - minimum + 1));
  }

  function pickItem(items) {
    return items[getInteger(0, items.length - 1)];
  }

  /** Returns `count` items from distinct indexes. */
  function pickItems(items, count) {
    const remainingItems = [...items];
    return range(count).flatMap(() =>
      remainingItems.splice(getInteger(0, remainingItems.length - 1), 1),
    );
  }

  // The first values of nearby small seeds are nearly equal.
  range(3).forEach(getFraction);
  return { getFraction, getInteger, pickItem, pickItems };
}
