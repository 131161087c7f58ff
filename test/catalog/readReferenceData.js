import fs from 'node:fs';
import path from 'node:path';
import { PROJECT_DIRECTORY } from '../../scripts/catalog/catalogPaths';

/** Returns a parsed JSON file of third-party reference data, which is not in the repository. */
export function readReferenceData(fileName) {
  const directory = process.env.REFERENCE_DATA_DIRECTORY || '../shared/test-data';
  const filePath = path.resolve(PROJECT_DIRECTORY, directory, fileName);
  if (!fs.existsSync(filePath)) {
    throw new Error(
      `${filePath} does not exist. Set REFERENCE_DATA_DIRECTORY to the directory that holds it.`,
    );
  }
  return JSON.parse(fs.readFileSync(filePath, 'utf8'));
}
