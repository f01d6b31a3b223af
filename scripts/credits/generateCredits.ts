import { writeFileSync } from 'node:fs';
import type { Credits } from '../../src/model/credits';
import { listComponentCredits } from './componentCredits';
import { listPackageCredits } from './packageCredits';
import { listTrainingCredits } from './trainingCredits';

const OUTPUT_PATH = 'assets/bundled/credits.json';

const credits: Credits = {
  components: listComponentCredits(),
  trainingData: listTrainingCredits(),
  packages: listPackageCredits(),
};
writeFileSync(OUTPUT_PATH, `${JSON.stringify(credits, null, 2)}\n`);
console.log(`Wrote ${Object.values(credits).flat().length} credits to ${OUTPUT_PATH}`);
