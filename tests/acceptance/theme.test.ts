import { screen } from '@testing-library/react-native';
import { StatusBar } from 'expo-status-bar';

import { createSmallHome, launchApp, launchOnTab, pressButton, pressRadio } from '../support';

jest.mock('expo-status-bar', () => ({ StatusBar: jest.fn(() => null) }));

test.each([
  ['Light', 'light'],
  ['Dark', 'dark'],
  ['Follow system', 'auto'],
])('"%s" sets the scheme of system views to "%s"', async (label, scheme) => {
  const app = await launchOnTab('Settings', createSmallHome(), { theme: 'DARK' });
  await pressRadio(label);
  expect(app.setColorScheme).toHaveBeenLastCalledWith(scheme);
});

test('the dark theme has a light status bar', async () => {
  await launchApp(createSmallHome(), { theme: 'DARK' });
  expect(StatusBar.mock.lastCall[0]).toEqual({ style: 'light' });
});

test('the dark theme has a dark keyboard', async () => {
  await launchApp(createSmallHome(), { theme: 'DARK' });
  await pressButton('Add room');
  expect(screen.getByLabelText('Room name')).toHaveProp('keyboardAppearance', 'dark');
});
