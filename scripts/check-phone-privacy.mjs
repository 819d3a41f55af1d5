// Generates the native projects in a temporary directory, and checks their privacy settings.
import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';

import configPlugins from 'expo/config-plugins.js';

import { PROJECT_DIRECTORY, runExpoCli } from './expo-cli.mjs';

const { Manifest } = configPlugins.AndroidConfig;

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'plugins'];
const USAGE_DESCRIPTION_PATTERN = /<key>(\w+UsageDescription)<\/key>\s*<string>(.*?)<\/string>/g;

const prebuildDirectory = mkdtempSync(path.join(tmpdir(), 'daysack-prebuild-'));

function generateNativeProjects() {
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_DIRECTORY, name), path.join(prebuildDirectory, name), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    path.join(prebuildDirectory, 'node_modules'),
    'junction',
  );

  runExpoCli(['prebuild', '--no-install'], prebuildDirectory);
}

function readIosFile(relativePath) {
  return readFileSync(path.join(prebuildDirectory, 'ios', relativePath), 'utf8');
}

function readAndroidManifest() {
  return Manifest.readAndroidManifestAsync(
    path.join(prebuildDirectory, 'android/app/src/main/AndroidManifest.xml'),
  );
}

async function readApplicationAttributes() {
  return Manifest.getMainApplicationOrThrow(await readAndroidManifest()).$;
}

/** Gradle later merges in the libraries' own permissions, except for the blocked ones. */
async function listAndroidPermissions({ isBlocked }) {
  const { manifest } = await readAndroidManifest();

  return manifest['uses-permission']
    .filter((element) => (element.$['tools:node'] === 'remove') === isBlocked)
    .map((element) => element.$['android:name'].replace('android.permission.', ''))
    .sort();
}

describe('native projects', () => {
  before(generateNativeProjects);
  after(() => rmSync(prebuildDirectory, { recursive: true, force: true }));

  describe('Android', () => {
    it('requests only the expected permissions', async () => {
      const permissions = await listAndroidPermissions({ isBlocked: false });

      // The camera needs WRITE_EXTERNAL_STORAGE on Android 7 to 9.
      assert.deepEqual(permissions, ['INTERNET', 'VIBRATE', 'WRITE_EXTERNAL_STORAGE']);
    });

    it('blocks the unused permissions that the template and libraries declare', async () => {
      const permissions = await listAndroidPermissions({ isBlocked: true });

      assert.deepEqual(permissions, [
        'ACCESS_WIFI_STATE',
        'READ_EXTERNAL_STORAGE',
        'RECORD_AUDIO',
        'SYSTEM_ALERT_WINDOW',
      ]);
    });

    it('disables cloud backup', async () => {
      const attributes = await readApplicationAttributes();

      assert.equal(attributes['android:allowBackup'], 'false');
    });

    // From Android 12, allowBackup does not cover device transfer. These rules include only shared
    // preferences, so they omit the files directory, which holds the database, flags and receipts.
    it('applies the data extraction rules of expo-secure-store', async () => {
      const attributes = await readApplicationAttributes();

      assert.equal(
        attributes['android:dataExtractionRules'],
        '@xml/secure_store_data_extraction_rules',
      );
    });
  });

  describe('iOS', () => {
    it('declares only the camera and photo usage descriptions for a release build', () => {
      const matches = readIosFile('Daysack/Info.plist').matchAll(USAGE_DESCRIPTION_PATTERN);

      const releaseEntries = [...matches]
        .map(([, key, description]) => [key, description])
        .filter(([key]) => key !== 'NSLocalNetworkUsageDescription');

      assert.deepEqual(Object.fromEntries(releaseEntries), {
        NSCameraUsageDescription: 'Daysack uses the camera to photograph your receipts.',
        NSPhotoLibraryUsageDescription:
          'Daysack adds the photos that you choose to a claim as receipts.',
      });
    });

    it('has the build phase that removes the development client’s local network description', () => {
      const xcodeProject = readIosFile('Daysack.xcodeproj/project.pbxproj');

      assert.match(xcodeProject, /Delete :NSLocalNetworkUsageDescription/);
    });

    it('does not expose Documents to the Files app', () => {
      const infoPlist = readIosFile('Daysack/Info.plist');

      assert.doesNotMatch(infoPlist, /UIFileSharingEnabled|UISupportsDocumentBrowser/);
    });

    it('excludes Documents from backups at launch', () => {
      const appDelegate = readIosFile('Daysack/AppDelegate.swift');

      assert.match(
        appDelegate,
        /didFinishLaunching[^}]+\.documentDirectory[^}]+isExcludedFromBackup = true[^}]+setResourceValues/,
      );
    });

    it('sets the shared URL cache to zero capacity at launch', () => {
      const appDelegate = readIosFile('Daysack/AppDelegate.swift');

      assert.match(
        appDelegate,
        /didFinishLaunching[^}]+URLCache\.shared = URLCache\(memoryCapacity: 0, diskCapacity: 0,/,
      );
    });
  });
});
