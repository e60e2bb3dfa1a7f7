import { readFile } from 'node:fs/promises';

import type { Locator, Page } from 'playwright-core';

export const PHONE_VIEWPORT = { width: 390, height: 844 };

/** Longer than the app's transitions and its double-tap interval. */
const TRANSITION_MS = 400;

/** Drives the preview by accessible name. */
export class AppPage {
  constructor(readonly page: Page) {}

  getControl(name: string | RegExp): Locator {
    const roles = ['button', 'checkbox', 'radio', 'switch', 'tab'] as const;
    return roles
      .map((role) => this.page.getByRole(role, { name, exact: true }))
      .reduce((union, locator) => union.or(locator))
      .first();
  }

  getField(name: string | RegExp): Locator {
    return this.page
      .getByLabel(name, { exact: true })
      .and(this.page.locator('input, textarea, select'))
      .last();
  }

  async getCenter(locator: Locator): Promise<{ x: number; y: number }> {
    const box = await locator.boundingBox();
    if (!box) throw new Error(`${locator} is not visible`);
    return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  }

  async waitForText(text: string | RegExp): Promise<void> {
    await this.page.getByText(text, { exact: true }).filter({ visible: true }).first().waitFor();
  }

  /** Waits until the element's centre is on screen with nothing on top of it. */
  async waitUntilUncovered(locator: Locator): Promise<void> {
    await this.page.waitForFunction(
      (element) => {
        const { x, y, width, height } = element.getBoundingClientRect();
        return element.contains(document.elementFromPoint(x + width / 2, y + height / 2));
      },
      await locator.evaluateHandle((element) => element),
    );
  }

  async waitForTransition(): Promise<void> {
    await this.page.waitForTimeout(TRANSITION_MS);
  }

  async pressControls(...names: (string | RegExp)[]): Promise<void> {
    for (const name of names) {
      await this.getControl(name).click();
      await this.waitForTransition();
    }
  }

  async fillField(name: string | RegExp, text: string): Promise<void> {
    await this.getField(name).fill(text);
  }

  async submitField(name: string | RegExp, text: string): Promise<void> {
    await this.fillField(name, text);
    await this.page.keyboard.press('Enter');
    await this.waitForTransition();
  }

  async chooseFile(buttonName: string, contents: string | Buffer): Promise<void> {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.pressControls(buttonName);
    await (
      await fileChooser
    ).setFiles({ name: 'file.txt', mimeType: 'text/plain', buffer: Buffer.from(contents) });
  }

  /** Presses a button that shares a file, and returns the file's text. */
  async downloadFile(buttonName: string): Promise<string> {
    const download = this.page.waitForEvent('download');
    await this.pressControls(buttonName);
    return readFile(await (await download).path(), 'utf8');
  }

  async dragPointer(
    start: { x: number; y: number },
    offset: { x: number; y: number },
  ): Promise<void> {
    const { mouse } = this.page;
    await mouse.move(start.x, start.y);
    await mouse.down();
    await mouse.move(start.x + offset.x, start.y + offset.y, { steps: 20 });
    await mouse.up();
    await this.waitForTransition();
  }
}
