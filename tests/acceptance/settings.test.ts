import {
  cancelDatePicker,
  expectHeading,
  expectText,
  launchOnTab,
  pickDate,
  pressButton,
} from '../support';

test('the version comes from the app configuration', async () => {
  await launchOnTab('Settings');
  expectText('Lastbox 9.8.7');
});

test('a past date is saved with a warning', async () => {
  const app = await launchOnTab('Settings');
  await pickDate(/^Moving date/, '2027-01-03');
  expectText('This date is in the past');
  expect((await app.readPlan()).move.movingDate).toBe('2027-01-03');
});

test('cancelling the date picker saves nothing', async () => {
  const app = await launchOnTab('Settings');
  await cancelDatePicker(/^Moving date/);
  expect((await app.readPlan()).move.movingDate).toBe('2027-02-09');
});

test.each([[['Skip']], [['Next', 'Next', 'Next', 'Start']]])(
  '%j in the welcome guide returns to Settings',
  async (buttonNames) => {
    await launchOnTab('Settings');
    await pressButton('View welcome guide', ...buttonNames);
    expectHeading('Settings');
  },
);
