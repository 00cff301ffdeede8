import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { chromium, expect } from '@playwright/test';
import { getChromiumOptions } from '../../tools/chromium';

const PORT = 8137;
const STARTUP_TIMEOUT_MS = 600_000;

/** Runs `npm run dev` in `directory`, and resolves once a browser shows Home. */
export async function openDevServer(directory, environment = {}) {
  const browser = await chromium.launch(getChromiumOptions());
  const server = spawn('npm', ['run', 'dev', '--', '--port', String(PORT)], {
    cwd: directory,
    env: { ...process.env, BROWSER: 'none', CI: 'true', ...environment },
    detached: true,
    stdio: 'ignore',
  });
  const closeServer = async () => {
    await browser.close();
    process.kill(-server.pid);
    await once(server, 'exit');
  };
  try {
    const page = await browser.newPage();
    page.setDefaultNavigationTimeout(STARTUP_TIMEOUT_MS);
    await expect(() => page.goto(`http://localhost:${PORT}`)).toPass({ timeout: STARTUP_TIMEOUT_MS });
    await page.getByTestId('goal-progress').waitFor();
    return { page, closeServer };
  } catch (error) {
    await closeServer();
    throw error;
  }
}
