import { startBox, updateBox } from './boxes';
import { replacePlan } from './move';
import { createSmallHome, NOW } from '../../../tests/support/plans';

const startKitchenBox = (plan) =>
  startBox(plan, { id: 'new', roomId: plan.rooms[0].id, createdAt: NOW });

test('opening a box closes only the open box of the same room', () => {
  const plan = createSmallHome({
    boxes: [
      { room: 'Kitchen' },
      { room: 'Kitchen', isOpen: true },
      { room: 'Office', isOpen: true },
    ],
  });
  const { boxes } = updateBox(plan, plan.boxes[0].id, { isOpen: true });
  expect(boxes.map((box) => box.isOpen)).toEqual([true, false, true]);
});

test('restoring an older backup of the same move does not reuse a number', () => {
  const backup = createSmallHome();
  const restored = replacePlan(startKitchenBox(backup), backup);
  expect(startKitchenBox(restored).boxes[0].number).toBe(2);
});

test('box 2,001 is refused', () => {
  const plan = createSmallHome({ boxes: Array(2000).fill({ room: 'Kitchen' }) });
  expect(() => startKitchenBox(plan)).toThrow('up to 2,000 boxes');
});
