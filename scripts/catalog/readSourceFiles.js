import fs from 'node:fs';
import path from 'node:path';
import { AppError } from '../../src/utils/AppError';
import { computeSha256 } from './computeSha256';
import { writeFileAtomically } from './writeFileAtomically';

const DOWNLOAD_TIMEOUT_MS = 30000;

function verifyChecksum(content, expectedChecksum, location) {
  const checksum = computeSha256(content);
  if (checksum !== expectedChecksum) {
    throw new AppError(
      'sourceInvalid',
      `${location} has SHA-256 ${checksum}; sourceManifest.json expects ${expectedChecksum}.`,
    );
  }
}

function readLocalFile({ directory }, fileName, checksum) {
  const filePath = path.join(directory, fileName);
  if (!fs.existsSync(filePath)) {
    throw new AppError('sourceUnavailable', `The catalog source file ${filePath} does not exist.`);
  }
  const content = fs.readFileSync(filePath);
  verifyChecksum(content, checksum, filePath);
  return content;
}

async function downloadFile({ directory, url }, fileName) {
  try {
    const response = await fetch(`${url}/${fileName}`, {
      signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS),
    });
    if (!response.ok) {
      throw new Error(`HTTP status ${response.status}`);
    }
    return Buffer.from(await response.arrayBuffer());
  } catch (error) {
    throw new AppError(
      'sourceUnavailable',
      `No catalog source: ${directory} does not exist, and the download of ${url}/${fileName} ` +
        `failed (${error.cause?.code ?? error.message}). Connect to the internet, or set ` +
        'CATALOG_SOURCE_DIRECTORY to a copy of the pinned files.',
      { cause: error },
    );
  }
}

async function readRemoteFile(source, fileName, checksum) {
  const cachePath = path.join(source.cacheDirectory, fileName);
  const cachedContent = fs.existsSync(cachePath) && fs.readFileSync(cachePath);
  if (cachedContent && computeSha256(cachedContent) === checksum) {
    return cachedContent;
  }
  const content = await downloadFile(source, fileName);
  verifyChecksum(content, checksum, `${source.url}/${fileName}`);
  writeFileAtomically(cachePath, content);
  return content;
}

/**
 * Returns the verified text of every file in `source.manifest`. The files come from
 * `source.directory` if it exists, and otherwise from `source.url` through `source.cacheDirectory`.
 * Throws AppError 'sourceUnavailable' or 'sourceInvalid'.
 */
export async function readSourceFiles(source) {
  const readFile = fs.existsSync(source.directory) ? readLocalFile : readRemoteFile;
  const texts = [];
  for (const [fileName, checksum] of Object.entries(source.manifest.checksums)) {
    const content = await readFile(source, fileName, checksum);
    texts.push(content.toString('utf8'));
  }
  return texts;
}
