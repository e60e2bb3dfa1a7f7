import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  createTestPlan,
  expectNoText,
  expectText,
  launchInKitchen,
  launchOnTab,
  pressCheckbox,
  setMotionReduced,
} from '../support';

const createTwoItemHome = () => createTestPlan({ Kitchen: ['Kettle'], Office: ['Desk'] });

test('finishing a room is celebrated briefly', async () => {
  await launchInKitchen(createTwoItemHome());
  await pressCheckbox('Kettle');
  expectText('Kitchen is packed');
  await advanceTime(2400);
  expectNoText('Kitchen is packed');
});

test('finishing the last room celebrates the home', async () => {
  await launchOnTab('All items', createTwoItemHome());
  await pressCheckbox('Kettle', 'Desk');
  expectText('Every room is packed');
});

test.each([
  [false, 1],
  [true, 0],
])('with Reduce Motion %s, %i confetti bursts play', async (isReduced, burstCount) => {
  setMotionReduced(isReduced);
  await launchInKitchen(createTwoItemHome());
  await pressCheckbox('Kettle');
  expect(screen.queryAllByTestId('confetti')).toHaveLength(burstCount);
});

test('a failed tick is not celebrated', async () => {
  const app = await launchInKitchen(createTwoItemHome());
  app.database.failStatements();
  await pressCheckbox('Kettle');
  expect(app.haptics.playSuccess).not.toHaveBeenCalled();
});
