import { ROOM_TEMPLATES } from './templates';

test('the nine preset rooms have templates', () => {
  expect(ROOM_TEMPLATES.map(({ roomName }) => roomName).join(', ')).toBe(
    "Kitchen, Bedroom, Living Room, Bathroom, Dining Room, Garage, Office, Laundry, Kids' Room",
  );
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
