import { createServer } from 'node:http';

/** A rate provider on this machine, for one test file. It answers with whatever `respond` is. */
export function loopbackProvider(hooks = globalThis) {
  const provider = { url: '', requests: [], respond: undefined };
  const server = createServer((request, response) => {
    provider.requests.push(request);
    provider.respond(response);
  });
  hooks.beforeAll(async () => {
    await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
    provider.url = `http://127.0.0.1:${server.address().port}/v2/rates?base=USD`;
  });
  hooks.beforeEach(() => {
    provider.requests = [];
  });
  hooks.afterAll(() => {
    server.closeAllConnections();
    server.close();
  });
  return provider;
}
