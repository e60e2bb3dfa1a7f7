import { doubleTapButton, expectText, launchApp, launchOnTab, pressButton } from '../support';

const EXPORT_LABEL = 'Export and share checklist';
const COPIED_MESSAGE = /copied to your clipboard/;

test('a completed or cancelled share leaves the clipboard alone', async () => {
  const app = await launchOnTab('Settings');
  await pressButton(EXPORT_LABEL);
  expect(app.copyToClipboard).not.toHaveBeenCalled();
});

test.each([
  ['sharing is unavailable', (app) => app.sharing.isAvailableAsync.mockResolvedValue(false)],
  ['sharing is rejected', (app) => app.sharing.shareAsync.mockRejectedValue(new Error('rejected'))],
  [
    'the file cannot be written',
    (app) => app.files.writeExport.mockRejectedValue(new Error('full')),
  ],
])('the text is copied when %s', async (_cause, injectFailure) => {
  const app = await launchOnTab('Settings');
  injectFailure(app);
  await pressButton(EXPORT_LABEL);
  expectText(COPIED_MESSAGE);
  expect(app.copyToClipboard).toHaveBeenCalledWith(expect.stringContaining('[ ] Kettle ×1'));
});

test('a clipboard failure is reported', async () => {
  const app = await launchOnTab('Settings');
  app.sharing.isAvailableAsync.mockResolvedValue(false);
  app.copyToClipboard.mockRejectedValue(new Error('denied'));
  await pressButton(EXPORT_LABEL);
  expectText(/Couldn't share or copy/);
});

test('a double tap opens one share sheet', async () => {
  const app = await launchOnTab('Settings');
  await doubleTapButton(EXPORT_LABEL);
  expect(app.sharing.shareAsync).toHaveBeenCalledTimes(1);
});

test('"Share this room" lists that room alone', async () => {
  const app = await launchApp();
  await pressButton(/^Office,/, 'Room menu', 'Share this room');
  expect(app.getSharedFile().text.split('\n').slice(2)).toEqual([
    'Office (0/2)',
    '[ ] Monitor ×1 (Fragile, HIGH)',
    '[ ] Desk ×1 (Heavy, MEDIUM)',
    '',
  ]);
});

test('"Share what\'s left" omits packed items', async () => {
  const app = await launchApp();
  await pressButton('Packing Day Mode', "Share what's left");
  expect(app.getSharedFile().text.match(/^\[.\]/gm)).toEqual(Array(5).fill('[ ]'));
});

test.each([
  [[/^Office,/, 'Room menu', 'Share this room']],
  [['Packing Day Mode', "Share what's left"]],
])('%p has the clipboard fallback', async (buttonNames) => {
  const app = await launchApp();
  app.sharing.isAvailableAsync.mockResolvedValue(false);
  await pressButton(...buttonNames);
  expectText(COPIED_MESSAGE);
});
