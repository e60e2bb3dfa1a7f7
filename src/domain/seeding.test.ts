import { calculatePriority, estimateItemCount } from './seeding';
import { findSimilarTemplate } from './suggestions';
import { NO_FOCUS } from '../../tests/support/plans';
import { ROOM_TEMPLATES } from '../constants/templates';

test.each([
  [[], 'FRAGILE', 'LOW', false, 'LOW'],
  [['focusFragileFirst'], 'FRAGILE', 'LOW', false, 'HIGH'],
  [['focusFragileFirst'], 'HEAVY', 'LOW', false, 'LOW'],
  [['focusHeavyEarly'], 'HEAVY', 'LOW', false, 'MEDIUM'],
  [['focusHeavyEarly'], 'HEAVY', 'HIGH', false, 'HIGH'],
  [['focusEssentialsLast'], 'GENERAL', 'HIGH', true, 'LOW'],
  [['focusEssentialsLast'], 'GENERAL', 'HIGH', false, 'HIGH'],
  [['focusFragileFirst', 'focusEssentialsLast'], 'FRAGILE', 'MEDIUM', true, 'LOW'],
])(
  'with %j, a %s %s item (essential: %s) is %s',
  (focusNames, category, defaultPriority, isEssential, expected) => {
    const focusAreas = {
      ...NO_FOCUS,
      ...Object.fromEntries(focusNames.map((name) => [name, true])),
    };
    expect(calculatePriority({ category, defaultPriority, isEssential }, focusAreas)).toBe(
      expected,
    );
  },
);

test('the nine preset rooms have templates', () => {
  expect(ROOM_TEMPLATES.map(({ roomName }) => roomName).join(', ')).toBe(
    "Kitchen, Bedroom, Living Room, Bathroom, Dining Room, Garage, Office, Laundry, Kids' Room",
  );
});

test('Kitchen has exactly 10 items', () => {
  expect(estimateItemCount(['Kitchen'], false)).toBe(10);
});

describe.each(ROOM_TEMPLATES)('the $roomName template', ({ items }) => {
  test('has 8 to 15 items', () => {
    expect(items.length).toBeGreaterThanOrEqual(8);
    expect(items.length).toBeLessThanOrEqual(15);
  });

  test.each(['category', 'defaultPriority'])('uses every %s', (field) => {
    expect(new Set(items.map((item) => item[field])).size).toBe(3);
  });
});

test.each([
  ['Guest bedroom', 'Bedroom'],
  ["Kids' bedroom", "Kids' Room"],
  ['Guest bathroom', 'Bathroom'],
  ['Loft', undefined],
])('"%s" resembles the template %p', (roomName, expected) => {
  expect(findSimilarTemplate(roomName)?.roomName).toBe(expected);
});
