import { existsSync, readdirSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import plist from 'plist';
import xcode from 'xcode';
import { findXmlErrors, listFiles, readText } from './files.mjs';

const APP_DIRECTORY = 'ios/Pitchloom';
const PROJECT_PATH = 'ios/Pitchloom.xcodeproj/project.pbxproj';
const ICON_FONT_DIRECTORY = 'node_modules/@react-native-vector-icons/material-design-icons/fonts';

const removeQuotes = value => value.replace(/^"|"$/g, '');

function findUndefinedObjects(objects) {
  const definedIds = new Set(Object.values(objects).flatMap(Object.keys));
  return [...new Set(readText(PROJECT_PATH).match(/\b[0-9A-F]{24}\b/g))]
    .filter(id => !definedIds.has(id))
    .map(id => `${PROJECT_PATH}: object ${id} is not defined`);
}

/** Leaves out the files that CocoaPods and Xcode generate. */
function listReferencedPaths(objects) {
  return Object.values(objects.PBXFileReference)
    .filter(({ sourceTree, path }) => sourceTree === '"<group>"' && !path.includes('.xcconfig'))
    .map(({ path }) => join('ios', removeQuotes(path)));
}

function listBuiltNames({ PBXSourcesBuildPhase, PBXResourcesBuildPhase, PBXBuildFile }) {
  return Object.values({ ...PBXSourcesBuildPhase, ...PBXResourcesBuildPhase })
    .flatMap(phase => phase.files ?? [])
    .map(file => PBXBuildFile[file.value].fileRef_comment);
}

function findUnbuiltFiles(info, builtNames) {
  const podFontNames = readdirSync(ICON_FONT_DIRECTORY);
  const expectedNames = [
    ...readdirSync(APP_DIRECTORY).filter(name => /\.(swift|xcassets|xcprivacy)$/.test(name)),
    ...info.UIAppFonts.filter(name => !podFontNames.includes(name)),
    `${info.UILaunchStoryboardName}.storyboard`,
    'bundled',
  ];
  return expectedNames
    .filter(name => !builtNames.includes(name))
    .map(name => `${PROJECT_PATH}: ${name} is in no build phase`);
}

function findUntranslatedTexts(info, paths) {
  const keys = Object.keys(info).filter(key => key.endsWith('UsageDescription'));
  return paths
    .filter(path => basename(path) === 'InfoPlist.strings')
    .flatMap(path =>
      keys
        .filter(key => !new RegExp(`^"${key}" = ".+";$`, 'm').test(readText(path)))
        .map(key => `${path}: ${key} is missing`),
    );
}

function listCatalogImagePaths(paths) {
  return paths
    .filter(path => basename(path) === 'Contents.json')
    .flatMap(path =>
      (JSON.parse(readText(path)).images ?? []).map(image => join(dirname(path), image.filename)),
    );
}

export function checkIosProject() {
  const paths = [...listFiles('ios'), ...listFiles('modules/audio-engine/ios')];
  const { objects } = xcode.project(PROJECT_PATH).parseSync().hash.project;
  const info = plist.parse(readText(join(APP_DIRECTORY, 'Info.plist')));
  return [
    ...findXmlErrors(paths.filter(path => /\.(plist|xcprivacy|storyboard|xcscheme)$/.test(path))),
    ...findUndefinedObjects(objects),
    ...[...listReferencedPaths(objects), ...listCatalogImagePaths(paths)]
      .filter(path => !existsSync(path))
      .map(path => `${path} is referenced but does not exist`),
    ...findUnbuiltFiles(info, listBuiltNames(objects)),
    ...findUntranslatedTexts(info, paths),
  ];
}
