import { execFileSync, spawnSync } from 'node:child_process';

/** Shows the command's output, and throws when it fails. */
export function runCommand(command, commandArguments, options = {}) {
  execFileSync(command, commandArguments, { stdio: 'inherit', ...options });
}

/** Returns the standard output. A failure throws, with the standard error in its message. */
export function readCommandOutput(command, commandArguments, options = {}) {
  return execFileSync(command, commandArguments, { encoding: 'utf8', stdio: 'pipe', ...options });
}

export function canRunCommand(command, commandArguments = ['--version']) {
  return spawnSync(command, commandArguments, { stdio: 'ignore' }).status === 0;
}

/** `prerequisites` maps a description to whether it is met. Exits after naming the unmet ones. */
export function requirePrerequisites(prerequisites) {
  const missing = Object.keys(prerequisites).filter(description => !prerequisites[description]);
  if (missing.length > 0) {
    console.error('Missing prerequisites (see docs/phone-builds.md):');
    missing.forEach(description => console.error(`  - ${description}`));
    process.exit(1);
  }
}
