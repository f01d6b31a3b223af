import credits from '../../assets/bundled/credits.json';
import { listComponentCredits } from './componentCredits';
import { listDirectDependencies } from './packageCredits';
import { listTrainingCredits } from './trainingCredits';

// After a failure here, run `npm run generate:credits`.

test('every direct dependency is credited', () => {
  const names = credits.packages.map(credit => credit.name);

  expect(names).toEqual(expect.arrayContaining(listDirectDependencies()));
});

test('the credits of components and training data are current', () => {
  expect(credits).toMatchObject({
    components: listComponentCredits(),
    trainingData: listTrainingCredits(),
  });
});
