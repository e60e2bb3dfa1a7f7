import { deleteItems } from './edits/items';
import {
  calculateDailyPace,
  calculatePercent,
  calculateProgress,
  findCompletion,
} from './progress';
import { createTestPlan } from '../../tests/support/plans';

test.each([
  [0, 0, 0],
  [2, 3, 66],
  [174, 600, 29],
  [999, 1000, 99],
  [7, 7, 100],
])('%i of %i is %i percent', (packedCount, itemCount, expected) => {
  expect(calculatePercent({ packedCount, itemCount })).toBe(expected);
});

test('quantity does not weight progress', () => {
  const { items } = createTestPlan({
    Kitchen: [{ name: 'Plates', quantity: 99, packed: true }, 'Kettle'],
  });
  expect(calculateProgress(items).overall).toEqual({ packedCount: 1, itemCount: 2 });
});

test.each([
  [61, 30, 3],
  [60, 30, 2],
  [0, 30, null],
  [5, 0, null],
  [5, -1, null],
])('%i items in %i days is a pace of %p', (itemCount, daysLeft, expected) => {
  expect(calculateDailyPace({ packedCount: 0, itemCount }, daysLeft)).toBe(expected);
});

test('deleting the last unpacked item is not a completion', () => {
  const plan = createTestPlan({ Kitchen: ['Kettle', { name: 'Plates', packed: true }] });
  expect(findCompletion(plan, deleteItems(plan, [plan.items[0].id]))).toBeNull();
});
