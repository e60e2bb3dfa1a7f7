import path from 'node:path';

import { launchBrowser } from '../e2e/support/browser';
import { getTapePath } from '../src/components/Illustrations/tapePath';
import { COLORS_BY_SCHEME } from '../src/theme/colors';

const ICON_SIZE = 1024;
/** Keeps the box inside the circle that every Android launcher mask shows. */
const ADAPTIVE_SCALE = 0.68;

const { accent, accentMuted, highlight, surface } = COLORS_BY_SCHEME.light;

function drawBox(colors: { body: string; lid: string; tape: string; tick: string }): string {
  return `
    <rect x="202" y="232" width="620" height="560" rx="64" fill="${colors.body}" />
    <path d="M202 352v-56a64 64 0 0 1 64-64h492a64 64 0 0 1 64 64v56z" fill="${colors.lid}" />
    <path d="${getTapePath(437, 231, 150, 210)}" fill="${colors.tape}" />
    <path d="M402 606l78 78 148-156" fill="none" stroke="${colors.tick}" stroke-width="64"
      stroke-linecap="round" stroke-linejoin="round" />`;
}

function scaleForLauncher(artwork: string): string {
  return `<g transform="translate(512 512) scale(${ADAPTIVE_SCALE}) translate(-512 -512)">${artwork}</g>`;
}

const colorBox = drawBox({ body: surface, lid: accentMuted, tape: highlight, tick: accent });
const maskBox = drawBox({ body: 'white', lid: 'white', tape: 'black', tick: 'black' });

const ARTWORK_BY_FILE_NAME = {
  'icon.png': `<rect width="100%" height="100%" fill="${accent}" />${colorBox}`,
  'adaptive-icon.png': scaleForLauncher(colorBox),
  'monochrome-icon.png': `<mask id="box">${scaleForLauncher(maskBox)}</mask>
    <rect width="100%" height="100%" mask="url(#box)" />`,
};

async function main(): Promise<void> {
  const browser = await launchBrowser();
  const page = await browser.newPage({ viewport: { width: ICON_SIZE, height: ICON_SIZE } });
  for (const [fileName, artwork] of Object.entries(ARTWORK_BY_FILE_NAME)) {
    await page.setContent(
      `<body style="margin: 0"><svg viewBox="0 0 ${ICON_SIZE} ${ICON_SIZE}">${artwork}</svg></body>`,
    );
    await page.screenshot({
      path: path.resolve(__dirname, '../assets', fileName),
      omitBackground: true,
    });
  }
  await browser.close();
}

void main();
