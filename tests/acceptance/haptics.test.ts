import { createSmallHome, launchApp, pressButton, pressCheckbox, pressTab } from '../support';

test.each([
  ['an item', () => pressButton(/^Kitchen,/), 'Kettle'],
  ['a box', () => pressButton(/^Boxes/), 'Box 1 arrived'],
  ['a milestone', () => pressTab('Timeline'), /^Sorting/],
])('a tick on %s plays one haptic', async (_subject, openScreen, checkboxName) => {
  const app = await launchApp(createSmallHome({ boxes: [{ room: 'Kitchen' }] }));
  await openScreen();
  await pressCheckbox(checkboxName);
  expect(app.haptics.playTick).toHaveBeenCalledTimes(1);
});
