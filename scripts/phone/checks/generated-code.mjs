import { existsSync } from 'node:fs';
import { basename, join, parse, relative } from 'node:path';
import { readCommandOutput } from '../commands.mjs';
import { listFiles, listModuleDirectories, readText } from './files.mjs';

const CODEGEN_SCRIPT_PATH = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';

export function checkCodegen(outputDirectory) {
  return ['ios', 'android'].flatMap(platform => {
    const directory = join(outputDirectory, platform);
    readCommandOutput('node', [CODEGEN_SCRIPT_PATH, '-p', '.', '-t', platform, '-o', directory]);
    return existsSync(directory) ? [] : [`Codegen wrote nothing for ${platform}`];
  });
}

function readDirectoryTexts(directory) {
  return new Map(listFiles(directory).map(path => [relative(directory, path), readText(path)]));
}

function findStaleFiles(moduleDirectory, outputDirectory) {
  readCommandOutput('npx', ['nitrogen', '--out', outputDirectory], { cwd: moduleDirectory });
  const expectedTexts = readDirectoryTexts(outputDirectory);
  const actualTexts = readDirectoryTexts(join(moduleDirectory, 'nitrogen/generated'));
  return [...new Set([...expectedTexts.keys(), ...actualTexts.keys()])]
    .filter(path => expectedTexts.get(path) !== actualTexts.get(path))
    .map(path => `${path} is stale: run \`npx nitrogen\` in ${moduleDirectory}`);
}

/** Compares signatures as text, ignoring white space and an explicit `Void` or `Unit` result. */
function findUnimplementedMethods(moduleDirectory) {
  const paths = listFiles(moduleDirectory);
  const removeSpaces = text => text.replace(/\s/g, '');
  return paths
    .filter(path => /Spec\.(swift|kt)$/.test(path))
    .flatMap(specPath => {
      const { name, ext } = parse(specPath);
      const fileName = name.replace(/Spec$/, ext);
      const path = paths.find(candidate => basename(candidate) === fileName);
      const implementation = path ? removeSpaces(readText(path)) : '';
      return (readText(specPath).match(/(?<=abstract )fun .*|func .* throws .*/g) ?? [])
        .map(signature => signature.replace(/( -> Void|: Unit)$/, ''))
        .filter(signature => !implementation.includes(removeSpaces(signature)))
        .map(signature => `${fileName} does not implement: ${signature}`);
    });
}

export function checkNitrogen(outputDirectory) {
  return listModuleDirectories().flatMap(moduleDirectory => [
    ...findStaleFiles(moduleDirectory, join(outputDirectory, basename(moduleDirectory))),
    ...findUnimplementedMethods(moduleDirectory),
  ]);
}
