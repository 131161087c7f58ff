import { name as appName } from '../../app.json';
import { version } from '../../package.json';
import { FONT_FILE_NAMES, readProjectFile } from './readProjectFile';

const USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const infoPlist = readProjectFile('ios/Paintloupe/Info.plist');
const project = readProjectFile('ios/Paintloupe.xcodeproj/project.pbxproj');

function findValues(text, pattern) {
  return [...text.matchAll(pattern)].map(([, value]) => value);
}

function getPlistArray(key) {
  const [arrayContent] = findValues(infoPlist, RegExp(`${key}</key> <array>(.*?)</array>`, 'g'));
  return findValues(arrayContent, /<string>(.*?)<\/string>/g);
}

function getBuildPhaseFiles(phase) {
  return findValues(project, RegExp(`/\\* (\\S+) in ${phase} \\*/,`, 'g'));
}

test('UIAppFonts lists every font in assets/fonts', () => {
  expect(getPlistArray('UIAppFonts')).toEqual(FONT_FILE_NAMES);
});

test('the fonts, usage strings and privacy manifest are in the resources phase', () => {
  expect(getBuildPhaseFiles('Resources')).toEqual(
    expect.arrayContaining([...FONT_FILE_NAMES, 'InfoPlist.strings', 'PrivacyInfo.xcprivacy']),
  );
});

test('Info.plist has a non-empty string for exactly the expected usage keys', () => {
  expect(findValues(infoPlist, /(\w+UsageDescription)<\/key> <string>\w/g)).toEqual(USAGE_KEYS);
});

test.each(['en', 'es'])('%s.lproj translates every usage key', language => {
  const strings = readProjectFile(`ios/Paintloupe/${language}.lproj/InfoPlist.strings`);

  expect(findValues(strings, /"(\w+)" = "[^"]+";/g)).toEqual(USAGE_KEYS);
});

test('an iPhone is locked to portrait and an iPad has all four orientations', () => {
  expect(getPlistArray('UISupportedInterfaceOrientations')).toEqual([
    'UIInterfaceOrientationPortrait',
  ]);
  expect(getPlistArray('UISupportedInterfaceOrientations~ipad')).toHaveLength(4);
});

test('SceneDelegate is compiled, declared and starts the component that index.js registers', () => {
  expect(getBuildPhaseFiles('Sources')).toContain('SceneDelegate.swift');
  expect(infoPlist).toContain('<string>$(PRODUCT_MODULE_NAME).SceneDelegate</string>');
  expect(readProjectFile('ios/Paintloupe/SceneDelegate.swift')).toContain(
    `withModuleName: "${appName}"`,
  );
});

test('the privacy manifest declares the disk space reason and no collected data', () => {
  const privacyManifest = readProjectFile('ios/Paintloupe/PrivacyInfo.xcprivacy');

  expect(privacyManifest).toContain('<string>E174.1</string>');
  expect(privacyManifest).toContain('<key>NSPrivacyCollectedDataTypes</key> <array/>');
});

test('every configuration has the deployment target of the Podfile', () => {
  const podfileTargets = findValues(readProjectFile('ios/Podfile'), /platform :ios, '(.*?)'/g);
  const projectTargets = findValues(project, /IPHONEOS_DEPLOYMENT_TARGET = (.*?);/g);

  expect([...new Set(projectTargets)]).toEqual(podfileTargets);
});

test('both configurations have the version of package.json', () => {
  expect(findValues(project, /MARKETING_VERSION = (.*?);/g)).toEqual([version, version]);
});
