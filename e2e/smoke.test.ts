import assert from 'node:assert/strict';
import { after, afterEach, before, beforeEach, test } from 'node:test';

import { AppPage, PHONE_VIEWPORT } from './support/AppPage';
import { launchBrowser } from './support/browser';
import { startPreviewServer } from './support/previewServer';

let server;
let browser;
let app;
let violations;

before(async () => {
  [server, browser] = await Promise.all([startPreviewServer(), launchBrowser()]);
});

after(async () => {
  await browser.close();
  server.close();
});

beforeEach(async () => {
  app = new AppPage(await browser.newPage({ viewport: PHONE_VIEWPORT }));
  violations = [];
  app.page.on('pageerror', (error) => violations.push(error.message));
  app.page.context().on('request', (request) => {
    if (new URL(request.url()).origin !== server.origin) violations.push(request.url());
  });
});

afterEach(async () => {
  await app.page.close();
  assert.deepEqual(violations, [], 'The page threw an error or made a request outside loopback');
});

const openPreview = (query = '') => app.page.goto(`${server.origin}/?${query}`);

test('a move is set up, packed, reloaded, exported and wiped', async () => {
  await openPreview();
  await app.pressControls(
    'Skip',
    'In 4 weeks',
    'Next',
    'Kitchen',
    'Bathroom',
    'Next',
    'Next',
    'Confirm',
  );
  await app.pressControls(/^Kitchen,/, 'Wine glasses', 'Mugs', 'Microwave');

  await app.page.reload();
  await app.waitForText('3 of 20 packed');

  await app.pressControls('Settings');
  assert.match(
    await app.downloadFile('Export and share checklist'),
    /28 days left — 15% packed\n\nKitchen \(3\/10\)/,
  );

  await app.pressControls('Wipe and reset');
  await app.fillField('Type RESET to confirm', 'RESET');
  await app.pressControls('Wipe everything');
  await app.waitForText('Skip');
  await app.page.reload();
  await app.waitForText('Skip');
});

test('the welcome swiper follows a drag', async () => {
  await openPreview();
  await app.waitForText('Skip');
  await app.waitForTransition();
  await app.dragPointer({ x: 330, y: 350 }, { x: -250, y: 0 });
  await app.page.getByLabel('Page 2 of 4').waitFor();
});

test('a sheet closes when it is dragged down', async () => {
  await openPreview('items=40');
  await app.pressControls('Reorder');
  await app.dragPointer(await app.getCenter(app.page.getByText('Reorder rooms')), { x: 0, y: 200 });
  await app.page.getByRole('dialog').waitFor({ state: 'detached' });
});

test('a room moves when its handle is dragged', async () => {
  await openPreview('items=40');
  await app.pressControls('Reorder');
  const { y } = await app.getCenter(app.getControl('Move Kitchen down'));
  await app.dragPointer({ x: 46, y }, { x: 0, y: 185 });
  assert.equal(await app.getControl('Move Kitchen down').isDisabled(), true);
});

test('the focused field stays above Save when the sheet loses the height of a keyboard', async () => {
  await openPreview('items=40');
  await app.pressControls(/^Kitchen,/, 'Edit Mugs');
  await app.getField('Note').focus();
  await app.page.setViewportSize({ ...PHONE_VIEWPORT, height: PHONE_VIEWPORT.height - 336 });
  await app.waitUntilUncovered(app.getField('Note'));
});

test('a quick-added item scrolls into view in a long list', async () => {
  await openPreview('items=5000');
  await app.pressControls(/^Kitchen,/);
  await app.submitField(/^Add to/, 'Pasta maker');
  await app.waitUntilUncovered(app.getControl('Edit Pasta maker'));
});

test('a covered list keeps its mounted rows bounded', async () => {
  await openPreview('items=500');
  await app.pressControls('All items', 'Dashboard', 'Boxes');
  await app.waitForText('Choose a room');
  assert.ok((await app.page.locator('[aria-label^="Edit "]').count()) < 40);
});
