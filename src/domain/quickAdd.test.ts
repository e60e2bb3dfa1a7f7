import { inferCategory, parseQuickAdd, splitQuantity } from './quickAdd';
import { NO_FOCUS } from '../../tests/support/plans';

test.each([
  'Mugs x6',
  '6x Mugs',
  'Mugs ×6',
  'Mugs×6',
  'Mugs X 6',
  '6 x Mugs',
  'Mugs (6)',
  ' Mugs   x6 ',
])('"%s" is six Mugs', (input) => {
  expect(splitQuantity(input)).toEqual({ name: 'Mugs', quantityText: '6' });
});

test.each([
  '2x4 timber',
  '2 x 4 timber',
  'Xbox 360',
  'Shelf (5 tiers)',
  'Rug 5 x 7',
  'Rug 5x7',
  'Photos (2019)',
  'Box 2',
  'x6',
])('"%s" has no quantity', (input) => {
  expect(splitQuantity(input)).toEqual({ name: input, quantityText: '1' });
});

test('a name that ends in a number can have a quantity', () => {
  expect(splitQuantity('Xbox 360 x2')).toEqual({ name: 'Xbox 360', quantityText: '2' });
});

test.each([
  ['mirror', 'FRAGILE'],
  ['Wine glasses', 'FRAGILE'],
  ['Table lamp', 'FRAGILE'],
  ['Mirror from the wardrobe', 'FRAGILE'],
  ['sofa', 'HEAVY'],
  ['Bed frame', 'HEAVY'],
  ['Washing machine', 'HEAVY'],
  ['Box of books', 'HEAVY'],
  ['sofa cushions', 'GENERAL'],
  ['Hair dryer', 'GENERAL'],
  ['TV remote', 'GENERAL'],
  ['花瓶', 'GENERAL'],
])('"%s" is %s', (name, expected) => {
  expect(inferCategory(name)).toBe(expected);
});

test('"Essentials last" applies to a quick-added essential', () => {
  expect(parseQuickAdd('Phone charger', { ...NO_FOCUS, focusEssentialsLast: true }).priority).toBe(
    'LOW',
  );
});
