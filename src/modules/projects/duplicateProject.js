import { v4 as createUuid } from 'uuid';
import { detachPhoto } from './paletteEntry';
import { getPhotoPath, removePhotoFiles, writePhotoFile } from './photoFiles';
import { createProjectRecord, MAX_PROJECT_NAME_LENGTH } from './project';
import { createPhotoRecord } from './projectPhoto';
import { getProject, getProjectEntries, getProjectPhotos } from './projectSelectors';

/** Returns the new records by original photo id. A photo whose file is missing is left out. */
async function copyPhotos(files, photos, projectId) {
  const copies = new Map();
  try {
    for (const photo of photos) {
      const sourcePath = getPhotoPath(files, photo.fileName);
      if (await files.exists(sourcePath)) {
        const copy = createPhotoRecord({ ...photo, projectId });
        await writePhotoFile(files, sourcePath, copy.fileName);
        copies.set(photo.id, copy);
      }
    }
    return copies;
  } catch (error) {
    await removePhotoFiles(
      files,
      [...copies.values()].map(copy => copy.fileName),
    );
    throw error;
  }
}

/**
 * Stores an active copy of a project, with photo files of its own, and returns it. `nameSuffix` is
 * appended to the name. Rejects like writePhotoFile, and then saves nothing.
 */
export async function duplicateProject({ stores, files }, projectId, nameSuffix) {
  const state = stores.projects.getState();
  const { name, notes, categoryId } = getProject(state, projectId);
  const project = createProjectRecord({
    name: name.slice(0, MAX_PROJECT_NAME_LENGTH - nameSuffix.length) + nameSuffix,
    notes,
    categoryId,
  });
  const photoCopies = await copyPhotos(files, getProjectPhotos(state, projectId), project.id);
  const entries = getProjectEntries(state, projectId).map(entry => {
    const copy = { ...entry, id: createUuid(), projectId: project.id };
    const photo = photoCopies.get(entry.photoId);
    return photo ? { ...copy, photoId: photo.id } : detachPhoto(copy);
  });
  state.insertProject({ project, photos: [...photoCopies.values()], entries });
  return project;
}
