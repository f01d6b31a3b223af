// Checks what can be checked of both apps without an Apple or Android SDK.
// Usage: npm run check:phone [-- NAME...]
import { mkdirSync, rmSync } from 'node:fs';
import { resolve } from 'node:path';
import { checkAndroidProject } from './checks/android-project.mjs';
import { checkAutolinking } from './checks/autolinking.mjs';
import { checkBundles } from './checks/bundles.mjs';
import { checkCodegen, checkNitrogen } from './checks/generated-code.mjs';
import { checkIosProject } from './checks/ios-project.mjs';
import { checkSyntax } from './checks/syntax.mjs';

// Each check receives an empty output directory and returns a list of problems.
const CHECKS = {
  syntax: checkSyntax,
  ios: checkIosProject,
  android: checkAndroidProject,
  autolinking: checkAutolinking,
  nitrogen: checkNitrogen,
  codegen: checkCodegen,
  bundles: checkBundles,
};

function runCheck(name) {
  if (!(name in CHECKS)) {
    return [`Unknown check; expected one of ${Object.keys(CHECKS).join(', ')}`];
  }
  const outputDirectory = resolve('build/check-phone', name);
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });
  try {
    return CHECKS[name](outputDirectory);
  } catch (error) {
    return [[error.message, error.stdout].filter(Boolean).join('\n')];
  }
}

const requestedNames = process.argv.slice(2);
for (const name of requestedNames.length > 0 ? requestedNames : Object.keys(CHECKS)) {
  const problems = runCheck(name);
  console.log(`${problems.length === 0 ? 'PASS' : 'FAIL'} ${name}`);
  for (const problem of problems) {
    console.log(`  ${problem}`);
    process.exitCode = 1;
  }
}
