import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '..');

/** Returns a directory that is deleted when the process exits. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'fernwell-'));
  process.on('exit', () => rmSync(directory, { recursive: true }));
  return directory;
}

export function runExpo(commandArguments: string[], projectDirectory = ROOT_DIRECTORY): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...commandArguments], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_PUBLIC_API_URL: 'https://api.fernwell.example' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
