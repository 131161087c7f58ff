import { AppError } from '../../src/utils/AppError';
import { writeTemporaryFile } from './writeTemporaryFile';

/** The `gallery` service. `selectImageBytes` resolves to the picked file, or null if cancelled. */
export function createSimulatedGallery({ device, files, selectImageBytes }) {
  async function pickPhoto() {
    if (device.getState().isGalleryDenied) {
      throw new AppError('galleryDenied', 'Photo library permission is denied');
    }
    const bytes = await selectImageBytes();
    return bytes ? writeTemporaryFile(files, 'gallery.jpg', bytes) : null;
  }

  return { pickPhoto };
}
