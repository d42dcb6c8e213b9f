import { defineConfig } from '@playwright/test';

import { launchOptions } from './scripts/chromium';

const PORT = Number(process.env.E2E_PORT ?? 4173);

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: '75%',
  timeout: 120_000,
  reporter: 'line',
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    launchOptions,
    locale: 'en-US',
    viewport: { width: 390, height: 844 },
    // A worker's requests would escape a test's routes; install.spec.ts allows it.
    serviceWorkers: 'block',
    actionTimeout: 10_000,
  },
  webServer: { command: `sirv dist --host 127.0.0.1 --port ${PORT} --quiet`, port: PORT },
});
