import path from 'node:path';
import { parseArgs } from 'node:util';

import type { Browser } from 'playwright-core';

import { EDGE_JOURNEYS } from './edgeJourneys';
import type { Journey } from './Journey';
import { enlargeText } from './largeText';
import { MAIN_JOURNEYS } from './mainJourneys';
import { AppPage, PHONE_VIEWPORT } from '../support/AppPage';
import { launchBrowser } from '../support/browser';
import { startPreviewServer } from '../support/previewServer';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../artifacts/screenshots');

const DEVICES = [
  { name: 'small', viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  { name: 'phone', viewport: PHONE_VIEWPORT, insets: { top: 47, bottom: 24 } },
  { name: 'tablet', viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 } },
  { name: 'large-text', viewport: PHONE_VIEWPORT, insets: { top: 47, bottom: 24 } },
];

type Variant = { device: (typeof DEVICES)[number]; colorScheme: 'light' | 'dark' };

async function captureJourney(
  browser: Browser,
  origin: string,
  journey: Journey,
  { device, colorScheme }: Variant,
): Promise<void> {
  const page = await browser.newPage({
    viewport: device.viewport,
    colorScheme,
    deviceScaleFactor: 2,
    hasTouch: true,
  });
  const hasLargeText = device.name === 'large-text';
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: device.insets });
  await page.goto(`${origin}/?${journey.query}${hasLargeText ? '&fontScale=2' : ''}`);
  await page.getByRole('heading').first().waitFor();

  const app = new AppPage(page);
  let screenNumber = 0;
  await journey.run(async (name, ...controls) => {
    await app.pressControls(...controls);
    if (hasLargeText) await enlargeText(page);
    await app.waitForTransition();
    screenNumber += 1;
    const fileName = `${journey.name}-${String(screenNumber).padStart(2, '0')}-${name}.png`;
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${device.name}-${colorScheme}`, fileName),
    });
  }, app);
  await page.close();
}

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: {
      device: { type: 'string', multiple: true },
      journey: { type: 'string', multiple: true },
    },
  });
  const devices = DEVICES.filter(({ name }) => values.device?.includes(name) ?? true);
  const journeys = [...MAIN_JOURNEYS, ...EDGE_JOURNEYS].filter(
    ({ name }) => values.journey?.includes(name) ?? true,
  );
  const [server, browser] = await Promise.all([startPreviewServer(), launchBrowser()]);
  try {
    for (const device of devices) {
      for (const journey of journeys) {
        console.log(`${device.name}: ${journey.name}`);
        await Promise.all([
          captureJourney(browser, server.origin, journey, { device, colorScheme: 'light' }),
          captureJourney(browser, server.origin, journey, { device, colorScheme: 'dark' }),
        ]);
      }
    }
    console.log(`Saved to ${OUTPUT_DIRECTORY}`);
  } finally {
    await browser.close();
    server.close();
  }
}

void main();
