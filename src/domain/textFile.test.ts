import { readBackupFile, readListFile } from './textFile';

test.each([
  [5, readListFile],
  [20, readBackupFile],
])('a file over %i MB is refused without being read', async (megabytes, readFile) => {
  const file = { byteCount: megabytes * 1024 * 1024 + 1, readBytes: jest.fn() };
  await expect(readFile(file)).rejects.toThrow(`over ${megabytes} MB`);
  expect(file.readBytes).not.toHaveBeenCalled();
});
