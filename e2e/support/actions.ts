import type {Page} from '@playwright/test';
import {getButton} from './locators';

export async function pressButtons(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await getButton(page, name).click();
}

export function pressSheetButton(page: Page, name: string) {
  return getButton(page.getByRole('dialog'), name).click();
}

export function openTab(page: Page, name: 'Map' | 'Feed') {
  return page.getByRole('tab', {name}).click();
}
