import { join, relative } from 'node:path';
import { readCommandOutput } from '../commands.mjs';
import { readText } from './files.mjs';

const HERMESC_NAMES = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const HERMESC_PATH = join('node_modules/hermes-compiler/hermesc', HERMESC_NAMES[process.platform]);
const DEVELOPMENT_SOURCE_PATTERN = /^(dev|test|bench|scripts)\/|\.test\.tsx?$|react-native-web/;

function checkBundle(platform, outputDirectory) {
  const bundlePath = join(outputDirectory, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  readCommandOutput('npx', [
    ...['react-native', 'bundle', '--platform', platform, '--entry-file', 'index.js'],
    ...['--dev', 'false', '--minify', 'false'],
    ...['--bundle-output', bundlePath, '--sourcemap-output', sourceMapPath],
    ...(process.env.METRO_MAX_WORKERS ? ['--max-workers', process.env.METRO_MAX_WORKERS] : []),
  ]);
  const bytecodePath = join(outputDirectory, `${platform}.hbc`);
  readCommandOutput(HERMESC_PATH, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath]);

  return JSON.parse(readText(sourceMapPath))
    .sources.map(path => relative('.', path))
    .filter(path => DEVELOPMENT_SOURCE_PATTERN.test(path))
    .map(path => `The ${platform} bundle contains ${path}`);
}

export function checkBundles(outputDirectory) {
  return ['ios', 'android'].flatMap(platform => checkBundle(platform, outputDirectory));
}
