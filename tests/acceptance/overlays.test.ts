import {
  expectHeading,
  launchInKitchen,
  performPan,
  pressButton,
  pressHardwareBack,
} from '../support';

test('the hardware back button closes the dialog, then the sheet, then the screen', async () => {
  await launchInKitchen();
  await pressButton('Edit Kettle', 'Delete item');
  await pressHardwareBack();
  expectHeading('Edit item');
  await pressHardwareBack();
  expectHeading('Kitchen');
  await pressHardwareBack();
  expectHeading('Your move');
});

describe('dragging a sheet', () => {
  test.each([
    [200, 'Kitchen'],
    [40, 'Edit item'],
  ])('by %i points ends on "%s"', async (translationY, heading) => {
    await launchInKitchen();
    await pressButton('Edit Kettle');
    await performPan('sheet-drag', { translationY });
    expectHeading(heading);
  });

  test('asks before discarding an edit', async () => {
    await launchInKitchen();
    await pressButton('Edit Kettle', 'Increase quantity');
    await performPan('sheet-drag', { translationY: 200 });
    expectHeading('Discard changes?');
  });
});
