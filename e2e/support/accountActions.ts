import type {Page} from '@playwright/test';
import {pressButtons, pressSheetButton} from './actions';
import {getCodeField} from './locators';
import type {TestServer} from './TestServer';

export function openSettings(page: Page) {
  return pressButtons(page, /^Your profile/, /^Settings/);
}

export async function requestCode(page: Page, email: string) {
  await page.getByRole('textbox', {name: 'Email'}).fill(email);
  await pressButtons(page, 'Send code');
  await getCodeField(page).waitFor();
}

export async function submitEmailAndCode(page: Page, server: TestServer, email: string) {
  await requestCode(page, email);
  await getCodeField(page).fill(await server.readSignInCode(email.trim().toLowerCase()));
}

export async function signOut(page: Page) {
  await openSettings(page);
  await pressButtons(page, /^Sign out/);
  await pressSheetButton(page, 'Sign out');
}
