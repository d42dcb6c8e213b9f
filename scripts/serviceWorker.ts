import { join } from 'node:path';

import { generateSW } from 'workbox-build';

/** The budget for the app's one script. Workbox's own limit is 2 MiB. */
const LARGEST_FILE_BYTES = 2_500_000;

/** The worker holds the folder's files and has no other route, so it never sees a rate reply. */
export async function writeServiceWorker(folder: string): Promise<void> {
  const { warnings } = await generateSW({
    globDirectory: folder,
    globPatterns: ['**/*'],
    globIgnores: ['**/*.map', 'metadata.json'],
    maximumFileSizeToCacheInBytes: LARGEST_FILE_BYTES,
    swDest: join(folder, 'sw.js'),
    inlineWorkboxRuntime: true,
    sourcemap: false,
    ignoreURLParametersMatching: [/./],
    // A page fetches all its code as it starts, so a new worker need not wait for it to close.
    skipWaiting: true,
    clientsClaim: true,
  });
  // Workbox only warns when it leaves a file out, and the app would then not start offline.
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
