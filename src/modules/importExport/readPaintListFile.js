import { removeTemporaryPath } from '../storage/temporaryDirectory';
import { assertListSize } from './listLimits';
import { parsePaintList } from './parsePaintList';

/** Resolves to the rows of a `pickDocument` result, and removes its local copy. */
export async function readPaintListFile(files, { path, size }) {
  try {
    assertListSize(size);
    return parsePaintList(await files.readBytes(path));
  } finally {
    await removeTemporaryPath(files, path);
  }
}
