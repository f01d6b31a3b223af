// Builds the engine's libraries for every architecture of the Android app.
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { canRunCommand, requirePrerequisites } from './commands.mjs';
import { getVcpkgPrerequisites, installLibraries } from './vcpkg.mjs';

function readSetting(path, name) {
  return new RegExp(`^\\s*${name} ?= ?"?([^"\\s]+)`, 'm').exec(readFileSync(path, 'utf8'))[1];
}

const ndkVersion = readSetting('android/build.gradle', 'ndkVersion');
const abis = readSetting('android/gradle.properties', 'reactNativeArchitectures').split(',');
const sdkDirectory = process.env.ANDROID_HOME ?? '';
const ndkDirectory = join(sdkDirectory, 'ndk', ndkVersion);

requirePrerequisites({
  'JDK 17': canRunCommand('java'),
  'the Android SDK, named by ANDROID_HOME': existsSync(sdkDirectory),
  [`NDK ${ndkVersion} in that SDK`]: existsSync(ndkDirectory),
  'nasm, for FFmpeg on x86_64': !abis.includes('x86_64') || canRunCommand('nasm', ['-v']),
  ...getVcpkgPrerequisites(),
});

for (const abi of abis) {
  // A triplet's name cannot contain an underscore.
  installLibraries(`android-${abi.replace('_', '-')}`, { ANDROID_NDK_HOME: ndkDirectory });
}
