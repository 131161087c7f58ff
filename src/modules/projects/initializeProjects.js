import { getPhotoDirectory, removePhotoFiles } from './photoFiles';

const DEFAULT_CATEGORY_KEYS = ['army', 'character', 'vehicle', 'terrain', 'displayPiece'];

function addDefaultCategories(stores, translate) {
  for (const key of DEFAULT_CATEGORY_KEYS) {
    stores.categories.getState().addCategory(translate(`projects.defaultCategories.${key}`));
  }
}

/** A file without a record may belong to a record that was unreadable, now or at an earlier start. */
async function isEveryPhotoRecordLoaded(persistence) {
  return (
    persistence.loadStatus.projects === 'intact' && !(await persistence.hasDamagedCopy('projects'))
  );
}

async function removeOrphanPhotoFiles(stores, files) {
  const fileNames = await files.listFiles(getPhotoDirectory(files));
  const usedFileNames = new Set(stores.projects.getState().photos.map(photo => photo.fileName));
  await removePhotoFiles(
    files,
    fileNames.filter(fileName => !usedFileNames.has(fileName)),
  );
}

/** Runs once after the stores are loaded, before any photo can be added. */
export async function initializeProjects({ stores, files, translate }) {
  if (stores.persistence.loadStatus.categories === 'missing') {
    addDefaultCategories(stores, translate);
  }
  try {
    await files.makeDirectory(getPhotoDirectory(files));
    if (await isEveryPhotoRecordLoaded(stores.persistence)) {
      await removeOrphanPhotoFiles(stores, files);
    }
  } catch {
    // Clean-up is repeated at the next start, and must not keep the app from opening.
  }
}
