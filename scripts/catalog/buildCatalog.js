import path from 'node:path';
import { AppError } from '../../src/utils/AppError';
import { CATALOG_PATH, PROJECT_DIRECTORY, SOURCE_CACHE_DIRECTORY } from './catalogPaths';
import { generateCatalogFile } from './generateCatalogFile';
import manifest from './sourceManifest.json';

const SOURCE_URL = `https://raw.githubusercontent.com/WarHub/warhub-catalog/${manifest.commit}/data/paints/brands`;

/** Returns the path of every project module that this script has loaded. */
function getBuildCodePaths() {
  const directories = ['scripts', 'src'].map(name => path.join(PROJECT_DIRECTORY, name, path.sep));
  return Object.keys(require.cache)
    .filter(filePath => directories.some(directory => filePath.startsWith(directory)))
    .sort();
}

async function buildCatalog() {
  const catalogData = await generateCatalogFile({
    outputPath: CATALOG_PATH,
    buildCodePaths: getBuildCodePaths(),
    source: {
      manifest,
      directory: path.resolve(
        PROJECT_DIRECTORY,
        process.env.CATALOG_SOURCE_DIRECTORY || '../shared/catalog-source',
      ),
      cacheDirectory: path.join(SOURCE_CACHE_DIRECTORY, manifest.commit),
      url: SOURCE_URL,
    },
  });
  const outputName = path.relative(PROJECT_DIRECTORY, CATALOG_PATH);
  console.log(
    catalogData
      ? `Wrote ${outputName}: ${catalogData.paints.length} products, ${catalogData.brands.length} brands.`
      : `${outputName} is up to date.`,
  );
}

buildCatalog().catch(error => {
  console.error(error instanceof AppError ? error.message : error);
  const isTolerated = error.code === 'sourceUnavailable' && process.argv.includes('--optional');
  process.exitCode = isTolerated ? 0 : 1;
});
