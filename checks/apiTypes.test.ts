import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { ROOT_DIRECTORY } from './runExpo';

const GENERATED_FILES = ['server/openapi.yaml', 'src/services/api/schema.d.ts'];

const readRootFile = (file: string) => readFileSync(path.join(ROOT_DIRECTORY, file), 'utf8');

test('`npm run generate:api` changes no file', () => {
  const previousContents = GENERATED_FILES.map(readRootFile);

  execFileSync('npm', ['run', '--silent', 'generate:api'], { cwd: ROOT_DIRECTORY });

  const staleFiles = GENERATED_FILES.filter(
    (file, index) => readRootFile(file) !== previousContents[index],
  );
  assert.deepEqual(staleFiles, []);
});
