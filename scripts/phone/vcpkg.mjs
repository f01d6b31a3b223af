import { readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { canRunCommand, runCommand } from './commands.mjs';
import { createFfmpegPort } from './ffmpeg-port.mjs';

export const ENGINE_DIRECTORY = resolve('modules/audio-engine');

const VCPKG_DIRECTORY = resolve(process.env.VCPKG_ROOT ?? '');
const VCPKG_PATH = join(VCPKG_DIRECTORY, 'vcpkg');
const FFMPEG_PORT_DIRECTORY = join(ENGINE_DIRECTORY, 'build/vcpkg-ports/ffmpeg');

export function getVcpkgPrerequisites() {
  return {
    'a bootstrapped clone of vcpkg, named by VCPKG_ROOT':
      Boolean(process.env.VCPKG_ROOT) && canRunCommand(VCPKG_PATH, ['version']),
    'pkg-config': canRunCommand('pkg-config'),
    make: canRunCommand('make'),
  };
}

/** Builds the engine's libraries unless they are current. Returns their prefix directory. */
export function installLibraries(triplet, environment = {}) {
  const manifest = JSON.parse(readFileSync(join(ENGINE_DIRECTORY, 'vcpkg.json'), 'utf8'));
  createFfmpegPort(VCPKG_DIRECTORY, manifest['builtin-baseline'], FFMPEG_PORT_DIRECTORY);
  // An installation removes other triplets' packages from its root, so each triplet has its own.
  const installDirectory = join(ENGINE_DIRECTORY, 'build/vcpkg', triplet);
  runCommand(
    VCPKG_PATH,
    [
      'install',
      `--triplet=${triplet}`,
      `--overlay-ports=${FFMPEG_PORT_DIRECTORY}`,
      `--overlay-triplets=${join(ENGINE_DIRECTORY, 'vcpkg-triplets')}`,
      `--x-install-root=${installDirectory}`,
    ],
    { cwd: ENGINE_DIRECTORY, env: { ...process.env, ...environment } },
  );
  return join(installDirectory, triplet);
}
