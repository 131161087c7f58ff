import { writeFile } from '@dr.pogodin/react-native-fs';
import { Skia } from '@shopify/react-native-skia';
import { Images } from 'react-native-nitro-image';
import { AppError } from '../../utils/AppError';
import { files } from '../files';
import { convertPathToUri } from '../fileUri';
import { createTemporaryPath } from '../temporaryFiles';
import { rasterizeImage } from './rasterizeImage';
import { runWithDisposal } from './runWithDisposal';

const TRANSCODING_QUALITY = 100;

async function rasterizeFile(path) {
  const data = await Skia.Data.fromURI(convertPathToUri(path));
  return runWithDisposal(track => rasterizeImage(track(data)));
}

// Skia has no HEIC or AVIF codec, so the operating system converts such a file to JPEG.
async function rasterizeTranscodedFile(path) {
  const jpegPath = await createTemporaryPath('.jpg');
  const image = await Images.loadFromFileAsync(path);
  try {
    await image.saveToFileAsync(jpegPath, 'jpg', TRANSCODING_QUALITY);
    return await rasterizeFile(jpegPath);
  } finally {
    image.dispose();
    await files.remove(jpegPath);
  }
}

async function rasterizeAnyFormat(path) {
  try {
    return await rasterizeFile(path).catch(() => rasterizeTranscodedFile(path));
  } catch (error) {
    throw new AppError('imageUnreadable', `Decoding ${path} failed.`, { cause: error });
  }
}

async function writeTemporaryJpeg(jpegBase64) {
  const path = await createTemporaryPath('.jpg');
  try {
    await writeFile(path, jpegBase64, 'base64');
    return path;
  } catch (error) {
    await files.remove(path);
    throw new AppError('storageWriteFailed', `Writing ${path} failed.`, { cause: error });
  }
}

/**
 * Resolves with an upright sRGB image: lossless RGBA `pixels` for sampling, and a new JPEG without
 * EXIF data at `path` and `uri` for display. The caller removes that file.
 */
async function decodeImage(sourcePath) {
  // On Android, Data.fromURI never settles for a missing file.
  if (!(await files.exists(sourcePath))) {
    throw new AppError('imageMissing', `${sourcePath} does not exist.`);
  }
  const { jpegBase64, ...image } = await rasterizeAnyFormat(sourcePath);
  const path = await writeTemporaryJpeg(jpegBase64);
  return { ...image, path, uri: convertPathToUri(path) };
}

export const imageDecoder = { decodeImage };
