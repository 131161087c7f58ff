import { removeTemporaryPath } from '../storage/temporaryDirectory';

/** Resolves with the trimmed text in the photo at `path`, and deletes the photo in any case. */
export async function readLabelText({ textRecognizer, files }, path) {
  try {
    return (await textRecognizer.recognizeText(path)).trim();
  } finally {
    await removeTemporaryPath(files, path);
  }
}
