import {
  expectText,
  getButton,
  getListedItemNames,
  launchInKitchen,
  launchOnTab,
  pressButton,
  pressCheckbox,
  pressSwitch,
  pressTab,
  searchFor,
  submitText,
  typeText,
} from '../support';

test('All items lists by room, then creation order', async () => {
  await launchInKitchen();
  await submitText('Add to Kitchen…', 'Apron');
  await pressButton('Back');
  await pressTab('All items');
  expect(getListedItemNames().slice(3)).toEqual(['Microwave', 'Apron', 'Monitor', 'Desk']);
});

test('All items shows the room of each item', async () => {
  await launchOnTab('All items');
  expect(getButton('Edit Desk')).toHaveTextContent(/Office/);
});

test('a tick does not reorder the list', async () => {
  await launchOnTab('All items');
  const names = getListedItemNames();
  await pressCheckbox('Kettle');
  expect(getListedItemNames()).toEqual(names);
});

test('chips combine with OR within a group and AND between groups', async () => {
  await launchOnTab('All items');
  await pressCheckbox('Kitchen', 'Heavy', 'General');
  expect(getListedItemNames()).toEqual(['Kettle', 'Microwave']);
});

test('no matches offers Clear', async () => {
  await launchInKitchen();
  await pressCheckbox('Heavy', 'LOW');
  expectText('No items match these filters');
  await pressButton('Clear');
  expect(getListedItemNames()).toHaveLength(4);
});

test('Hide packed hides the packed items', async () => {
  await launchInKitchen();
  await pressSwitch('Hide packed');
  expect(getListedItemNames()).toEqual(['Wine glasses', 'Kettle', 'Microwave']);
});

test('a tick under Hide packed can be undone', async () => {
  await launchInKitchen();
  await pressSwitch('Hide packed');
  await pressCheckbox('Kettle');
  await pressButton('Undo');
  expect(getListedItemNames()).toContain('Kettle');
});

test('filters stay while the Item editor opens and closes', async () => {
  await launchOnTab('All items');
  await pressCheckbox('LOW');
  await pressButton('Edit Kettle', 'Cancel');
  expect(getListedItemNames()).toEqual(['Kettle']);
});

test('switching tabs resets chips, search and Hide packed', async () => {
  await launchOnTab('All items');
  await pressCheckbox('LOW');
  await pressSwitch('Hide packed');
  await searchFor('kettle');
  await pressTab('Timeline', 'All items');
  expect(getListedItemNames()).toHaveLength(6);
});

test('going back resets the filters of a room', async () => {
  await launchInKitchen();
  await pressCheckbox('LOW');
  await pressButton('Back', /^Kitchen,/);
  expect(getListedItemNames()).toHaveLength(4);
});

test('a snackbar reports a saved item that the filters hide', async () => {
  await launchOnTab('All items');
  await pressCheckbox('Heavy');
  await pressButton('Add item');
  await typeText('Item name', 'Whisk');
  await pressButton('Save');
  expectText('Whisk is saved, but your filters hide it');
});
