import { unzipSync, zipSync } from 'fflate';
import { AppError } from '../../src/utils/AppError';
import { getParentPath } from './createMemoryFiles';

/** The `archive` service: real zip files inside a `createMemoryFiles` file system. */
export function createZipArchive(files) {
  async function readArchive(archivePath, options) {
    try {
      return unzipSync(await files.readBytes(archivePath), options);
    } catch (cause) {
      throw new AppError('archiveUnreadable', `Cannot read archive "${archivePath}"`, { cause });
    }
  }

  async function createArchive(sourceDirectory, archivePath, onProgress) {
    try {
      const bytesByPath = {};
      for (const { relativePath, isDirectory } of await files.listDescendants(sourceDirectory)) {
        if (isDirectory) bytesByPath[`${relativePath}/`] = new Uint8Array();
        else
          bytesByPath[relativePath] = await files.readBytes(`${sourceDirectory}/${relativePath}`);
      }
      await files.writeBytes(archivePath, zipSync(bytesByPath, { level: 1 }));
    } catch (cause) {
      throw new AppError('archiveFailed', `Cannot create archive "${archivePath}"`, { cause });
    }
    onProgress?.(1);
  }

  async function extractEntry(targetDirectory, entryPath, bytes) {
    if (entryPath.split('/').includes('..')) {
      throw new Error(`Entry "${entryPath}" is outside targetDirectory`);
    }
    const path = `${targetDirectory}/${entryPath}`;
    await files.makeDirectory(getParentPath(path));
    if (!path.endsWith('/')) await files.writeBytes(path, bytes);
  }

  async function extractArchive(archivePath, targetDirectory, onProgress) {
    const entries = Object.entries(await readArchive(archivePath));
    for (const [index, [entryPath, bytes]] of entries.entries()) {
      try {
        await extractEntry(targetDirectory, entryPath, bytes);
      } catch (cause) {
        throw new AppError('archiveFailed', `Cannot extract archive "${archivePath}"`, { cause });
      }
      onProgress?.((index + 1) / entries.length);
    }
  }

  async function listEntries(archivePath) {
    const entries = [];
    // A filter that rejects every entry reads the directory of the archive and inflates nothing.
    function recordEntry({ name, originalSize }) {
      entries.push({ path: name, size: originalSize, isDirectory: name.endsWith('/') });
      return false;
    }
    await readArchive(archivePath, { filter: recordEntry });
    return entries;
  }

  return { createArchive, extractArchive, listEntries };
}
