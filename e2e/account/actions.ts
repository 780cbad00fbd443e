import type {Locator, Page} from '@playwright/test';
import type {TestServer} from '../support/TestServer';

export function getButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', {name, exact: true});
}

/** Screens below the current one stay in the DOM, so this matches visible text only. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({visible: true});
}

export async function pressButtons(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await getButton(page, name).click();
}

export function pressSheetButton(page: Page, name: string) {
  return getButton(page.getByRole('dialog'), name).click();
}

export function openSettings(page: Page) {
  return pressButtons(page, 'Your profile', 'Settings');
}

export function getCodeField(page: Page) {
  return page.getByRole('textbox', {name: 'Six-digit code'});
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
