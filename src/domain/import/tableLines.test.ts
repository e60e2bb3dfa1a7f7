import { parseList } from './parseList';
import { createTestPlan } from '../../../tests/support/plans';

const plan = createTestPlan({});

function parseRows(text) {
  return parseList(text, plan).groups.flatMap(({ roomName, rows }) =>
    rows.map(({ item, warnings, isValid }) => ({ roomName, ...item, warnings, isValid })),
  );
}

const TABLE =
  'Item,Room,Qty,Category,Priority,Packed,Note\nWhisk,Kitchen,2,Heavy,HIGH,yes,Bent\nSkis,Attic,1,General,LOW,no,\n';

test('a table fills every field', () => {
  expect(parseRows(TABLE)).toMatchObject([
    {
      roomName: 'Kitchen',
      name: 'Whisk',
      quantity: 2,
      category: 'HEAVY',
      priority: 'HIGH',
      packed: true,
      note: 'Bent',
      warnings: [],
    },
    {
      roomName: 'Attic',
      name: 'Skis',
      quantity: 1,
      category: 'GENERAL',
      priority: 'LOW',
      packed: false,
      note: null,
      warnings: [],
    },
  ]);
});

test.each([
  ['semicolons', TABLE.replaceAll(',', ';')],
  ['tabs', TABLE.replaceAll(',', '\t')],
  ['spaces after commas', TABLE.replaceAll(',', ', ')],
  [
    'Markdown pipes',
    TABLE.replace('\n', '\n---,---\n').replace(
      /.+/g,
      (line) => `| ${line.replaceAll(',', ' | ')} |`,
    ),
  ],
  ['a code fence', `\`\`\`\n${TABLE}\`\`\``],
  ['full-width digits', TABLE.replace('2', '２')],
  ['CRLF', TABLE.replaceAll('\n', '\r\n')],
  ['CR', TABLE.replaceAll('\n', '\r')],
  ['a BOM', `\ufeff${TABLE}`],
  ['a title', `Items, by room\n,,,\n${TABLE}`],
  ["Excel's separator hint", `sep=;\n${TABLE.replaceAll(',', ';')}`],
  ['empty rows', TABLE.replaceAll('\n', '\n\n,,,,,,\n')],
  ['an empty first column', TABLE.replace(/.+/g, ',$&')],
  ['quoted cells', TABLE.replace(/[^,\n]+/g, '"$&"')],
  ['other header names', TABLE.replace(/.+/, 'NAME,room,Quantity,CATEGORY,priority,Done?,Notes')],
  ['reversed columns', TABLE.replace(/.+/g, (line) => line.split(',').reverse().join(','))],
  ['other value spellings', TABLE.replace('2,Heavy,HIGH,yes', '2.0,HEAVY,high,TRUE')],
])('a table with %s gives the same result', (_variant, text) => {
  expect(parseRows(text)).toEqual(parseRows(TABLE));
});

test('a quoted line break stays in its cell', () => {
  expect(parseRows('Item,Note\r\nVase,"Wrap,\r\ntwice"\r\nSkis,')).toMatchObject([
    { note: 'Wrap,\ntwice' },
    { name: 'Skis' },
  ]);
});

describe('a table with one column', () => {
  test('has its header skipped', () => {
    expect(parseRows('Item\nSkis')).toMatchObject([{ name: 'Skis' }]);
  });

  test('has its quotes removed', () => {
    expect(parseRows('Item\n"Cups, saucers"')).toMatchObject([{ name: 'Cups, saucers' }]);
  });
});

test('an unknown column goes into the note', () => {
  expect(parseRows('Item,Value\nVase,£200')).toMatchObject([{ note: 'Value: £200' }]);
});

test.each([
  ['Qty', '0'],
  ['Qty', '1200'],
  ['Qty', '1.000'],
  ['Priority', 'urgent'],
  ['Category', 'Toys'],
  ['Packed', 'half'],
])('%s "%s" marks the row with the cause', (title, value) => {
  expect(parseRows(`Item,${title}\nVase,${value}`)[0].warnings).toEqual([
    expect.stringContaining(`“${value}” isn't`),
  ]);
});

test('a row with more cells than the header starts unticked', () => {
  expect(parseRows('Item,Room\nCups, saucers,Kitchen')).toMatchObject([{ isValid: false }]);
});

test('a skipped row has its line number in the source', () => {
  expect(parseList('Item,Note\nVase,"a\nb"\n\n,orphan', plan).skippedLines).toEqual([
    { lineNumber: 5, text: 'orphan', reason: 'No item name' },
  ]);
});

test.each([
  ['no header', 'Whisk,Kitchen,2\nSkis,Attic,1', 'no column is headed'],
  ['no name column', 'Thing;Room;Qty\nWhisk;Kitchen;2', 'no column is headed'],
  ['two name columns', 'Item,Name\n1,Whisk', '“Name” repeats'],
  [
    'an unmatched quote',
    'Item,Room\nSkis,Attic\n"Whisk,Kitchen\nVase,Hall',
    'Line 3 has an unmatched',
  ],
])('a table with %s is refused with the cause', (_defect, text, message) => {
  expect(() => parseRows(text)).toThrow(message);
});
