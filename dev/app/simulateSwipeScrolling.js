function findHorizontalScroller(element) {
  if (!element) return null;
  const isScroller =
    element.scrollWidth > element.clientWidth && getComputedStyle(element).overflowX === 'auto';
  return isScroller ? element : findHorizontalScroller(element.parentElement);
}

/** Lets a mouse drag scroll a horizontal list, as a finger does. Most mice have no wheel for it. */
export function simulateSwipeScrolling() {
  let drag = null;

  function startDrag({ pointerType, target, clientX }) {
    const scroller = pointerType === 'mouse' && findHorizontalScroller(target);
    drag = scroller ? { scroller, startX: clientX, startOffset: scroller.scrollLeft } : null;
  }

  function moveDrag({ buttons, clientX }) {
    if (drag && buttons !== 0) drag.scroller.scrollLeft = drag.startOffset + drag.startX - clientX;
  }

  window.addEventListener('pointerdown', startDrag, { capture: true });
  window.addEventListener('pointermove', moveDrag, { capture: true });
}
