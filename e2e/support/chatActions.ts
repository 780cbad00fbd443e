import {expect, type Page} from '@playwright/test';
import {pressButtons} from './actions';
import type {Device} from './Device';
import {getComposer, getMessage} from './locators';

const LONG_PRESS_TIMEOUT_MS = 10_000;

export async function sendMessage(page: Page, text: string) {
  await getComposer(page).fill(text);
  await pressButtons(page, 'Send');
}

/** Repeats the long press if a scroll cancels it, as one does when a row or the pin is added. */
export async function openMessageOptions(page: Page, text: string | RegExp) {
  const message = getMessage(page, text).first();
  await expect(async () => {
    await message.hover({position: {x: 4, y: 4}});
    await page.mouse.down();
    await page
      .getByRole('dialog')
      .waitFor({timeout: LONG_PRESS_TIMEOUT_MS})
      .finally(() => page.mouse.up());
  }).toPass();
}

export function attachPhoto(device: Device, file: Parameters<Device['pickPhoto']>[0]) {
  return device.pickPhoto(file, () =>
    pressButtons(device.page, 'Add a photo', 'Choose from gallery'),
  );
}

export function measurePhoto(page: Page, photoUrl: string) {
  return page.evaluate(async url => {
    const {width, height} = await createImageBitmap(await (await fetch(url)).blob());
    return {width, height};
  }, photoUrl);
}
