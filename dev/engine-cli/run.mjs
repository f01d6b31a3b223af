// Builds the engine if needed, then bundles and runs main.ts. One in-memory bundle starts several
// times faster than a loader that transforms each module.
import { fileURLToPath } from 'node:url';
import { build, stop } from 'esbuild';
import { buildEngine } from '../../scripts/build-engine.mjs';

buildEngine();
const { outputFiles } = await build({
  entryPoints: [fileURLToPath(new URL('main.ts', import.meta.url))],
  bundle: true,
  format: 'esm',
  platform: 'node',
  write: false,
});
await stop();
const bundle = Buffer.from(outputFiles[0].contents).toString('base64');
const { runCommandLine } = await import(`data:text/javascript;base64,${bundle}`);
await runCommandLine(process.argv.slice(2));
