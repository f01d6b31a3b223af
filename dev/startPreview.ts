import path from 'node:path';
import { parseArgs } from 'node:util';
import { createServer } from 'vite';
import { createHost } from './host/createHost';
import { serveHost } from './host/serveHost';
import { createViteConfig } from './preview/viteConfig';

async function startPreview() {
  const { values } = parseArgs({ options: { fake: { type: 'boolean' } } });
  const engineKind = values.fake ? 'fake' : 'real';
  const dataDirectory = path.resolve(`build/preview-data/${engineKind}`);
  const server = await createServer(createViteConfig('development'));
  serveHost(server.httpServer!, () => createHost({ dataDirectory, engineKind }));
  await server.listen();
  console.log(`Pitchloom preview on the ${engineKind} engine: ${server.resolvedUrls?.local[0]}`);
  console.log("Turn on the browser's device toolbar for a phone's size and touch input.");
}

startPreview();
