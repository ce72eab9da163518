import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { before, test } from 'node:test';

import { createTemporaryDirectory, runExpo } from './runExpo';

const outputDirectory = createTemporaryDirectory();

function listBundledFiles(platform: string): string[] {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(path.join(bundleDirectory, fileName), 'utf8')).sources,
    );
}

// The Hermes compiler has no build for Linux on Arm, and minifying changes no module.
before(() =>
  runExpo([
    'export',
    '--source-maps',
    '--no-bytecode',
    '--no-minify',
    '--output-dir',
    outputDirectory,
  ]),
);

for (const platform of ['ios', 'android']) {
  test(`the ${platform} bundle contains the app`, () => {
    assert.ok(listBundledFiles(platform).includes('/src/App.tsx'));
  });

  test(`the ${platform} bundle contains nothing from dev/ or test/`, () => {
    assert.deepEqual(
      listBundledFiles(platform).filter((file) => /^\/(dev|test)\//.test(file)),
      [],
    );
  });
}
