// Builds the engine's Node addon into $ENGINE_BUILD_DIR (default build/engine), with all output on
// stderr. With --tests, also builds and runs the C++ tests.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const SCRIPT_PATH = fileURLToPath(import.meta.url);
const ROOT_DIRECTORY = path.resolve(SCRIPT_PATH, '../..');
const BUILD_INPUTS = [
  'dev/node-addon',
  'package-lock.json',
  ...['CMakeLists.txt', 'binding', 'cpp', 'models', 'nitrogen/generated/shared', 'scripts'].map(
    name => `modules/audio-engine/${name}`,
  ),
];
// Compiling a file that includes Eigen takes up to this much memory.
const BYTES_PER_COMPILER = 1.5 * 2 ** 30;

function createLibraryPrerequisite(name, debianPackage, homebrewPackage) {
  return { name, command: ['pkg-config', '--exists', name], debianPackage, homebrewPackage };
}

const PREREQUISITES = [
  {
    name: 'a C++20 compiler',
    command: [process.env.CXX ?? 'c++', '--version'],
    debianPackage: 'g++',
    homebrewPackage: 'llvm',
  },
  { name: 'make', command: ['make', '--version'], debianPackage: 'make', homebrewPackage: 'make' },
  {
    name: 'cmake',
    command: ['cmake', '--version'],
    debianPackage: 'cmake',
    homebrewPackage: 'cmake',
  },
  {
    name: 'pkg-config',
    command: ['pkg-config', '--version'],
    debianPackage: 'pkg-config',
    homebrewPackage: 'pkgconf',
  },
  createLibraryPrerequisite('libavformat', 'libavformat-dev', 'ffmpeg'),
  createLibraryPrerequisite('libavcodec', 'libavcodec-dev', 'ffmpeg'),
  createLibraryPrerequisite('libswresample', 'libswresample-dev', 'ffmpeg'),
  createLibraryPrerequisite('eigen3', 'libeigen3-dev', 'eigen'),
  createLibraryPrerequisite('soundtouch', 'libsoundtouch-dev', 'sound-touch'),
  createLibraryPrerequisite('gtest', 'libgtest-dev', 'googletest'),
];

function exitWithError(message) {
  console.error(message);
  process.exit(1);
}

function checkPrerequisites() {
  const missing = PREREQUISITES.filter(
    ({ command: [program, ...args] }) => spawnSync(program, args).status !== 0,
  );
  if (missing.length === 0) return;
  const lines = missing.map(
    ({ name, debianPackage, homebrewPackage }) =>
      `  ${name} (Debian: ${debianPackage}, Homebrew: ${homebrewPackage})`,
  );
  exitWithError(['The engine build needs these, which were not found:', ...lines].join('\n'));
}

function runProgram(program, args) {
  const { status } = spawnSync(program, args, { stdio: ['ignore', 2, 2] });
  if (status !== 0) exitWithError(`${program} ${args.join(' ')} exited with status ${status}`);
}

function listFileStates(inputPath) {
  const stats = fs.statSync(inputPath);
  if (!stats.isDirectory()) return [`${inputPath} ${stats.size} ${stats.mtimeMs}`];
  return fs.readdirSync(inputPath).flatMap(name => listFileStates(path.join(inputPath, name)));
}

/** Comparing this takes milliseconds, where an idle run of make takes about a second. */
function computeFingerprint(options) {
  const states = BUILD_INPUTS.flatMap(input => listFileStates(path.join(ROOT_DIRECTORY, input)));
  return createHash('sha256')
    .update([...options, ...states].join('\n'))
    .digest('hex');
}

function getParallelCount() {
  const memoryLimit = Math.max(1, Math.floor(os.totalmem() / BYTES_PER_COMPILER));
  const defaultCount = Math.min(os.availableParallelism(), memoryLimit);
  return process.env.CMAKE_BUILD_PARALLEL_LEVEL ?? String(defaultCount);
}

/** Exits the process on failure. */
export function buildEngine({ runsTests = false } = {}) {
  const buildDirectory = path.resolve(process.env.ENGINE_BUILD_DIR ?? 'build/engine');
  const hasFile = name => fs.existsSync(path.join(buildDirectory, name));
  const isPrebuilt = hasFile('pitchloom.node') && !hasFile('CMakeCache.txt');
  if (isPrebuilt && runsTests) exitWithError(`${buildDirectory} holds a prebuilt addon, no tests`);
  if (isPrebuilt) return;

  const options = [
    `-DPITCHLOOM_WARNINGS_AS_ERRORS=${process.env.PITCHLOOM_WARNINGS_AS_ERRORS ? 'ON' : 'OFF'}`,
  ];
  const fingerprint = computeFingerprint(options);
  const fingerprintPath = path.join(buildDirectory, 'fingerprint');
  const isUpToDate =
    hasFile('pitchloom.node') &&
    hasFile('fingerprint') &&
    fs.readFileSync(fingerprintPath, 'utf8') === fingerprint;
  if (isUpToDate && !runsTests) return;

  checkPrerequisites();
  const sourceDirectory = path.join(ROOT_DIRECTORY, 'dev/node-addon');
  const targets = runsTests ? ['pitchloom', 'all_tests'] : ['pitchloom'];
  const parallelOptions = ['--parallel', getParallelCount()];
  runProgram('cmake', ['-S', sourceDirectory, '-B', buildDirectory, ...options]);
  runProgram('cmake', ['--build', buildDirectory, ...parallelOptions, '--target', ...targets]);
  fs.writeFileSync(fingerprintPath, fingerprint);
  if (runsTests) {
    runProgram('ctest', ['--test-dir', buildDirectory, '--output-on-failure', ...parallelOptions]);
  }
}

if (fs.realpathSync(process.argv[1]) === SCRIPT_PATH) {
  buildEngine({ runsTests: process.argv.includes('--tests') });
}
