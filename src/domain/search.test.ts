import { searchItems } from './search';
import { createTestPlan, getNames } from '../../tests/support/plans';

function searchNames(items, query, options = {}) {
  const plan = createTestPlan({ Kitchen: items }, options);
  return getNames(searchItems(plan.items, plan.boxes, query));
}

test.each([
  ['CREME', 'Crème pots'],
  ['crème', 'Creme pots'],
  ['glass wine', 'Wine glasses'],
  ['ЧАЙ', 'Чайник'],
  ['καφεσ', 'Καφές'],
  ['花', '花瓶'],
  ['كتاب', 'كِتَاب'],
  ['giesskanne', 'Gießkanne'],
  ['lozko', 'Łóżko'],
  ['grandmas', 'Grandma’s vase'],
  ['(5', 'Shelf (5 tiers)'],
  ['box 7', 'Lunch box 7'],
])('"%s" finds "%s"', (query, name) => {
  expect(searchNames([name, 'Whisk'], query)).toEqual([name]);
});

test('every word must match', () => {
  expect(searchNames(['Wine glasses', 'Wine rack'], 'wine rack')).toEqual(['Wine rack']);
});

test('Devanagari vowel signs distinguish words', () => {
  expect(searchNames(['किताब', 'कुत्ता'], 'कित')).toEqual(['किताब']);
});

test.each([
  ['box 1', ['Kettle', 'Mugs']],
  ['BOX 12', ['Tea mugs']],
  ['mugs box 1', ['Mugs']],
])('"%s" lists %j', (query, expected) => {
  const items = [
    { name: 'Kettle', box: 1 },
    { name: 'Mugs', box: 1 },
    { name: 'Tea mugs', box: 12 },
  ];
  expect(searchNames(items, query, { boxes: Array(12).fill({ room: 'Kitchen' }) })).toEqual(
    expected,
  );
});
