import { launchImageLibrary } from 'react-native-image-picker';
import { AppError } from '../utils/AppError';
import { convertUriToPath } from './fileUri';
import { MAX_IMAGE_DIMENSION } from './imageDecoder/maxImageDimension';
import { moveToTemporaryDirectory, removeCacheEntries } from './temporaryFiles';

// The picker resizes off the JavaScript thread. At quality 1 it does not re-encode a smaller
// image, and with includeExtra unset it needs no photo library permission.
const PICKER_OPTIONS = {
  mediaType: 'photo',
  maxWidth: MAX_IMAGE_DIMENSION,
  maxHeight: MAX_IMAGE_DIMENSION,
  quality: 1,
  assetRepresentationMode: 'compatible',
};

// On Android the picker writes a second, full-size copy with GPS data and never reports its path.
const PICKER_COPY_PATTERN = /^rn_image_picker_lib_temp_/;

async function pickPhoto() {
  const { assets, didCancel, errorCode, errorMessage } = await launchImageLibrary(PICKER_OPTIONS);
  if (didCancel) return null;
  if (errorCode === 'permission') {
    throw new AppError('galleryDenied', 'Photo library access is denied.');
  }
  try {
    if (errorCode) throw new Error(`errorCode is ${errorCode}: ${errorMessage}`);
    return await moveToTemporaryDirectory(convertUriToPath(assets[0].uri));
  } catch (error) {
    throw new AppError('galleryFailed', 'launchImageLibrary returned no file.', { cause: error });
  } finally {
    await removeCacheEntries(PICKER_COPY_PATTERN);
  }
}

export const gallery = { pickPhoto };
