import { memoizeByReference } from '../../utils/memoizeByReference';
import { canAddPhoto, preparePhoto } from './addPhoto';
import { getPhoto, getProject } from './projectSelectors';

/** For one decoded image: the id of its stored photo in each project that it was saved to. */
const getPhotoIdsByProjectId = memoizeByReference(() => new Map());

function findStoredPhoto(state, projectId, source) {
  const originalPhoto = source.projectId === projectId ? getPhoto(state, source.photoId) : null;
  return originalPhoto ?? getPhoto(state, getPhotoIdsByProjectId(source.image).get(projectId));
}

/**
 * Adds entry `drafts` to `project`, together with the photo that they were sampled from.
 * Rejects like addPhoto if the photo cannot be written, and then saves nothing.
 *
 * @param project a stored project, or a record from createProjectRecord, which is inserted too.
 * @param source null, or `{image, lightingReference, projectId?, photoId?}`; the ids name the
 *   project photo that `image` was decoded from.
 * @returns `{isPhotoSkipped}`, true when the project is at its photo limit.
 */
export async function saveToProject({ stores, files }, project, drafts, source) {
  const getState = stores.projects.getState;
  const storedPhoto = source && findStoredPhoto(getState(), project.id, source);
  const newPhoto =
    source && !storedPhoto && canAddPhoto(getState(), project.id)
      ? await preparePhoto(files, project.id, source)
      : null;

  if (!getProject(getState(), project.id)) {
    getState().insertProject({ project, photos: [], entries: [] });
  }
  if (newPhoto) {
    getState().insertPhoto(newPhoto);
    getPhotoIdsByProjectId(source.image).set(project.id, newPhoto.id);
  } else if (storedPhoto && source.lightingReference) {
    getState().setPhotoLightingReference(storedPhoto.id, source.lightingReference);
  }
  const photoId = (storedPhoto ?? newPhoto)?.id ?? null;
  getState().addEntries(
    project.id,
    drafts.map(draft => ({ ...draft, photoId })),
  );
  return { isPhotoSkipped: Boolean(source) && photoId === null };
}
