// Turns Expo's web export into an app that runs from any folder of any static host, and offline.
import { readdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join, sep } from 'node:path';

import { writeServiceWorker } from './serviceWorker';

const FOLDER = 'dist';

function filesEndingIn(ending: string): string[] {
  return readdirSync(FOLDER, { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith(ending))
    .map((path) => path.replaceAll(sep, '/'));
}

function edit(path: string, change: (text: string) => string): void {
  writeFileSync(join(FOLDER, path), change(readFileSync(join(FOLDER, path), 'utf8')));
}

/** Expo's addresses start at the host's root, and some hosts drop a folder named node_modules. */
function makePortable(): void {
  renameSync(join(FOLDER, 'assets/node_modules'), join(FOLDER, 'assets/packages'));
  for (const path of ['index.html', ...filesEndingIn('.js')]) {
    edit(path, (text) =>
      text
        .replaceAll('"/assets/node_modules/', '"/assets/packages/')
        .replace(/"\/(?=assets\/|_expo\/|favicon\.ico)/g, '"./')
    );
  }
}

/** The fonts would otherwise be asked for only once the script has run. */
function preloadFonts(): void {
  const links = filesEndingIn('.ttf').map(
    (path) => `<link rel="preload" href="${path}" as="font" crossorigin />`
  );
  edit('index.html', (text) => text.replace('</head>', `${links.join('')}</head>`));
}

makePortable();
preloadFonts();
void writeServiceWorker(FOLDER);
