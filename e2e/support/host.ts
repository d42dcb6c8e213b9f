import { once } from 'node:events';
import { cpSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';

import sirv from 'sirv';

import { writeServiceWorker } from '../../scripts/serviceWorker';

const SCRIPTS = '_expo/static/js/web';

/** Replaces the build's script with scripts of these names, which share out its modules. */
function divideScript(site, names) {
  const original = readdirSync(join(site, SCRIPTS)).find((name) => name.endsWith('.js'));
  // Metro starts each module on a line of its own, with `__d(`.
  const modules = readFileSync(join(site, SCRIPTS, original), 'utf8').split(/^(?=__d\()/m);
  const share = Math.ceil(modules.length / names.length);
  rmSync(join(site, SCRIPTS, original));
  for (const name of names) {
    writeFileSync(join(site, SCRIPTS, name), modules.splice(0, share).join(''));
  }

  const tags = names.map((name) => `<script src="${SCRIPTS}/${name}" defer></script>`).join('');
  const page = join(site, 'index.html');
  writeFileSync(page, readFileSync(page, 'utf8').replace(/<script src.*<\/script>/, tags));
}

/** A plain static host, with a copy of the build in `folder` and nothing anywhere else. */
export async function startHost(root, folder) {
  const site = join(root, folder);
  cpSync('dist', site, { recursive: true });
  const serveFile = sirv(root, { dev: true });
  let refusedPath = null;
  const server = createServer((request, response) => {
    if (!refusedPath?.test(request.url)) return serveFile(request, response);
    refusedPath = null;
    server.emit('refusal');
    return response.writeHead(503).end();
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}${folder}`,
    stop() {
      server.close();
      server.closeAllConnections();
    },
    /** Fails the next request for a matching path, and resolves once it has. */
    refuseOnce(path) {
      refusedPath = path;
      return once(server, 'refusal');
    },
    /** Publishes a build whose scripts have these names. The files of the last one are gone. */
    async publish(scriptNames) {
      rmSync(site, { recursive: true });
      cpSync('dist', site, { recursive: true });
      divideScript(site, scriptNames);
      await writeServiceWorker(site);
    },
  };
}
