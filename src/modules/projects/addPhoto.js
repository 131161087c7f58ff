import { AppError } from '../../utils/AppError';
import { writePhotoFile } from './photoFiles';
import { createPhotoRecord, MAX_PHOTO_COUNT } from './projectPhoto';
import { getProjectPhotos } from './projectSelectors';

export function canAddPhoto(projectsState, projectId) {
  return getProjectPhotos(projectsState, projectId).length < MAX_PHOTO_COUNT;
}

/** Copies the JPEG of a decoded `image` and returns its record, which is not yet in the store. */
export async function preparePhoto(files, projectId, { image, lightingReference }) {
  const { width, height } = image;
  const photo = createPhotoRecord({ projectId, width, height, lightingReference });
  await writePhotoFile(files, image.path, photo.fileName);
  return photo;
}

/**
 * Stores `source`, which is `{image, lightingReference?}`, and returns the photo record. The file is
 * written before the record. Rejects with AppError 'photoLimitReached', 'storageFull' or
 * 'photoSaveFailed', and then saves nothing.
 */
export async function addPhoto({ stores, files }, projectId, source) {
  if (!canAddPhoto(stores.projects.getState(), projectId)) {
    throw new AppError('photoLimitReached', `Project ${projectId} has ${MAX_PHOTO_COUNT} photos`, {
      details: { limit: MAX_PHOTO_COUNT },
    });
  }
  const photo = await preparePhoto(files, projectId, source);
  stores.projects.getState().insertPhoto(photo);
  return photo;
}
