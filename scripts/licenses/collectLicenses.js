import fs from 'node:fs';
import path from 'node:path';
import sortBy from 'lodash/sortBy';

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const LICENSE_FILE_PATTERN = /^licen[cs]e/i;
const FONTS = [
  { name: 'Bricolage Grotesque', fileName: 'BricolageGrotesque-OFL.txt' },
  { name: 'Inter', fileName: 'Inter-OFL.txt' },
];

/** Listed as dependencies of runtime packages, but used only at build time or on other platforms. */
const UNSHIPPED_PACKAGE_PATTERNS = [
  /^@babel\/(?!runtime$)/,
  /^@(types|webgpu|jridgewell)\//,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^(babel-plugin-.*|commander|metro-source-map|react-devtools-core|tinyglobby|ws|yargs)$/,
  /^react-native-skia-apple-(macos|tvos)$/,
];

export const OUTPUT_PATH = path.join(PROJECT_ROOT, 'assets/licenses/appLicenses.json');

function readText(...segments) {
  return fs
    .readFileSync(path.join(PROJECT_ROOT, ...segments), 'utf8')
    .replaceAll('\r', '')
    .trim();
}

/** Returns the lock file key of the copy of `name` that the package at `parentKey` loads. */
function resolvePackageKey(packages, parentKey, name) {
  const key = path.posix.join(parentKey, 'node_modules', name);
  if (packages[key] || parentKey === '.') return key;
  return resolvePackageKey(packages, path.posix.dirname(parentKey), name);
}

function listRuntimePackageKeys(packages) {
  const keysByName = new Map();
  function visitDependencies(parentKey) {
    for (const name of Object.keys(packages[parentKey].dependencies ?? {})) {
      if (keysByName.has(name) || UNSHIPPED_PACKAGE_PATTERNS.some(pattern => pattern.test(name)))
        continue;
      keysByName.set(name, resolvePackageKey(packages, parentKey, name));
      visitDependencies(keysByName.get(name));
    }
  }
  visitDependencies('');
  return [...keysByName.values()];
}

/** `text` is null for a package that is published without a licence file. */
function readPackageLicense(packageKey) {
  const { name, license } = JSON.parse(readText(packageKey, 'package.json'));
  const fileName = fs
    .readdirSync(path.join(PROJECT_ROOT, packageKey))
    .find(file => LICENSE_FILE_PATTERN.test(file));
  return {
    name,
    licenseName: license,
    url: `https://www.npmjs.com/package/${name}`,
    text: fileName ? readText(packageKey, fileName) : null,
  };
}

/** Returns `{fonts, libraries}`, the notices that the Licences screen shows. */
export function collectLicenses() {
  const { packages } = JSON.parse(readText('package-lock.json'));
  return {
    fonts: FONTS.map(({ name, fileName }) => ({
      name,
      licenseName: 'OFL-1.1',
      text: readText('assets/fonts', fileName),
    })),
    libraries: sortBy(listRuntimePackageKeys(packages).map(readPackageLicense), 'name'),
  };
}
