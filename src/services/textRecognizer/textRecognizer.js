import { AppError } from '../../utils/AppError';
import { readImageText } from './readImageText';

/** Resolves with the recognized lines joined by \n, or '' if the image has no text. */
async function recognizeText(path) {
  try {
    return await readImageText(path);
  } catch (error) {
    throw new AppError('recognitionFailed', `Text recognition of ${path} failed.`, {
      cause: error,
    });
  }
}

export const textRecognizer = { recognizeText };
