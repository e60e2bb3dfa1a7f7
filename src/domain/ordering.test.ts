import { sortForPackingDay } from './ordering';
import { createTestPlan, getNames } from '../../tests/support/plans';

test.each([
  ['ignores case', ['apron', 'Zither']],
  ['ignores accents', ['Éclair tin', 'Zither']],
  ['compares numbers by value', ['shelf 2', 'Shelf 10']],
])('name order %s', (_rule, expectedNames) => {
  const { items, rooms } = createTestPlan({ Loft: [...expectedNames].reverse() });
  expect(getNames(sortForPackingDay(items, rooms))).toEqual(expectedNames);
});
