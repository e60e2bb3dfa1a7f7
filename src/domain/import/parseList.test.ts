import { array, assert, property } from 'fast-check';

import { trickyText, validPlan } from '../../../tests/support/arbitraries';
import { createNames, createTestPlan, TODAY } from '../../../tests/support/plans';
import { exportChecklist } from '../exportText';
import { UserFacingError } from '../UserFacingError';
import { validateItemName, validateNote, validateQuantity, validateRoomName } from '../validation';
import { parseList } from './parseList';
import { buildPreview, getSelectedRooms } from './preview';

const emptyPlan = createTestPlan({});

test('export then import preserves the rooms and items of any valid plan', () => {
  assert(
    property(validPlan, (plan) => {
      const { groups } = parseList(exportChecklist(plan, TODAY).text, emptyPlan);
      expect(getSelectedRooms(buildPreview(groups, emptyPlan, 'Unsorted'), new Map())).toEqual(
        plan.rooms.map((room) => ({
          roomName: room.name,
          items: plan.items
            .filter((item) => item.roomId === room.id)
            .map(({ name, quantity, category, priority, packed }) => ({
              name,
              quantity,
              category,
              priority,
              packed,
              note: null,
            })),
        })),
      );
    }),
    { numRuns: 1000 },
  );
});

test('an export with no-break spaces gives the same items', () => {
  const { text } = exportChecklist(
    createTestPlan({ Attic: [{ name: 'Skis', quantity: 2 }] }),
    TODAY,
  );
  expect(parseList(text.replaceAll(' ', '\u00a0'), emptyPlan).groups).toEqual(
    parseList(text, emptyPlan).groups,
  );
});

function findValidationErrors({ groups }) {
  return groups
    .flatMap(({ roomName, rows }) => [
      roomName !== null && validateRoomName(roomName, []),
      ...rows.flatMap(({ item }) => [
        validateItemName(item.name),
        validateNote(item.note ?? ''),
        validateQuantity(String(item.quantity)),
      ]),
    ])
    .filter(Boolean);
}

test('arbitrary text gives valid items or a message', () => {
  assert(
    property(array(trickyText), (lines) => {
      try {
        return findValidationErrors(parseList(lines.join('\n'), emptyPlan)).length === 0;
      } catch (error) {
        return error instanceof UserFacingError;
      }
    }),
    { numRuns: 3000 },
  );
});

test.each([
  ['over 5 MB', `${'é'.repeat(999)}\n`.repeat(2700)],
  ['up to 10,000 items', 'Vase\n'.repeat(10_001)],
  ['up to 100 rooms', createNames('Room', 101).join(':\nVase\n') + ':\nVase'],
  ['over 50,000 lines', '---\n'.repeat(50_001)],
  ['Line 2 is over 5,000 characters', `Vase\n${'a'.repeat(5001)}`],
  ["isn't UTF-8", 'V\0a\0s\0e\0'],
])('input is refused with "%s"', (message, text) => {
  expect(() => parseList(text, emptyPlan)).toThrow(message);
});

test('a list of exactly 10,000 items is accepted', () => {
  expect(parseList('Vase\n'.repeat(10_000), emptyPlan).groups[0].rows).toHaveLength(10_000);
});
