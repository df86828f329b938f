import { existsSync } from 'node:fs';
import path from 'node:path';

export const APP_PORT = Number(process.env.APP_PORT ?? 8200);
export const SERVER_PORT = Number(process.env.SERVER_PORT ?? 8100);

const BROWSER_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns CHROMIUM_PATH or a browser on PATH. Undefined makes Playwright use its own download. */
export function findChromium() {
  const candidates = process.env.PATH.split(path.delimiter).flatMap((directory) =>
    BROWSER_NAMES.map((name) => path.join(directory, name)),
  );
  return process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
}
