import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

/** A test image of this size fills the stage's width at scale 1. */
export const PHOTO_SIZE = { width: 400, height: 900 };

/** Gives the photo stage a size, which the test renderer does not compute. */
export async function layOutPhoto() {
  const stage = await screen.findByTestId('photoStage');
  fireEvent(stage, 'layout', { nativeEvent: { layout: { width: 400, height: 1084 } } });
}

/** Opens a gallery image (see encodeTestImage) from the Picker tab. */
export async function openGalleryPhoto({ user, services }, image) {
  services.controls.queueGalleryImage({ ...PHOTO_SIZE, ...image });
  await user.press(screen.getByRole('button', { name: 'Gallery' }));
  await layOutPhoto();
}

/** Taps the stage; the default point is inside any laid-out photo. */
export async function tapPhoto({ x = 200, y = 450 } = {}) {
  // One event for the finger going down, and one for the tap's activation.
  await act(async () =>
    fireGestureHandler(getByGestureTestId('photoTap'), [
      { x, y },
      { x, y },
    ]),
  );
}
