import { assert, asyncProperty } from 'fast-check';

import { loadAppData, saveAppData } from './repository';
import { validPlan } from '../../tests/support/arbitraries';
import { createSmallHome } from '../../tests/support/plans';
import { createSeededDatabase } from '../../tests/support/seededDatabase';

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

test('two rooms can exchange their names in one write', async () => {
  const plan = createSmallHome();
  const { connection } = await createSeededDatabase(plan);
  const rooms = [
    { ...plan.rooms[0], name: 'Office' },
    { ...plan.rooms[1], name: 'Kitchen' },
  ];
  await savePlan(connection, { ...plan, rooms });
  expect((await loadAppData(connection)).plan.rooms).toEqual(rooms);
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
