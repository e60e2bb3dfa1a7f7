import { createWriteQueue } from './writeQueue';
import { createSeededDatabase } from '../../tests/support/seededDatabase';
import { openDatabase } from '../db/openDatabase';

test('a successful optimistic write is published once', async () => {
  const publishData = jest.fn();
  const queue = createWriteQueue(await openDatabase(await createSeededDatabase(null)), publishData);
  await queue.writeData((data) => ({ ...data, settings: { ...data.settings, theme: 'DARK' } }));
  expect(publishData.mock.calls.map(([data]) => data.settings.theme)).toEqual(['DARK']);
});
