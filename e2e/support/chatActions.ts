import type {Page} from '@playwright/test';
import {pressButtons} from './actions';
import type {Device} from './Device';
import {getComposer, getMessage} from './locators';

export async function sendMessage(page: Page, text: string) {
  await getComposer(page).fill(text);
  await pressButtons(page, 'Send');
}

export async function openMessageOptions(page: Page, text: string | RegExp) {
  await getMessage(page, text)
    .first()
    .hover({position: {x: 4, y: 4}});
  await page.mouse.down();
  await page.getByRole('dialog').waitFor();
  await page.mouse.up();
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
