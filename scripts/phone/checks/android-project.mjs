import { existsSync } from 'node:fs';
import { basename, dirname, join, parse } from 'node:path';
import { findXmlErrors, listFiles, listModuleDirectories, readText } from './files.mjs';

const MAIN_DIRECTORY = 'android/app/src/main';
const CLASS_DIRECTORY = join(MAIN_DIRECTORY, 'java/com/pitchloom/app');
const APPCOMPAT_RESOURCE_PATTERN = /\/abc_/;

const listMatches = (path, pattern) => [...readText(path).matchAll(pattern)];

/** Returns the resources that `path` defines, each as `@type/name`. */
function listDefinedResources(path) {
  const [directoryType] = basename(dirname(path)).split('-');
  return directoryType === 'values'
    ? listMatches(path, /<(\w+) name="([\w.]+)"/g).map(([, type, name]) => `@${type}/${name}`)
    : [`@${directoryType}/${parse(path).name}`];
}

function findUndefinedResources(xmlPaths) {
  const resources = listFiles(join(MAIN_DIRECTORY, 'res')).flatMap(listDefinedResources);
  return xmlPaths.flatMap(path =>
    listMatches(path, /@\w+\/[\w.]+/g)
      .map(([name]) => name)
      .filter(name => !resources.includes(name) && !APPCOMPAT_RESOURCE_PATTERN.test(name))
      .map(name => `${path}: ${name} is not defined`),
  );
}

function findMissingClasses() {
  const manifestPath = join(MAIN_DIRECTORY, 'AndroidManifest.xml');
  return listMatches(manifestPath, /android:name="\.(\w+)"/g)
    .filter(([, name]) => !existsSync(join(CLASS_DIRECTORY, `${name}.kt`)))
    .map(([, name]) => `${manifestPath}: class ${name} does not exist`);
}

/** Covers the scripts that a module's Gradle and CMake files include by a relative path. */
function findMissingIncludes(moduleDirectory) {
  const directory = join(moduleDirectory, 'android');
  return ['build.gradle', 'CMakeLists.txt'].flatMap(name =>
    listMatches(join(directory, name), /(?:apply from: "|include\()([^")]+)/g)
      .filter(([, path]) => !existsSync(join(directory, path)))
      .map(([, path]) => `${join(directory, name)}: ${path} does not exist`),
  );
}

export function checkAndroidProject() {
  const xmlPaths = ['android', 'modules'].flatMap(listFiles).filter(path => path.endsWith('.xml'));
  return [
    ...findXmlErrors(xmlPaths),
    ...findUndefinedResources(xmlPaths),
    ...findMissingClasses(),
    ...listModuleDirectories().flatMap(findMissingIncludes),
  ];
}
