// Builds the engine's libraries for iPhones and the simulator, and installs the pods.
import { canRunCommand, requirePrerequisites, runCommand } from './commands.mjs';
import { createXcframeworks, SDK_NAMES } from './ios-frameworks.mjs';
import { getVcpkgPrerequisites, installLibraries } from './vcpkg.mjs';

requirePrerequisites({
  'a Mac with Xcode 26 or later and its iOS platform': SDK_NAMES.every(sdkName =>
    canRunCommand('xcrun', ['--sdk', sdkName, '--show-sdk-path']),
  ),
  'CocoaPods, from `bundle install`': canRunCommand('bundle', ['exec', 'pod', '--version']),
  ...getVcpkgPrerequisites(),
});

createXcframeworks(SDK_NAMES.map(sdkName => installLibraries(`ios-${sdkName}`)));
runCommand('bundle', ['exec', 'pod', 'install'], { cwd: 'ios' });
