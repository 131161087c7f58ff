import { v4 as createUuid } from 'uuid';

export async function createTemporaryDirectory(files) {
  const directory = `${files.temporaryDirectory}/${createUuid()}`;
  await files.makeDirectory(directory);
  return directory;
}

/** Never rejects: start-up removes whatever is left in the temporary directory. */
export async function removeTemporaryPath(files, path) {
  await files.remove(path).catch(() => {});
}

/** Resolves to the result of `run(directory)`, and removes the directory whatever the outcome. */
export async function runInTemporaryDirectory(files, run) {
  const directory = await createTemporaryDirectory(files);
  try {
    return await run(directory);
  } finally {
    await removeTemporaryPath(files, directory);
  }
}
