import { spawnSync } from 'node:child_process';

export const API_PORT = Number(process.env.E2E_API_PORT ?? 8100);
export const PREVIEW_PORT = API_PORT + 1;
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

/** A database and a Redis index apart from those of `npm run dev`. */
export const SERVER_ENVIRONMENT = {
  DATABASE_URL: process.env.E2E_DATABASE_URL ?? 'postgres://127.0.0.1:5432/fernwell_e2e',
  REDIS_URL: process.env.E2E_REDIS_URL ?? 'redis://127.0.0.1:6379/1',
};

// The headless shell draws no browser window for each context, which saves a third of the CPU time.
const CHROMIUM_COMMANDS = ['chromium-headless-shell', 'chromium'];

export function findChromium(): string {
  const [installedPath] = spawnSync('which', CHROMIUM_COMMANDS, { encoding: 'utf8' }).stdout.split(
    '\n',
  );
  const executablePath = process.env.CHROMIUM_PATH ?? installedPath;
  if (!executablePath)
    throw new Error('chromium is not on PATH; set CHROMIUM_PATH to its executable');
  return executablePath;
}
