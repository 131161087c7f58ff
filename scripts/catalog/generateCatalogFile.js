import { load as parseYaml } from 'js-yaml';
import fs from 'node:fs';
import { computeSha256 } from './computeSha256';
import { convertSourceToCatalog } from './convertSourceToCatalog';
import { readSourceFiles } from './readSourceFiles';
import { validateCatalogRecords } from './validateCatalogRecords';
import { writeFileAtomically } from './writeFileAtomically';

function readFileOrEmpty(filePath) {
  return fs.existsSync(filePath) ? fs.readFileSync(filePath, 'utf8') : '';
}

/**
 * Writes the catalog to `outputPath` and returns its data, or returns null if the file is up to
 * date. The stamp beside the file hashes the manifest, the build code and the output, so that a
 * damaged output is rebuilt too.
 */
export async function generateCatalogFile({ source, buildCodePaths, outputPath }) {
  const stampPath = `${outputPath}.stamp`;
  const inputs = [JSON.stringify(source.manifest), ...buildCodePaths.map(readFileOrEmpty)];
  if (readFileOrEmpty(stampPath) === computeSha256(...inputs, readFileOrEmpty(outputPath))) {
    return null;
  }

  const brandFiles = (await readSourceFiles(source)).map(text => parseYaml(text));
  const catalogData = convertSourceToCatalog(brandFiles, source.manifest);
  validateCatalogRecords(catalogData.paints);

  const output = JSON.stringify(catalogData);
  writeFileAtomically(outputPath, output);
  writeFileAtomically(stampPath, computeSha256(...inputs, output));
  return catalogData;
}
