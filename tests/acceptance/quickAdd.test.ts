import { screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import {
  createNames,
  createSmallHome,
  createTestPlan,
  expectText,
  launchInKitchen,
  pressButton,
  submitText,
  typeText,
} from '../support';

const FIELD_LABEL = 'Add to Kitchen…';
const getField = () => screen.getByLabelText(FIELD_LABEL);

test('Return adds an item with its quantity, category and priority', async () => {
  const app = await launchInKitchen(createSmallHome({ focusFragileFirst: true }));
  await submitText(FIELD_LABEL, 'Vases x6');
  expect(await app.readItem('Vases')).toMatchObject({
    quantity: 6,
    category: 'FRAGILE',
    priority: 'HIGH',
  });
});

test('Return clears the field', async () => {
  await launchInKitchen();
  await submitText(FIELD_LABEL, 'Whisk');
  expect(getField()).toHaveDisplayValue('');
});

test('Return keeps the focus while the field has text', async () => {
  await launchInKitchen();
  await typeText(FIELD_LABEL, 'Whisk');
  expect(getField()).toHaveProp('submitBehavior', 'submit');
});

test('the list scrolls to the new row', async () => {
  await launchInKitchen();
  await submitText(FIELD_LABEL, 'Whisk');
  expect(ScrollView.prototype.scrollToEnd).toHaveBeenCalled();
});

test('an invalid quantity gets an error and keeps the text', async () => {
  await launchInKitchen();
  await submitText(FIELD_LABEL, 'Straws x1200');
  expectText('Quantity must be a whole number from 1 to 999');
  expect(getField()).toHaveDisplayValue('Straws x1200');
});

test('a failed write restores the text', async () => {
  const app = await launchInKitchen();
  app.database.failStatements();
  await submitText(FIELD_LABEL, 'Whisk');
  expect(getField()).toHaveDisplayValue('Whisk');
});

test('"+" carries the draft into the Item editor', async () => {
  await launchInKitchen();
  await typeText(FIELD_LABEL, '2x Mirror');
  await pressButton('Add item');
  expect(screen.getByLabelText('Item name')).toHaveDisplayValue('Mirror');
  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('2');
  expect(screen.getByLabelText('Category, Fragile')).toBeOnTheScreen();
});

test.each([
  ['Save', ''],
  ['Cancel', 'Whisk'],
])('%s in the Item editor leaves the draft as "%s"', async (buttonName, expectedText) => {
  await launchInKitchen();
  await typeText(FIELD_LABEL, 'Whisk');
  await pressButton('Add item', buttonName);
  expect(getField()).toHaveDisplayValue(expectedText);
});

test('item 10,001 is refused', async () => {
  const app = await launchInKitchen(
    createTestPlan({ Kitchen: [], Loft: createNames('Item', 10_000) }),
  );
  await submitText(FIELD_LABEL, 'Whisk');
  expectText(/up to 10,000 items/);
  expect(await app.readItem('Whisk')).toBeUndefined();
});
