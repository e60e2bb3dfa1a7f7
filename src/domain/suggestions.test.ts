import { findSimilarTemplate } from './suggestions';

test.each([
  ['Guest bedroom', 'Bedroom'],
  ["Kids' bedroom", "Kids' Room"],
  ['Guest bathroom', 'Bathroom'],
  ['Loft', undefined],
])('"%s" resembles the template %p', (roomName, expected) => {
  expect(findSimilarTemplate(roomName)?.roomName).toBe(expected);
});
