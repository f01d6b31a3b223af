import { getNextRenewalTime } from './renewalDate';

test.each([
  ['a new monthly plan', 'monthly', '2027-01-10', '2027-01-10', '2027-02-10'],
  ['a monthly plan that has renewed', 'monthly', '2026-03-15', '2027-01-20', '2027-02-15'],
  ['a plan at the moment of renewal', 'monthly', '2027-01-10', '2027-02-10', '2027-03-10'],
  ['a purchase on the 31st, in February', 'monthly', '2027-01-31', '2027-02-01', '2027-02-28'],
  ['a purchase on the 31st, after February', 'monthly', '2027-01-31', '2027-03-01', '2027-03-31'],
  ['a yearly plan that has renewed', 'yearly', '2025-06-01', '2027-01-10', '2027-06-01'],
  ['a yearly plan from a leap day', 'yearly', '2028-02-29', '2028-03-01', '2029-02-28'],
] as const)('getNextRenewalTime of %s', (_, planId, purchaseDate, currentDate, expectedDate) => {
  const time = getNextRenewalTime(planId, Date.parse(purchaseDate), Date.parse(currentDate));

  expect(new Date(time)).toEqual(new Date(expectedDate));
});
