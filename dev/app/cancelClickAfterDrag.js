const MAX_CLICK_DISTANCE = 8;

/**
 * A phone cancels a press when the finger drags. A browser still clicks an element that moved with
 * the mouse, such as a row of a dragged sheet.
 */
export function cancelClickAfterDrag() {
  let downEvent = null;

  function cancelDraggedClick(event) {
    // A click from the keyboard or a script has a `detail` of 0 and no mousedown.
    if (event.detail === 0 || !downEvent) return;
    const distance = Math.hypot(
      event.clientX - downEvent.clientX,
      event.clientY - downEvent.clientY,
    );
    if (distance > MAX_CLICK_DISTANCE) event.stopPropagation();
  }

  window.addEventListener('mousedown', event => (downEvent = event), { capture: true });
  window.addEventListener('click', cancelDraggedClick, { capture: true });
}
