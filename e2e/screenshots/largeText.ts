import type { Page } from 'playwright-core';

/** Approximates the 200% text setting, which react-native-web does not implement. */
export async function enlargeText(page: Page): Promise<void> {
  await page.evaluate(() => {
    const elements = [...document.querySelectorAll<HTMLElement>('[dir=auto], [dir=auto] span')];
    for (const element of elements) {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      const size = Number.parseFloat(fontSize);
      if (element.dataset.enlarged || fontFamily.includes('material') || size < 12) continue;
      const scale = fontFamily.includes('Gabarito') || size === 12 ? 1.3 : 2;
      element.dataset.enlarged = 'true';
      element.style.fontSize = `${size * scale}px`;
      element.style.lineHeight = `${Number.parseFloat(lineHeight) * scale}px`;
    }
  });
}
