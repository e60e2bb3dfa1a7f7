import { setStringAsync } from 'expo-clipboard';
import { File } from 'expo-file-system';
import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

import { nativeServices } from './nativeServices';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => undefined),
  performAndroidHapticsAsync: jest.fn(async () => undefined),
}));

const { files, haptics, copyToClipboard } = nativeServices;

test('a tick uses the haptic call that needs no permission', () => {
  haptics.playTick();
  const calls = {
    ios: Haptics.impactAsync.mock.calls,
    android: Haptics.performAndroidHapticsAsync.mock.calls,
  };
  expect(calls).toEqual(
    Platform.OS === 'ios'
      ? { ios: [['light']], android: [] }
      : { ios: [], android: [['context-click']] },
  );
});

test('copied text stays on this device', async () => {
  await copyToClipboard('list');
  expect(setStringAsync).toHaveBeenCalledWith('list', { ios: { localOnly: true } });
});

test('a refused copy rejects', async () => {
  setStringAsync.mockResolvedValueOnce(false);
  await expect(copyToClipboard('list')).rejects.toThrow('returned false');
});

test('a second export overwrites the first', async () => {
  await files.writeExport({ name: 'list.txt', text: 'first export' });
  const uri = await files.writeExport({ name: 'list.txt', text: 'Küche ×2' });
  expect(await new File(uri).text()).toBe('Küche ×2');
});

test('deleteExports removes the exported files', async () => {
  const uri = await files.writeExport({ name: 'list.txt', text: 'list' });
  await files.deleteExports();
  expect(new File(uri).exists).toBe(false);
});
