import { mkdtempSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const directories: string[] = [];

afterAll(() => directories.forEach(entry => rmSync(entry, { recursive: true, force: true })));

/** The directory is deleted after the last test of the file. */
export function createTemporaryDirectory(): string {
  directories.push(mkdtempSync(path.join(os.tmpdir(), 'pitchloom-test-')));
  return directories[directories.length - 1];
}
