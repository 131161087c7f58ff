import { removePhotoFiles } from './photoFiles';
import { getProjectPhotos } from './projectSelectors';

/** If the write fails, stored records still name these files, so they stay until start-up. */
async function removeFilesAfterWrite({ stores, files }, photos) {
  if (await stores.persistence.flush()) {
    await removePhotoFiles(
      files,
      photos.map(photo => photo.fileName),
    );
  }
}

export async function deletePhoto({ stores, files }, photo) {
  stores.projects.getState().removePhoto(photo.id);
  await removeFilesAfterWrite({ stores, files }, [photo]);
}

/** Deletes a project with its palette, its photo records and then their files. */
export async function deleteProject({ stores, files }, projectId) {
  const photos = getProjectPhotos(stores.projects.getState(), projectId);
  stores.projects.getState().removeProject(projectId);
  await removeFilesAfterWrite({ stores, files }, photos);
}

/** Both stores change in one synchronous run, so they are written in one transaction. */
export function deleteCategory(stores, categoryId) {
  stores.projects.getState().clearCategory(categoryId);
  stores.categories.getState().removeCategory(categoryId);
}
