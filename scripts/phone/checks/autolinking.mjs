import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { readCommandOutput } from '../commands.mjs';
import { readText } from './files.mjs';

function hasNativeCode(packageName) {
  return readdirSync(join('node_modules', packageName)).some(
    name => name === 'android' || name === 'ios' || name.endsWith('.podspec'),
  );
}

export function checkAutolinking() {
  const { dependencies } = JSON.parse(readCommandOutput('npx', ['react-native', 'config']));
  return Object.keys(JSON.parse(readText('package.json')).dependencies)
    .filter(name => name !== 'react-native' && hasNativeCode(name))
    .flatMap(name =>
      ['ios', 'android']
        .filter(platform => !dependencies[name]?.platforms[platform])
        .map(platform => `${name} is not linked on ${platform}`),
    );
}
