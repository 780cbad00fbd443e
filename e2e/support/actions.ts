import type {Page} from '@playwright/test';
import {getButton} from './locators';

export async function pressButtons(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await getButton(page, name).click();
}

export function pressSheetButton(page: Page, name: string) {
  return getButton(page.getByRole('dialog'), name).click();
}

export async function openTab(page: Page, name: 'Map' | 'Feed') {
  await page.getByRole('tab', {name}).click();
  // The tab bar navigates in the task after the press.
  await page.evaluate(() => new Promise(resolve => setTimeout(resolve)));
}
