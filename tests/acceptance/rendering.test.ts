import { FlashList } from '@shopify/flash-list';

import { ItemRow } from '../../src/components/Items/ItemRow';
import { BoxRow } from '../../src/screens/Boxes/BoxRow';
import {
  createNames,
  createTestPlan,
  getListedItemNames,
  launchApp,
  pressButton,
  pressCheckbox,
  pressRadio,
  pressTab,
} from '../support';

// `type` is the function inside `memo`, which React calls on each render of a row.
const renderItemRow = jest.spyOn(ItemRow, 'type');
const renderBoxRow = jest.spyOn(BoxRow, 'type');
const renderList = jest.spyOn(FlashList.type, 'render');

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
    renderItemRow.mockClear();
    await pressCheckbox('Item 2');
    expect(renderItemRow.mock.calls.map(([props]) => props.itemId)).toEqual([plan.items[1].id]);
  });

  test('a tick does not render the list', async () => {
    // The first tick lets pending layout passes and the preload of All items finish.
    await pressCheckbox('Item 1');
    renderList.mockClear();
    await pressCheckbox('Item 2');
    expect(renderList).not.toHaveBeenCalled();
  });

  test('fewer than 40 rows are mounted', () => {
    expect(getListedItemNames().length).toBeLessThan(40);
  });
});

test.each(['All', 'Missing'])(
  'a tick in the %s boxes renders its own row once and no other row',
  async (filterName) => {
    await launchApp(
      createTestPlan(
        { Kitchen: [{ name: 'Kettle', box: 1 }] },
        { boxes: Array(3).fill({ room: 'Kitchen' }) },
      ),
    );
    await pressButton(/^Boxes/);
    await pressRadio(filterName);
    renderBoxRow.mockClear();
    await pressCheckbox('Box 2 arrived');
    expect(renderBoxRow.mock.calls.map(([props]) => props.box.number)).toEqual([2]);
  },
);
