import { sortForPackingDay } from './ordering';
import { createTestPlan, getNames } from '../../tests/support/plans';

test('name order ignores case and compares numbers by value', () => {
  const { items, rooms } = createTestPlan({
    Loft: ['Shelf 10', 'shelf 2', 'Zither', 'apron', 'Éclair tin'],
  });
  expect(getNames(sortForPackingDay(items, rooms))).toEqual([
    'apron',
    'Éclair tin',
    'shelf 2',
    'Shelf 10',
    'Zither',
  ]);
});
