// Generates the native projects in a temporary directory and checks what their manifests ask for.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, globSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';

import { AndroidConfig } from 'expo/config-plugins';

const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'CAMERA',
  // expo-screen-capture registers a callback at startup, which throws without it on Android 14.
  'DETECT_SCREEN_CAPTURE',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'SCHEDULE_EXACT_ALARM',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
].map((name) => `android.permission.${name}`);

const EXPECTED_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSFaceIDUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const DEV_CLIENT_USAGE_KEY = 'NSLocalNetworkUsageDescription';

const APP_MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const INFO_PLIST_PATH = 'ios/Vezne/Info.plist';

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'vezne-prebuild-'));

function readProjectFile(relativePath) {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

async function readAndroidManifest(relativePath) {
  const manifestPath = path.join(projectDirectory, relativePath);
  return (await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath)).manifest;
}

/** Merge the app's permissions with those of the npm packages, as Gradle does. */
async function listAndroidPermissions() {
  const libraryPaths = globSync('node_modules/{*,@*/*}/android/src/main/AndroidManifest.xml');
  const manifests = await Promise.all(
    [APP_MANIFEST_PATH, ...libraryPaths].map(readAndroidManifest),
  );
  const permissions = manifests.flatMap((manifest) => manifest['uses-permission'] ?? []);
  const removed = permissions.filter(({ $: attributes }) => attributes['tools:node'] === 'remove');
  const collectNames = (elements) =>
    new Set(elements.map(({ $: attributes }) => attributes['android:name']));
  return [...collectNames(permissions).difference(collectNames(removed))].sort();
}

function listUsageKeys(relativePath) {
  return readProjectFile(relativePath)
    .match(/NS\w+UsageDescription/g)
    .sort();
}

before(() => {
  for (const name of ['app.config.js', 'package.json', 'assets']) {
    cpSync(path.join('mobile', name), path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(
    path.resolve('node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  const template = path.resolve('node_modules/expo/template.tgz');
  execFileSync('npx', ['expo', 'prebuild', '--no-install', '--template', template], {
    cwd: projectDirectory,
    env: {
      ...process.env,
      CI: 'true',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: 'https://api.vezne.example',
    },
  });
});

after(() => rmSync(projectDirectory, { recursive: true }));

test('Android declares only the permissions that the app uses', async () => {
  assert.deepEqual(await listAndroidPermissions(), EXPECTED_ANDROID_PERMISSIONS);
});

test('Android backup is off', async () => {
  const [application] = (await readAndroidManifest(APP_MANIFEST_PATH)).application;
  assert.equal(application.$['android:allowBackup'], 'false');
});

test('the barcode scanner is left out of both builds', () => {
  assert.match(readProjectFile('android/gradle.properties'), /barcode-scanner-enabled=false/);
  assert.match(readProjectFile('ios/Podfile.properties.json'), /barcode-scanner-enabled": "false"/);
});

test('the document scanner is left out of the Android build', () => {
  assert.match(readProjectFile('android/gradle.properties'), /document-scanner-enabled=false/);
});

test('both apps can detect WhatsApp', () => {
  assert.match(readProjectFile(APP_MANIFEST_PATH), /<queries>.*scheme="whatsapp".*<\/queries>/s);
  assert.match(
    readProjectFile(INFO_PLIST_PATH),
    /QueriesSchemes<\/key>\s*<array>\s*<string>whatsapp</,
  );
});

test('iOS declares only the usage texts that the app needs', () => {
  const releaseKeys = listUsageKeys(INFO_PLIST_PATH).filter((key) => key !== DEV_CLIENT_USAGE_KEY);
  assert.deepEqual(releaseKeys, EXPECTED_USAGE_KEYS);
});

test('an iOS release build strips the usage text of the development client', () => {
  assert.match(
    readProjectFile('ios/Vezne.xcodeproj/project.pbxproj'),
    /Strip Local Network Keys for Release/,
  );
});

for (const language of ['en', 'tr']) {
  test(`iOS has every usage text in ${language}`, () => {
    const stringsPath = `ios/Vezne/Supporting/${language}.lproj/InfoPlist.strings`;
    assert.deepEqual(listUsageKeys(stringsPath), EXPECTED_USAGE_KEYS);
  });
}

test('the only iOS entitlement is the passkey domain of EXPO_PUBLIC_API_URL', () => {
  const entitlements = readProjectFile('ios/Vezne/Vezne.entitlements');
  assert.deepEqual(entitlements.match(/(?<=<(key|string)>)[^<]+/g), [
    'com.apple.developer.associated-domains',
    'webcredentials:api.vezne.example',
  ]);
});
