import { AppError } from '../../src/utils/AppError';
import { writeTemporaryFile } from './writeTemporaryFile';

/** The `imageDecoder` service. `decodeBytes` gives `{width, height, pixels, jpegBytes}`. */
export function createImageDecoder(files, decodeBytes) {
  async function decodeFile(sourcePath) {
    if (!(await files.exists(sourcePath))) {
      throw new AppError('imageMissing', `No file at "${sourcePath}"`);
    }
    try {
      return await decodeBytes(await files.readBytes(sourcePath));
    } catch (cause) {
      throw new AppError('imageUnreadable', `Cannot decode "${sourcePath}"`, { cause });
    }
  }

  async function decodeImage(sourcePath) {
    const { width, height, pixels, jpegBytes } = await decodeFile(sourcePath);
    const path = await writeTemporaryFile(files, 'decoded.jpg', jpegBytes);
    return { uri: files.getFileUri(path), path, width, height, pixels };
  }

  return { decodeImage };
}
