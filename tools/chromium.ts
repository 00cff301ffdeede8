import which from 'which';

/** Playwright launch options for the system's Chromium: `CHROMIUM_PATH`, or `chromium` on PATH. */
export function getChromiumOptions() {
  return { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') };
}
