// Exports the iOS and Android bundles as Hermes bytecode, and checks their sources and size.
import assert from 'node:assert/strict';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';

import { PROJECT_DIRECTORY, runExpoCli } from './expo-cli.mjs';

const PLATFORMS = ['ios', 'android'];
const MAX_ANDROID_BUNDLE_BYTES = 7_000_000;
const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';

/** Source map paths start at the project root, as in `/src/index.tsx`. */
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|e2e)\/|^\/src\/.*\.test\.tsx?$/;

describe('phone bundles', () => {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'daysack-bundles-'));

  function getBundlePath(platform) {
    const metadata = JSON.parse(readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'));

    return path.join(outputDirectory, metadata.fileMetadata[platform].bundle);
  }

  before(() => {
    const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);

    runExpoCli(
      ['export', ...platformArguments, '--output-dir', outputDirectory, '--source-maps'],
      PROJECT_DIRECTORY,
    );
  });

  after(() => rmSync(outputDirectory, { recursive: true, force: true }));

  for (const platform of PLATFORMS) {
    it(`compiles ${platform} to Hermes bytecode`, (context) => {
      const bundle = readFileSync(getBundlePath(platform));

      context.diagnostic(`${platform}: ${(bundle.length / 1_000_000).toFixed(2)} MB`);
      assert.equal(bundle.toString('hex', 0, 8), HERMES_MAGIC_NUMBER);
    });

    it(`builds ${platform} from the production entry, with no development or test file`, () => {
      const { sources } = JSON.parse(readFileSync(`${getBundlePath(platform)}.map`, 'utf8'));

      const developmentSources = sources.filter((source) =>
        DEVELOPMENT_SOURCE_PATTERN.test(source),
      );

      assert.ok(sources.includes('/src/index.tsx'), 'sources does not include /src/index.tsx');
      assert.deepEqual(developmentSources, []);
    });
  }

  it('keeps the android bundle within its size limit', () => {
    const { size } = statSync(getBundlePath('android'));

    assert.ok(
      size <= MAX_ANDROID_BUNDLE_BYTES,
      `size=${size} exceeds MAX_ANDROID_BUNDLE_BYTES=${MAX_ANDROID_BUNDLE_BYTES}`,
    );
  });
});
