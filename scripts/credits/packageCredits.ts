import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { Credit } from '../../src/model/credits';
import { readLicenceText } from './licenceText';

const SOURCE_MAP_PATHS = ['ios', 'android'].map(
  platform => `build/check-phone/bundles/${platform}.js.map`,
);
const PACKAGE_DIRECTORY_PATTERN = /node_modules\/(?:.*\/node_modules\/)?(?:@[^/]+\/)?[^/]+/;
const LICENCE_FILE_PATTERN = /^(licen[cs]e|copying|notice)/i;
/** These are built from React Native's repository, and have no licence file of their own. */
const REACT_NATIVE_PART_PATTERN = /^@react-native\//;

const readJson = (filePath: string) => JSON.parse(readFileSync(filePath, 'utf8'));

/** The lockfile also lists React Native's build tools as dependencies. The bundles do not. */
function listBundledDirectories(): string[] {
  return SOURCE_MAP_PATHS.flatMap(mapPath => {
    if (!existsSync(mapPath)) {
      throw new Error(`${mapPath} is missing. Run "npm run check:phone -- bundles" first.`);
    }
    const sources: string[] = readJson(mapPath).sources;
    return sources.flatMap(source => PACKAGE_DIRECTORY_PATTERN.exec(source) ?? []);
  });
}

export function listDirectDependencies(): string[] {
  const names = Object.keys(readJson('package.json').dependencies);
  return names.filter(name => !name.startsWith('@pitchloom/'));
}

function readPackageCredit(directory: string): Credit {
  const { name, license, author } = readJson(path.join(directory, 'package.json'));
  const texts = readdirSync(directory)
    .filter(fileName => LICENCE_FILE_PATTERN.test(fileName))
    .map(fileName => readLicenceText(path.join(directory, fileName)));
  if (texts.length > 0) return { name, licence: license, text: texts.join('\n\n') };
  if (REACT_NATIVE_PART_PATTERN.test(name)) {
    return { name, licence: license, text: readLicenceText('node_modules/react-native/LICENSE') };
  }
  // Any other package that publishes no licence file is credited by what its manifest says.
  return { name, licence: license, authors: (author?.name ?? author)?.replace(/ *[<(].*/, '') };
}

export function listPackageCredits(): Credit[] {
  const directories = new Set([
    ...listBundledDirectories(),
    ...listDirectDependencies().map(name => `node_modules/${name}`),
  ]);
  const credits = Array.from(directories, readPackageCredit);
  const creditsByName = new Map(credits.map(credit => [credit.name, credit]));
  return [...creditsByName.values()].sort((left, right) =>
    left.name.localeCompare(right.name, 'en'),
  );
}
