import { AppError } from '../../utils/AppError';

// Left free after a photo is written, so that its record can be stored too.
const FREE_SPACE_RESERVE_BYTES = 5 * 1024 * 1024;

export function getPhotoDirectory(files) {
  return `${files.documentDirectory}/photos`;
}

export function getPhotoPath(files, fileName) {
  return `${getPhotoDirectory(files)}/${fileName}`;
}

async function hasSpaceForCopy(files, sourcePath) {
  const fileSize = await files.getFileSize(sourcePath);
  return (await files.getFreeSpace()) >= fileSize + FREE_SPACE_RESERVE_BYTES;
}

/**
 * Copies `sourcePath` into the photo directory. `fileName` either holds the complete file or does
 * not exist. Rejects with AppError 'storageFull' or 'photoSaveFailed'.
 */
export async function writePhotoFile(files, sourcePath, fileName) {
  const partialFileName = `${fileName}.partial`;
  try {
    if (!(await hasSpaceForCopy(files, sourcePath))) {
      throw new Error('Free space is below the file size plus the reserve');
    }
    await files.makeDirectory(getPhotoDirectory(files));
    await files.copyFile(sourcePath, getPhotoPath(files, partialFileName));
    await files.moveFile(getPhotoPath(files, partialFileName), getPhotoPath(files, fileName));
  } catch (cause) {
    // The file system reports no reliable disk-full code, so the free space is read again.
    const hasSpace = await hasSpaceForCopy(files, sourcePath).catch(() => true);
    await removePhotoFiles(files, [partialFileName]);
    const code = hasSpace ? 'photoSaveFailed' : 'storageFull';
    throw new AppError(code, `Cannot copy ${sourcePath} to photo file ${fileName}`, { cause });
  }
}

/** Never rejects: a file that cannot be removed is an orphan, which start-up removes. */
export async function removePhotoFiles(files, fileNames) {
  await Promise.allSettled(fileNames.map(fileName => files.remove(getPhotoPath(files, fileName))));
}
