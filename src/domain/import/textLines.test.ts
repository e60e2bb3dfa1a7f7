import { parseList } from './parseList';
import { createTestPlan } from '../../../tests/support/plans';

const plan = createTestPlan({ Snug: [] });
const parseRows = (text) => parseList(text, plan).groups.flatMap((group) => group.rows);
const parseItems = (text) => parseRows(text).map((row) => row.item);

test.each([
  'Kettle',
  '- Kettle',
  '* Kettle',
  '• Kettle',
  '\t•\tKettle',
  '1. Kettle',
  '[ ] Kettle',
  '- [ ] Kettle',
  '☐ Kettle',
  '\ufeffKettle\r\n',
])('%j is an unpacked Kettle', (line) => {
  expect(parseItems(line)).toMatchObject([{ name: 'Kettle', packed: false, quantity: 1 }]);
});

test.each(['[x] Mug', '- [X] Mug', '☑ Mug', '☑️ Mug', '✅ Mug'])('"%s" is a packed Mug', (line) => {
  expect(parseItems(line)).toMatchObject([{ name: 'Mug', packed: true }]);
});

test.each([
  ['Attic:', 'Attic'],
  ['## Attic', 'Attic'],
  ['**Attic**', 'Attic'],
  ['**Attic:**', 'Attic'],
  ['KITCHEN', 'KITCHEN'],
  ['snug', 'snug'],
])('"%s" is the heading of %s', (line, roomName) => {
  expect(parseList(`${line}\nKettle`, plan)).toMatchObject({
    groups: [{ roomName, rows: [{}] }],
    skippedLines: [],
  });
});

test.each(['Stools (2)', '2x Stools', 'Stools x 2', '- Stools x2 (Heavy)', 'Stools (Heavy) x2'])(
  '"%s" is two Stools',
  (line) => {
    expect(parseItems(line)).toMatchObject([{ name: 'Stools', quantity: 2 }]);
  },
);

test.each([
  'Shelf (5 tiers)',
  '2x4 timber',
  'Xbox 360',
  '1.5 m cable',
  'Coat (winter)',
  'Paint (1/2)',
])('"%s" is a whole name', (name) => {
  expect(parseItems(name)).toMatchObject([{ name, quantity: 1 }]);
});

test('a line with commas and a category is one item', () => {
  expect(parseItems('Cups, saucers and jugs (FRAGILE)')).toMatchObject([
    { name: 'Cups, saucers and jugs', category: 'FRAGILE' },
  ]);
});

test.each([
  'Pots, pans\nCups, saucers',
  '\t•\tKettle\n\t•\tWhisk',
  '1.\tKettle\n2.\tWhisk',
  'Name tags, stickers\nKettle',
  'Kettle\n* Items, various',
])('%j is a list and not a table', (text) => {
  expect(parseItems(text)).toHaveLength(2);
});

test('a long name is shortened, kept in the note and marked', () => {
  const fullName = 'a'.repeat(70);
  expect(parseRows(fullName)).toMatchObject([
    {
      item: { name: `${'a'.repeat(59)}…`, note: fullName },
      warnings: ['Name shortened. The full text is in the note.'],
    },
  ]);
});

test('a heading without items is listed as skipped', () => {
  expect(parseList('# Our move\n\nKitchen:\nKettle', plan).skippedLines).toEqual([
    { lineNumber: 1, text: '# Our move', reason: 'A heading with no items' },
  ]);
});
