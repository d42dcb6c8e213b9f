import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import type { LaunchOptions } from '@playwright/test';

const onPath = (process.env.PATH ?? '')
  .split(delimiter)
  .map((folder: string) => join(folder, 'chromium'))
  .find(existsSync);

/** `CHROMIUM_PATH`, or `chromium` on the PATH, or else the browser that Playwright installed. */
export const launchOptions: LaunchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? onPath,
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
    '--disable-quic',
  ],
};
