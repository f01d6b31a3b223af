import { XMLValidator } from 'fast-xml-parser';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const BUILD_OUTPUT_NAMES = ['build', 'Pods', '.cxx', '.gradle', 'node_modules', '.DS_Store'];

export const readText = path => readFileSync(path, 'utf8');

export const listModuleDirectories = () =>
  readdirSync('modules')
    .map(name => join('modules', name))
    .filter(directory => existsSync(join(directory, 'nitro.json')));

/** Returns the paths of all files under `directory`, without build outputs. */
export function listFiles(directory) {
  return readdirSync(directory, { withFileTypes: true })
    .filter(entry => !BUILD_OUTPUT_NAMES.includes(entry.name))
    .flatMap(entry => {
      const path = join(directory, entry.name);
      return entry.isDirectory() ? listFiles(path) : [path];
    });
}

export function findXmlErrors(paths) {
  return paths.flatMap(path => {
    const { err: error } = XMLValidator.validate(readText(path));
    return error ? [`${path}:${error.line}: ${error.msg}`] : [];
  });
}
