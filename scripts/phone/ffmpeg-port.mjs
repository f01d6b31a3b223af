// vcpkg's FFmpeg port has no setting that selects components, so a copy of it gets the options.
import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { readCommandOutput } from './commands.mjs';
import { FFMPEG_COMPONENT_OPTIONS } from './ffmpeg-components.mjs';

const BUILD_SCRIPT_NAME = 'build.sh.in';
const OPTIONS_PLACEHOLDER = '@CONFIGURE_OPTIONS@';

/** Replaces `portDirectory` with an overlay port, derived from the port at the commit `baseline`. */
export function createFfmpegPort(vcpkgDirectory, baseline, portDirectory) {
  rmSync(portDirectory, { recursive: true, force: true });
  mkdirSync(portDirectory, { recursive: true });
  const archive = readCommandOutput('git', ['archive', `${baseline}:ports/ffmpeg`], {
    cwd: vcpkgDirectory,
    encoding: 'buffer',
  });
  readCommandOutput('tar', ['-xf', '-'], { cwd: portDirectory, input: archive });

  const scriptPath = join(portDirectory, BUILD_SCRIPT_NAME);
  const script = readFileSync(scriptPath, 'utf8');
  if (!script.includes(OPTIONS_PLACEHOLDER)) {
    throw new Error(`${BUILD_SCRIPT_NAME} at baseline ${baseline} has no ${OPTIONS_PLACEHOLDER}`);
  }
  const options = `${OPTIONS_PLACEHOLDER} ${FFMPEG_COMPONENT_OPTIONS}`;
  writeFileSync(scriptPath, script.replaceAll(OPTIONS_PLACEHOLDER, options));
}
