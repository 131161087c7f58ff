// Usage: verifyPlatformOutput.js <output_directory> <platform>. Called by check-bundles.sh.
import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';

const SHARED_NATIVE_PACKAGES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  '@react-native-documents/picker',
  '@shopify/react-native-skia',
  'react-native-gesture-handler',
  'react-native-get-random-values',
  'react-native-haptic-feedback',
  'react-native-image-picker',
  'react-native-localize',
  'react-native-nitro-image',
  'react-native-nitro-modules',
  'react-native-reanimated',
  'react-native-safe-area-context',
  'react-native-screens',
  'react-native-svg',
  'react-native-vision-camera',
  'react-native-worklets',
  'react-native-zip-archive',
];
const ANDROID_ONLY_PACKAGES = [
  '@react-native-ml-kit/text-recognition',
  'react-native-vision-camera-barcode-scanner',
];
const EXPECTED_NATIVE_PACKAGES = {
  android: [...SHARED_NATIVE_PACKAGES, ...ANDROID_ONLY_PACKAGES].sort(),
  ios: SHARED_NATIVE_PACKAGES,
};
const DEVELOPMENT_FILE_PATTERN = /^(dev|scripts|test)\/|\.test\.js$/;
const CATALOG_PATH = 'generated/catalog.json';

const [outputDirectory, platform] = process.argv.slice(2);
const outputPrefix = `${outputDirectory}/${platform}`;
const expectedPackages = EXPECTED_NATIVE_PACKAGES[platform];
const { dependencies } = readJson(`${outputDirectory}/config.json`);
const sourcePaths = readJson(`${outputPrefix}.js.map`).sources.map(source =>
  path.relative('.', source),
);

function readJson(filePath) {
  return JSON.parse(fs.readFileSync(filePath, 'utf8'));
}

function formatFileSize(filePath) {
  return `${(fs.statSync(filePath).size / 1e6).toFixed(2)} MB`;
}

function assertLinkedPackages() {
  const linkedPackages = Object.keys(dependencies).filter(
    name => dependencies[name].platforms[platform],
  );
  assert.deepEqual(linkedPackages.sort(), expectedPackages);
}

// A bundled package that is not linked crashes the app, and an unused one only adds size.
function assertBundledPackages() {
  const bundledPackages = Object.keys(dependencies).filter(name =>
    sourcePaths.some(sourcePath => sourcePath.startsWith(`node_modules/${name}/`)),
  );
  assert.deepEqual(bundledPackages.sort(), expectedPackages);
}

function assertBundledSources() {
  const developmentPaths = sourcePaths.filter(source => DEVELOPMENT_FILE_PATTERN.test(source));
  assert.deepEqual(developmentPaths, []);
  assert.ok(sourcePaths.includes(CATALOG_PATH), `The bundle does not contain ${CATALOG_PATH}.`);
}

function assertCodegenOutput() {
  const generatedPaths = fs.readdirSync(`${outputPrefix}-codegen`, { recursive: true });
  for (const name of expectedPackages) {
    const { codegenConfig } = readJson(`node_modules/${name}/package.json`);
    if (!codegenConfig || codegenConfig.includesGeneratedCode) continue;
    assert.ok(
      generatedPaths.some(generatedPath => generatedPath.includes(codegenConfig.name)),
      `Codegen wrote no ${codegenConfig.name} file for ${name}.`,
    );
  }
}

assertLinkedPackages();
assertBundledPackages();
assertBundledSources();
assertCodegenOutput();
console.log(
  `${platform}: ${expectedPackages.length} native packages, ${sourcePaths.length} modules,`,
  `bundle ${formatFileSize(`${outputPrefix}.js`)},`,
  `bytecode ${formatFileSize(`${outputPrefix}.hbc`)}`,
);
