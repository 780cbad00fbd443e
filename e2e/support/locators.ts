import type {Locator, Page} from '@playwright/test';

type Scope = Page | Locator;

export function getButton(scope: Scope, name: string | RegExp) {
  return scope.getByRole('button', {name, exact: true});
}

export function getRadio(scope: Scope, name: string) {
  return scope.getByRole('radio', {name, exact: true});
}

/** Screens below the current one stay in the DOM, so this matches visible text only. */
export function getVisibleText(scope: Scope, text: string | RegExp, options?: {exact: boolean}) {
  return scope.getByText(text, options).filter({visible: true});
}

export function getExactText(scope: Scope, text: string | RegExp) {
  return getVisibleText(scope, text, {exact: true});
}

export function getCodeField(page: Page) {
  return page.getByRole('textbox', {name: 'Six-digit code'});
}

export function getPitchField(page: Page) {
  return page.getByRole('textbox', {name: 'Pitch'});
}

export function getCard(page: Page, pitch: string) {
  return page.getByRole('article', {name: pitch, exact: true});
}

export function getComposer(page: Page) {
  return page.getByRole('textbox', {name: 'Message'});
}

export function getMessage(page: Page, text: string | RegExp) {
  return page.getByRole('log').getByText(text, {exact: true});
}
