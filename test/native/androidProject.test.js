import { name as appName } from '../../app.json';
import { readProjectFile } from './readProjectFile';

const MAIN_DIRECTORY = 'android/app/src/main';
const mainManifest = readProjectFile(`${MAIN_DIRECTORY}/AndroidManifest.xml`);
const releaseManifest = readProjectFile('android/app/src/release/AndroidManifest.xml');
const buildScript = readProjectFile('android/app/build.gradle');

function findPermissions(manifest, attributes) {
  const pattern = new RegExp(`"android\\.permission\\.(\\w+)" ${attributes}/>`, 'g');
  return [...manifest.matchAll(pattern)].map(([, permission]) => permission);
}

test('a release build removes the network and storage permissions that libraries merge in', () => {
  const removedPermissions = findPermissions(
    mainManifest + releaseManifest,
    'tools:node="remove" ',
  );

  expect(removedPermissions.sort()).toEqual([
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('the app declares only the camera permission and, for Metro, the network permission', () => {
  expect(findPermissions(mainManifest, '')).toEqual(['CAMERA', 'INTERNET']);
});

test.each(['camera', 'camera.autofocus'])('the %s feature is optional', feature => {
  expect(mainManifest).toContain(`"android.hardware.${feature}" android:required="false"`);
});

test('backup is disabled', () => {
  expect(mainManifest).toContain('android:allowBackup="false"');
  expect(mainManifest).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
});

test('predictive back is not enabled before Android 16, where it bypasses BackHandler', () => {
  expect(mainManifest).not.toContain('enableOnBackInvokedCallback="true"');
});

test('edge-to-edge is on, with the soft input mode that KeyboardAvoidingView needs', () => {
  expect(readProjectFile('android/gradle.properties')).toContain('edgeToEdgeEnabled=true');
  expect(mainManifest).toContain('android:windowSoftInputMode="adjustResize"');
});

test('only the debug build type uses the debug key', () => {
  expect(buildScript.match(/signingConfigs\.debug/g)).toHaveLength(1);
  expect(buildScript).toContain('debug { signingConfig signingConfigs.debug }');
  expect(buildScript).toContain('if (hasUploadKey) { signingConfig signingConfigs.release }');
});

test('the fonts are packaged as assets', () => {
  expect(buildScript).toContain('assets.srcDir "../../assets"');
});

test('MainActivity starts the component that index.js registers', () => {
  const activity = readProjectFile(`${MAIN_DIRECTORY}/java/com/paintloupe/app/MainActivity.kt`);

  expect(activity).toContain(`getMainComponentName(): String = "${appName}"`);
});
