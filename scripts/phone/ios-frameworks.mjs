// iOS apps can embed a dynamic library only as a framework.
import { copyFileSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import plist from 'plist';
import { readCommandOutput, runCommand } from './commands.mjs';
import { ENGINE_DIRECTORY } from './vcpkg.mjs';

const LIBRARY_NAMES = ['libavcodec', 'libavformat', 'libavutil', 'libswresample', 'libSoundTouch'];
const PLATFORM_NAMES = { iphoneos: 'iPhoneOS', iphonesimulator: 'iPhoneSimulator' };
// Equals VCPKG_OSX_DEPLOYMENT_TARGET in the iOS triplets, as the App Store requires.
const MINIMUM_IOS_VERSION = '15.1';
const BUILD_DIRECTORY = join(ENGINE_DIRECTORY, 'build/ios');

export const SDK_NAMES = Object.keys(PLATFORM_NAMES);

const getInstallName = name => `@rpath/${name}.framework/${name}`;

/** Replaces references such as `@rpath/libavutil.60.dylib` with the frameworks' install names. */
function relinkLibrary(name, binaryPath) {
  const references = readCommandOutput('otool', ['-L', binaryPath]).match(/\S+\.dylib/g) ?? [];
  const changes = references.flatMap(reference => {
    const [referenceName] = basename(reference).split('.');
    return LIBRARY_NAMES.includes(referenceName)
      ? ['-change', reference, getInstallName(referenceName)]
      : [];
  });
  runCommand('install_name_tool', ['-id', getInstallName(name), ...changes, binaryPath]);
}

function createFramework(name, sdkName, prefixDirectory) {
  const directory = join(BUILD_DIRECTORY, sdkName, `${name}.framework`);
  rmSync(directory, { recursive: true, force: true });
  mkdirSync(directory, { recursive: true });

  copyFileSync(join(prefixDirectory, 'lib', `${name}.dylib`), join(directory, name));
  relinkLibrary(name, join(directory, name));
  copyFileSync(
    join(ENGINE_DIRECTORY, 'ios/FrameworkPrivacyInfo.xcprivacy'),
    join(directory, 'PrivacyInfo.xcprivacy'),
  );
  const properties = {
    CFBundleExecutable: name,
    CFBundleIdentifier: `com.pitchloom.${name}`,
    CFBundleInfoDictionaryVersion: '6.0',
    CFBundleName: name,
    CFBundlePackageType: 'FMWK',
    CFBundleShortVersionString: '1.0',
    CFBundleSupportedPlatforms: [PLATFORM_NAMES[sdkName]],
    CFBundleVersion: '1',
    MinimumOSVersion: MINIMUM_IOS_VERSION,
  };
  writeFileSync(join(directory, 'Info.plist'), plist.build(properties));
  // Relinking invalidates the linker's signature. Xcode signs the framework again for a device.
  runCommand('codesign', ['--force', '--sign', '-', directory]);
  return directory;
}

/** `prefixDirectories` holds vcpkg's prefix directory for each of `SDK_NAMES`, in that order. */
export function createXcframeworks(prefixDirectories) {
  for (const name of LIBRARY_NAMES) {
    const outputPath = join(BUILD_DIRECTORY, 'frameworks', `${name}.xcframework`);
    const frameworkArguments = SDK_NAMES.flatMap((sdkName, index) => [
      '-framework',
      createFramework(name, sdkName, prefixDirectories[index]),
    ]);
    rmSync(outputPath, { recursive: true, force: true });
    runCommand('xcodebuild', ['-create-xcframework', ...frameworkArguments, '-output', outputPath]);
  }
}
