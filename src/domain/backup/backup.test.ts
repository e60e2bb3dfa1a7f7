import { assert, asyncProperty, jsonValue, nat, property } from 'fast-check';

import { validPlan } from '../../../tests/support/arbitraries';
import {
  createEmptyRooms,
  createSmallHome,
  createTestPlan,
  NOW,
} from '../../../tests/support/plans';
import { createSeededDatabase, readFixture } from '../../../tests/support/seededDatabase';
import { readBackupFile } from '../textFile';
import { UserFacingError } from '../UserFacingError';
import { createBackupFile, parseBackup } from './backup';

const restorePlan = (plan) => parseBackup(createBackupFile(plan, NOW).text).plan;
const createBoxedHome = () =>
  createSmallHome({ boxes: [{ room: 'Kitchen', isOpen: true }, { room: 'Kitchen' }] });

test('backup then restore preserves any valid plan', () => {
  assert(property(validPlan, (plan) => expect(restorePlan(plan)).toEqual(plan)));
});

test('the largest possible backup restores', async () => {
  const createText = (length) => '𝒜'.repeat(length);
  const items = Array(10_000).fill({
    name: createText(60),
    note: createText(200),
    quantity: 999,
    box: 1,
  });
  const boxes = Array(2000).fill({ room: 'Loft', label: createText(30) });
  const { text } = createBackupFile(
    createTestPlan({ ...createEmptyRooms(99), Loft: items }, { boxes }),
    NOW,
  );
  const bytes = Buffer.from(text.replace(/id-\d+/g, (id) => id.padEnd(64, '_')));

  const backup = parseBackup(
    await readBackupFile({ byteCount: bytes.length, readBytes: async () => bytes }),
  );
  expect(backup.plan.items).toHaveLength(10_000);
});

test.each([1, 2])('the version %i fixture restores whole', (version) => {
  const text = readFixture(`backup-v${version}.json`).toString();
  expect(parseBackup(text).plan).toMatchObject(JSON.parse(text).plan);
});

test.each([
  ['an item of a missing room', (plan) => plan.rooms.pop()],
  ['a duplicate id', (plan) => plan.items.push(plan.items[0])],
  ['a duplicate room name', (plan) => (plan.rooms[1].name = 'KITCHEN')],
  ['an impossible date', (plan) => (plan.move.movingDate = '2027-02-30')],
  ['quantity 0', (plan) => (plan.items[0].quantity = 0)],
  ['a control character', (plan) => (plan.items[0].name = 'a\0b')],
  ['a missing milestone', (plan) => plan.milestones.pop()],
  ['an unpacked item in a box', (plan) => (plan.items[0].boxId = plan.boxes[0].id)],
  ['an item in a missing box', (plan) => (plan.items[2].boxId = 'missing')],
  ['a box number that would be issued again', (plan) => (plan.move.nextBoxNumber = 2)],
  ['two open boxes in a room', (plan) => (plan.boxes[1].isOpen = true)],
])('a backup with %s is damaged', (_defect, damagePlan) => {
  const plan = createBoxedHome();
  damagePlan(plan);
  expect(() => restorePlan(plan)).toThrow('incomplete or damaged');
});

test('every truncation is refused with a message', () => {
  const { text } = createBackupFile(createBoxedHome(), NOW);
  assert(
    property(nat(text.length - 1), (length) =>
      expect(() => parseBackup(text.slice(0, length))).toThrow(UserFacingError),
    ),
  );
});

test('a backup with an arbitrary field value is refused with a message or can be stored', async () => {
  await assert(
    asyncProperty(nat(), nat(), jsonValue(), async (rowIndex, fieldIndex, value) => {
      const plan = createBoxedHome();
      const rows = [plan, ...Object.values(plan).flat()];
      const row = rows[rowIndex % rows.length];
      row[Object.keys(row)[fieldIndex % Object.keys(row).length]] = value;

      const storeBackup = async () => (await createSeededDatabase(restorePlan(plan))).dispose();
      const error = await storeBackup().catch((reason) => reason);
      return error === undefined || error instanceof UserFacingError;
    }),
    { numRuns: 1000 },
  );
});
