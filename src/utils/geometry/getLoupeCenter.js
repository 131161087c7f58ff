import { clampToRange } from './photoTransform';

const FINGER_CLEARANCE = 36;

/**
 * Positions a loupe of `radius` above `touchPoint` and inside `frame`. Near the top edge it moves
 * around the finger, towards the middle of the frame.
 */
export function getLoupeCenter(touchPoint, radius, frame) {
  'worklet';
  const distance = radius + FINGER_CLEARANCE;
  const y = Math.max(frame.top + radius, touchPoint.y - distance);
  const verticalDistance = Math.max(0, touchPoint.y - y);
  const sideDistance = Math.sqrt(Math.max(0, distance ** 2 - verticalDistance ** 2));
  const direction = touchPoint.x < (frame.left + frame.right) / 2 ? 1 : -1;
  const x = touchPoint.x + direction * sideDistance;
  return { x: clampToRange(x, frame.left + radius, frame.right - radius), y };
}
