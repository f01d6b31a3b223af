import { readFileSync } from 'node:fs';
import type { Credit } from '../../src/model/credits';

const MODEL_PAGE_PATH = 'docs/separation-model.md';

/** Reads the tables under "Training data", whose columns are name, share, authors and licence. */
export function listTrainingCredits(): Credit[] {
  const sections = readFileSync(MODEL_PAGE_PATH, 'utf8').split(/^## /m);
  const section = sections.find(text => text.startsWith('Training data\n'));
  if (!section) throw new Error(`${MODEL_PAGE_PATH} has no "Training data" section`);
  return section
    .split('\n')
    .filter(line => line.startsWith('|') && !/^\| ---|\| Licence \|$/.test(line))
    .map(line => {
      const cells = line.replace(/[`*]/g, '').split('|');
      const [, name, , authors, licence] = cells.map(cell => cell.trim());
      return { name, authors, licence };
    });
}
