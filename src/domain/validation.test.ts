import { parseQuantity, validateItemName, validateRoomName } from './validation';

test.each(['0', '1000', '1.5', '-1', '1e2', '0x10', ''])('quantity "%s" is invalid', (text) => {
  expect(parseQuantity(text)).toBeNull();
});

test.each([
  ['1', 1],
  [' 999 ', 999],
])('quantity "%s" is %i', (text, expected) => {
  expect(parseQuantity(text)).toBe(expected);
});

test('a name of spaces is empty', () => {
  expect(validateItemName(' \t ')).toBe('Enter a name');
});

test.each([
  [60, undefined],
  [61, 'Use 60 characters or fewer'],
])('an item name of %i astral code points gives %p', (length, expected) => {
  expect(validateItemName('𝒜'.repeat(length))).toBe(expected);
});

test.each([
  [30, undefined],
  [31, 'Use 30 characters or fewer'],
])('a room name of %i characters gives %p', (length, expected) => {
  expect(validateRoomName('a'.repeat(length), [])).toBe(expected);
});

test.each([
  ['KÜCHE', 'Küche'],
  ['Ku\u0308che', 'Küche'],
  ['Kids’ Room', "Kids' Room"],
  ['Living   room', 'Living Room'],
])('room "%s" duplicates "%s"', (name, existingName) => {
  expect(validateRoomName(name, [existingName])).toBe('You already have a room with this name');
});
