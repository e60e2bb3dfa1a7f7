import { ItemRow } from '../../src/components/Items/ItemRow';
import {
  createNames,
  createTestPlan,
  getListedItemNames,
  launchApp,
  pressButton,
  pressCheckbox,
  pressTab,
} from '../support';

// `type` is the function inside `memo`, which React calls on each render of a row.
const renderRow = jest.spyOn(ItemRow, 'type');

describe.each([
  ['Room detail', () => pressButton(/^Kitchen,/)],
  ['All items', () => pressTab('All items')],
  ['Packing Day Mode', () => pressButton('Packing Day Mode')],
])('%s with 5,000 items', (_screenName, openList) => {
  const plan = createTestPlan({ Kitchen: createNames('Item', 5000) });

  beforeEach(async () => {
    await launchApp(plan);
    await openList();
  });

  test('a tick renders its own row once and no other row', async () => {
    renderRow.mockClear();
    await pressCheckbox('Item 2');
    expect(renderRow.mock.calls.map(([props]) => props.itemId)).toEqual([plan.items[1].id]);
  });

  test('fewer than 40 rows are mounted', () => {
    expect(getListedItemNames().length).toBeLessThan(40);
  });
});
