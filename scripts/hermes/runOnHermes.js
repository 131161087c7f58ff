import { execFileSync, spawnSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { CATALOG_PATH, PROJECT_DIRECTORY } from '../catalog/catalogPaths';

const BUILD_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build');
const PAINT_LIST_DIRECTORY = path.join(PROJECT_DIRECTORY, 'test/fixtures/paint-lists');
const HERMES_PATH = path.join(
  path.dirname(require.resolve('hermes-engine-cli/package.json')),
  { darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin' }[process.platform],
  'hermes',
);
const SUITE_TIMEOUT_MS = 10 * 60 * 1000;

function selectSuiteNames(suiteDirectory, requestedNames) {
  const suiteNames = fs.readdirSync(suiteDirectory).map(name => path.basename(name, '.js'));
  const unknownName = requestedNames.find(name => !suiteNames.includes(name));
  if (unknownName) {
    throw new Error(`Unknown suite "${unknownName}". Expected one of: ${suiteNames.join(', ')}.`);
  }
  return requestedNames.length > 0 ? requestedNames : suiteNames;
}

/** Bundles the suites with the app's own Metro and Babel configuration, in release mode. */
function bundleSuites(suiteDirectory, suiteNames, outputDirectory) {
  const entryPath = path.join(outputDirectory, 'entry.js');
  const bundlePath = path.join(outputDirectory, 'bundle.js');
  const formatRequire = (...segments) => `require(${JSON.stringify(path.join(...segments))})`;
  const loaders = suiteNames.map(name => `'${name}': () => ${formatRequire(suiteDirectory, name)}`);
  fs.writeFileSync(
    entryPath,
    `${formatRequire(__dirname, 'startSuite')}.startSuite({${loaders}});`,
  );
  execFileSync(
    process.execPath,
    [
      path.join(PROJECT_DIRECTORY, 'node_modules/react-native/cli.js'),
      ...['bundle', '--platform=android', '--dev=false', '--minify=false', '--max-workers=1'],
      ...['--entry-file', entryPath, '--bundle-output', bundlePath],
    ],
    { cwd: PROJECT_DIRECTORY, stdio: 'pipe' },
  );
  return fs.readFileSync(bundlePath, 'utf8');
}

function readInputs() {
  const paintListEntries = fs
    .readdirSync(PAINT_LIST_DIRECTORY)
    .map(name => [name, [...fs.readFileSync(path.join(PAINT_LIST_DIRECTORY, name))]]);
  return {
    catalogJson: fs.readFileSync(CATALOG_PATH, 'utf8'),
    paintListBytes: Object.fromEntries(paintListEntries),
  };
}

function runScript(scriptPath) {
  const { stdout, stderr, error } = spawnSync(HERMES_PATH, ['-O', '-w', scriptPath], {
    encoding: 'utf8',
    timeout: SUITE_TIMEOUT_MS,
  });
  if (error) return { error: `Hermes failed: ${error.message}` };
  const lines = stdout.trimEnd().split('\n');
  const outcomeLine = lines.findLast(line => /^\{"(results|error)":/.test(line));
  lines.filter(line => line && line !== outcomeLine).forEach(line => console.log(line));
  return outcomeLine ? JSON.parse(outcomeLine) : { error: stderr || 'runSuite gave no result.' };
}

/**
 * Runs the `runSuite({catalogData, paintListFiles})` export of each named file in `suiteDirectory`
 * (all of them if `requestedNames` is empty), each in its own Hermes process.
 * Yields `{suiteName, results}` or `{suiteName, error}`.
 */
export function* runOnHermes(suiteDirectory, requestedNames) {
  const suiteNames = selectSuiteNames(suiteDirectory, requestedNames);
  const inputs = readInputs();
  // Metro resolves only files inside the project, so the system's temporary directory is no use.
  fs.mkdirSync(BUILD_DIRECTORY, { recursive: true });
  const outputDirectory = fs.mkdtempSync(path.join(BUILD_DIRECTORY, 'hermes-'));
  try {
    const bundle = bundleSuites(suiteDirectory, suiteNames, outputDirectory);
    for (const suiteName of suiteNames) {
      const scriptPath = path.join(outputDirectory, 'script.js');
      const job = JSON.stringify({ suiteName, ...inputs });
      fs.writeFileSync(scriptPath, `var hermesJob = ${job};${bundle}`);
      yield { suiteName, ...runScript(scriptPath) };
    }
  } finally {
    fs.rmSync(outputDirectory, { recursive: true });
  }
}
