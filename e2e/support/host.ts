import { once } from 'node:events';
import { cpSync, readdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';

import sirv from 'sirv';

import { writeServiceWorker } from '../../scripts/serviceWorker';

const SCRIPTS = '_expo/static/js/web';

/** A plain static host, with a copy of the build in `folder` and nothing anywhere else. */
export async function startHost(root, folder) {
  const site = join(root, folder);
  cpSync('dist', site, { recursive: true });
  const server = createServer(sirv(root, { dev: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}${folder}`,
    stop() {
      server.close();
      server.closeAllConnections();
    },
    /** As after a real build, every script has a new name and the old ones are gone. */
    async publishNewBuild() {
      const scripts = readdirSync(join(site, SCRIPTS)).filter((name) => name.endsWith('.js'));
      for (const path of ['index.html', ...scripts.map((name) => `${SCRIPTS}/${name}`)]) {
        const text = readFileSync(join(site, path), 'utf8');
        writeFileSync(join(site, path), text.replaceAll(`${SCRIPTS}/`, `${SCRIPTS}/new-`));
      }
      for (const name of scripts) {
        renameSync(join(site, SCRIPTS, name), join(site, SCRIPTS, `new-${name}`));
      }
      await writeServiceWorker(site);
    },
  };
}
