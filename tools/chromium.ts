import which from 'which';

const DISABLED_FEATURES = [
  // Each context would load the address bar's popup, which takes longer than starting the app.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // The flag replaces Playwright's own list, of which these matter here.
  'DestroyProfileOnBrowserClose',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

/** Playwright launch options for the system's Chromium: `CHROMIUM_PATH`, or `chromium` on PATH. */
export function getChromiumOptions(extraArguments: string[] = []) {
  return {
    executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
    args: [`--disable-features=${DISABLED_FEATURES}`, ...extraArguments],
  };
}
