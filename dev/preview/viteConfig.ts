import { transformAsync } from '@babel/core';
import { createHash } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import type { InlineConfig, Plugin } from 'vite';

const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const WORKLET_LIBRARY =
  /node_modules\/(react-native-(reanimated|worklets|gesture-handler)|@shopify\/react-native-skia)\//;
const WORKLET_SYNTAX = /['"]worklet['"]|useAnimated|useDerivedValue|use\w+Gesture|useFrameCallback/;
const WORKLET_CACHE_DIRECTORY = path.resolve('node_modules/.cache/preview-worklets');

async function compileWorklets(code: string, filename: string): Promise<string> {
  const result = await transformAsync(code, {
    filename,
    babelrc: false,
    configFile: false,
    retainLines: true,
    presets: /\.tsx?$/.test(filename) ? ['@babel/preset-typescript'] : [],
    plugins: ['@babel/plugin-syntax-jsx', 'react-native-worklets/plugin'],
  });
  return result?.code ?? code;
}

/** Runs the Babel plugin that Metro runs. It dominates the build time, so results are cached. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    async transform(code, id) {
      const [filename] = id.split('?');
      if (!/\.[jt]sx?$/.test(filename) || !WORKLET_SYNTAX.test(code)) return null;
      if (filename.includes('node_modules') && !WORKLET_LIBRARY.test(filename)) return null;
      const hash = createHash('sha256').update(filename).update(code).digest('hex');
      const cachePath = path.join(WORKLET_CACHE_DIRECTORY, hash);
      const cachedCode = await fs.readFile(cachePath, 'utf8').catch(() => '');
      if (cachedCode) return { code: cachedCode, map: null };
      const compiledCode = await compileWorklets(code, filename);
      await fs.mkdir(WORKLET_CACHE_DIRECTORY, { recursive: true });
      await fs.writeFile(cachePath, compiledCode);
      return { code: compiledCode, map: null };
    },
  };
}

export function createViteConfig(mode: 'development' | 'production'): InlineConfig {
  // React Native libraries publish JSX in .js files.
  const moduleTypes = { '.js': 'jsx' } as const;
  return {
    configFile: false,
    root: 'dev/preview',
    cacheDir: path.resolve('node_modules/.cache/preview'),
    mode,
    logLevel: 'error',
    plugins: [createWorkletsPlugin()],
    define: { global: 'globalThis', __DEV__: String(mode === 'development') },
    oxc: { jsx: { runtime: 'automatic' } },
    resolve: {
      extensions: EXTENSIONS,
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    },
    server: { host: '127.0.0.1' },
    preview: { host: '127.0.0.1', port: 0 },
    optimizeDeps: {
      rolldownOptions: {
        resolve: { extensions: EXTENSIONS },
        moduleTypes,
        plugins: [createWorkletsPlugin()],
      },
    },
    build: {
      modulePreload: false,
      minify: false,
      reportCompressedSize: false,
      rolldownOptions: { moduleTypes },
    },
  };
}
