import clamp from 'lodash/clamp';

const FIRST_POINTER_ID = 1001;
const INITIAL_SPAN = 80;
const MIN_SPAN = 8;
const WHEEL_IDLE_TIMEOUT_MS = 200;
const MAX_WHEEL_DELTA = 30;
const WHEEL_DELTA_PER_DOUBLING = 70;

/** Puts two synthetic touch pointers on the target of `event`, one each side of the cursor. */
function startGesture({ target, clientX, clientY }) {
  const position = { x: clientX, y: clientY, span: INITIAL_SPAN };

  function dispatchPointers(type) {
    [-0.5, 0.5].forEach((offset, index) => {
      const init = {
        bubbles: true,
        pointerId: FIRST_POINTER_ID + index,
        pointerType: 'touch',
        buttons: type === 'pointerup' ? 0 : 1,
        clientX: position.x + offset * position.span,
        clientY: position.y,
      };
      target.dispatchEvent(new PointerEvent(type, init));
    });
  }

  function move(changes) {
    Object.assign(position, changes);
    dispatchPointers('pointermove');
  }

  function end() {
    dispatchPointers('pointerup');
    delete target.setPointerCapture;
    delete target.releasePointerCapture;
  }

  // The browser throws on an attempt to capture a pointer that it did not create.
  target.setPointerCapture = () => {};
  target.releasePointerCapture = () => {};
  dispatchPointers('pointerdown');
  return { position, move, end };
}

/** Turns Ctrl or Command with the wheel into a pinch, and a drag with Shift into a two-finger pan. */
export function simulateTwoFingerGestures() {
  let gesture = null;
  let isDragging = false;
  let wheelTimer;

  function endGesture() {
    clearTimeout(wheelTimer);
    gesture?.end();
    gesture = null;
    isDragging = false;
  }

  // A trackpad pinch also arrives as a wheel event with `ctrlKey`.
  function handleWheel(event) {
    if (!event.ctrlKey && !event.metaKey) return;
    event.preventDefault();
    gesture ??= startGesture(event);
    const delta = clamp(event.deltaY, -MAX_WHEEL_DELTA, MAX_WHEEL_DELTA);
    const span = gesture.position.span * 2 ** (-delta / WHEEL_DELTA_PER_DOUBLING);
    gesture.move({ span: clamp(span, MIN_SPAN, window.innerWidth) });
    clearTimeout(wheelTimer);
    wheelTimer = setTimeout(endGesture, WHEEL_IDLE_TIMEOUT_MS);
  }

  function handlePointer(event) {
    if (event.pointerType !== 'mouse') return;
    if (event.type === 'pointerdown') {
      endGesture();
      isDragging = event.shiftKey;
    }
    if (!isDragging && !gesture) return;
    // While the two pointers are down, the mouse must not count as a third.
    event.stopPropagation();
    if (!isDragging) return;
    gesture ??= startGesture(event);
    if (event.type === 'pointerup') endGesture();
    else gesture.move({ x: event.clientX, y: event.clientY });
  }

  window.addEventListener('wheel', handleWheel, { capture: true, passive: false });
  for (const type of ['pointerdown', 'pointermove', 'pointerup']) {
    window.addEventListener(type, handlePointer, { capture: true });
  }
}
