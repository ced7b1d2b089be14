import { existsSync } from 'node:fs';
import path from 'node:path';

const API_PORT = Number(process.env.E2E_PORT ?? 8180);
export const APP_PORT = API_PORT + 1;

export const API_ADDRESS = `localhost:${API_PORT}`;
export const API_URL = `http://${API_ADDRESS}`;
export const APP_URL = `http://localhost:${APP_PORT}`;
export const DATABASE_NAME = `goodturn_e2e_${API_PORT}`;

export const VIEWPORTS = {
  smallPhone: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  tabletPortrait: { width: 834, height: 1194 },
  tabletLandscape: { width: 1194, height: 834 },
};

// The headless shell is first because it uses less CPU than the full browser.
const CHROMIUM_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = directories.flatMap((directory) =>
    CHROMIUM_NAMES.map((name) => path.join(directory, name)),
  );
  const executablePath =
    process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
  if (!executablePath) throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH');
  return executablePath;
}
