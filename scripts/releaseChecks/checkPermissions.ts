// usage: checkPermissions.ts PREBUILT_PROJECT_DIRECTORY
// Fails when the native projects of `expo prebuild` ask for anything that the app does not use.
import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import packageManifest from '@/package.json';

const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'VIBRATE',
];
// expo-dev-launcher adds the local network key, with a build phase that removes it from release builds.
const EXPECTED_USAGE_KEYS = ['NSCameraUsageDescription', 'NSLocalNetworkUsageDescription'];

function readProjectFile(relativePath: string): string {
  return readFileSync(path.resolve(process.argv[2], relativePath), 'utf8');
}

/** Gradle merges each library's manifest into the app's, less the permissions that the app's removes. */
function listAndroidPermissions(): string[] {
  const libraryManifestPaths = Object.keys(packageManifest.dependencies)
    .map((name) => path.resolve('node_modules', name, 'android/src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath));
  const elements = ['android/app/src/main/AndroidManifest.xml', ...libraryManifestPaths].flatMap(
    (manifestPath) => readProjectFile(manifestPath).match(/<uses-permission[^>]*>/g) ?? [],
  );
  const getName = (element: string): string => /android:name="[^"]*?(\w+)"/.exec(element)?.[1] ?? element;
  const removedNames = elements.filter((element) => element.includes('tools:node="remove"')).map(getName);
  return [...new Set(elements.map(getName))].filter((name) => !removedNames.includes(name)).sort();
}

assert.deepEqual(listAndroidPermissions(), EXPECTED_ANDROID_PERMISSIONS);

const infoPlist = readProjectFile('ios/Fourmark/Info.plist');
assert.deepEqual(infoPlist.match(/\w+UsageDescription|UIBackgroundModes/g)?.sort(), EXPECTED_USAGE_KEYS);
assert.match(readProjectFile('ios/Fourmark.xcodeproj/project.pbxproj'), /Strip Local Network Keys/);
for (const language of ['en', 'tr']) {
  assert.match(
    readProjectFile(`ios/Fourmark/Supporting/${language}.lproj/InfoPlist.strings`),
    /NSCameraUsageDescription/,
  );
}
console.log('The Android manifest and the iOS plist ask only for what the app uses');
