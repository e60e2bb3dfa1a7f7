import { assert, asyncProperty } from 'fast-check';

import { loadAppData, saveAppData } from './repository';
import { itemDetails, validPlan } from '../../tests/support/arbitraries';
import { createSmallHome, NOW } from '../../tests/support/plans';
import { createSeededDatabase } from '../../tests/support/seededDatabase';
import { setItemsPacked, updateItems } from '../domain/edits/items';

async function savePlan(connection, plan) {
  const data = await loadAppData(connection);
  await saveAppData(connection, data, { ...data, plan });
}

test('any valid plan is read back unchanged', async () => {
  const { connection } = await createSeededDatabase(null);
  await assert(
    asyncProperty(validPlan, async (plan) => {
      await savePlan(connection, plan);
      expect((await loadAppData(connection)).plan).toEqual(plan);
    }),
  );
});

test.each([
  ['rooms', 'name'],
  ['rooms', 'sortOrder'],
  ['items', 'sortOrder'],
  ['milestones', 'key'],
  ['milestones', 'sortOrder'],
  ['boxes', 'number'],
  ['boxes', 'roomId'],
])('two %s can exchange their %s in one write', async (tableName, field) => {
  const plan = createSmallHome({
    boxes: [
      { room: 'Kitchen', isOpen: true },
      { room: 'Office', isOpen: true },
    ],
  });
  const { connection } = await createSeededDatabase(plan);
  const [first, second, ...otherRows] = plan[tableName];
  const exchangedRows = [
    { ...first, [field]: second[field] },
    { ...second, [field]: first[field] },
  ];
  await savePlan(connection, { ...plan, [tableName]: [...exchangedRows, ...otherRows] });
  expect((await loadAppData(connection)).plan[tableName]).toEqual(
    expect.arrayContaining(exchangedRows),
  );
});

test('an edit of any item fields is read back unchanged', async () => {
  const plan = createSmallHome();
  const { connection } = await createSeededDatabase(plan);
  await assert(
    asyncProperty(itemDetails, async (details) => {
      const editedPlan = updateItems(plan, [plan.items[1].id], details);
      await savePlan(connection, editedPlan);
      expect((await loadAppData(connection)).plan).toEqual(editedPlan);
    }),
  );
});

test('packing many items is one UPDATE of the changed columns', async () => {
  const plan = createSmallHome();
  const { connection } = await createSeededDatabase(plan);
  const runAsync = jest.spyOn(connection, 'runAsync');
  const itemIds = plan.items.map((item) => item.id);
  await savePlan(connection, setItemsPacked(plan, itemIds, true, NOW));
  expect(
    runAsync.mock.calls.map(([sql]) => sql.match(/UPDATE|\w+(?= = value ->> [1-9])/g)),
  ).toEqual([['UPDATE', 'packed', 'packedAt']]);
});

test.each([
  ['UPDATE items SET quantity = 0', 'CHECK'],
  ["UPDATE items SET name = ''", 'CHECK'],
  ["UPDATE items SET category = 'TOYS'", 'CHECK'],
  ['UPDATE items SET packed = 1', 'CHECK'],
  ['UPDATE items SET boxId = (SELECT id FROM boxes)', 'CHECK'],
  ["UPDATE moves SET movingDate = '9 Feb'", 'CHECK'],
  ["UPDATE rooms SET nameKey = 'kitchen'", 'UNIQUE'],
  ['UPDATE boxes SET number = 1', 'UNIQUE'],
  ['UPDATE boxes SET isOpen = 1', 'UNIQUE'],
  ['DELETE FROM rooms', 'FOREIGN KEY'],
])('"%s" violates a %s constraint', async (sql, constraint) => {
  const database = await createSeededDatabase(
    createSmallHome({ boxes: [{ room: 'Kitchen' }, { room: 'Kitchen' }] }),
  );
  expect(() => database.query(sql)).toThrow(`${constraint} constraint failed`);
});
