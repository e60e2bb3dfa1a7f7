import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  createSmallHome,
  createTestPlan,
  expectNoText,
  expectText,
  launchApp,
  launchOnTab,
  resumeAppAt,
  TODAY,
} from '../support';

describe('countdown', () => {
  test('updates at local midnight', async () => {
    jest.setSystemTime(new Date('2027-01-10T23:59:50'));
    await launchApp();
    expectText('30 days left');
    await advanceTime(10_000);
    expectText('29 days left');
  });

  test('updates after two days in the background', async () => {
    await launchApp();
    await resumeAppAt('2027-01-12T18:00');
    expectText('28 days left');
  });

  test('updates within a minute of a clock change', async () => {
    await launchApp();
    jest.setSystemTime(new Date('2027-02-12T09:00'));
    await advanceTime(60_000);
    expectText('Moved 3 days ago');
  });
});

describe('progress card', () => {
  test('invites items when there are none', async () => {
    await launchApp(createTestPlan({ Shed: [] }));
    expectText('0%');
    expectText('Add items to start');
  });

  test('shows the daily pace', async () => {
    await launchApp(createSmallHome({ movingDate: '2027-01-12' }));
    expectText('3 a day gets you there');
  });

  test('shows no pace on moving day', async () => {
    await launchApp(createSmallHome({ movingDate: TODAY }));
    expectNoText(/a day gets you there/);
  });
});

test.each([
  ['Dashboard', ['Add room']],
  ['All items', ['Add item']],
  ['Timeline', []],
  ['Settings', []],
])('the "+" button on %s is %j', async (tabName, expectedLabels) => {
  await launchOnTab(tabName);
  const buttons = screen.queryAllByRole('button', { name: /^Add / });
  expect(buttons.map((button) => button.props.accessibilityLabel)).toEqual(expectedLabels);
});
