import assert from 'node:assert/strict';
import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { before, test } from 'node:test';

import { dependencies } from '../package.json';
import { createTemporaryDirectory, ROOT_DIRECTORY, runExpo } from './runExpo';

const ANDROID_PERMISSION_REASONS = {
  ACCESS_NETWORK_STATE: 'offline detection',
  ACCESS_WIFI_STATE: 'offline detection',
  CAMERA: 'progress photos',
  FOREGROUND_SERVICE: "expo-video's background playback option, which AirPlay needs",
  FOREGROUND_SERVICE_MEDIA_PLAYBACK: "expo-video's background playback option, which AirPlay needs",
  INTERNET: 'the API and video',
  POST_NOTIFICATIONS: 'reminders',
  READ_CALENDAR: 'choosing the calendar for planned sessions',
  READ_EXTERNAL_STORAGE: 'progress photos, up to Android 12',
  RECEIVE_BOOT_COMPLETED: 'reminders after a restart',
  VIBRATE: 'haptics',
  WRITE_CALENDAR: 'planned sessions',
  WRITE_EXTERNAL_STORAGE: 'the camera, up to Android 9',
};

const MANIFEST_PATH = 'src/main/AndroidManifest.xml';
const projectDirectory = createTemporaryDirectory();
const readGeneratedFile = (file: string) => readFileSync(path.join(projectDirectory, file), 'utf8');

before(() => {
  for (const entry of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(path.join(ROOT_DIRECTORY, entry), path.join(projectDirectory, entry), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(ROOT_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
  );
  runExpo(['prebuild', '--no-install'], projectDirectory);
});

/** Merges the app's manifest with those of its direct dependencies, as Gradle would. */
function listAndroidPermissions(): string[] {
  const libraryManifests = Object.keys(dependencies)
    .map((name) => `node_modules/${name}/android/${MANIFEST_PATH}`)
    .filter((file) => existsSync(path.join(projectDirectory, file)));
  const declarations = [`android/app/${MANIFEST_PATH}`, ...libraryManifests].flatMap((file) => [
    ...readGeneratedFile(file).matchAll(/<uses-permission[^>]*permission\.(\w+)"[^>]*>/g),
  ]);
  const names = new Set(declarations.map(([, name = '']) => name));
  for (const [element, name = ''] of declarations) {
    if (element.includes('tools:node="remove"')) names.delete(name);
  }
  return [...names].sort();
}

function listIosUsageDescriptions(): RegExpExecArray[] {
  const pattern = /<key>NS(\w+)UsageDescription<\/key>\s*<string>(.*)<\/string>/g;
  return [...readGeneratedFile('ios/Fernwell/Info.plist').matchAll(pattern)];
}

test('Android declares exactly the permissions that have a reason', () => {
  assert.deepEqual(listAndroidPermissions(), Object.keys(ANDROID_PERMISSION_REASONS));
});

test('iOS asks only for the calendar, the camera, the local network and photos', () => {
  assert.deepEqual(
    listIosUsageDescriptions().map(([, name]) => name),
    ['CalendarsFullAccess', 'Calendars', 'Camera', 'LocalNetwork', 'PhotoLibrary'],
  );
});

test("every iOS usage description is Fernwell's own", () => {
  for (const [, , description = ''] of listIosUsageDescriptions())
    assert.match(description, /^Fernwell /);
});

test('iOS has no push entitlement', () => {
  assert.doesNotMatch(readGeneratedFile('ios/Fernwell/Fernwell.entitlements'), /aps-environment/);
});
