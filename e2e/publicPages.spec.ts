import {randomUUID} from 'node:crypto';
import {endpoints} from '@nowish/contract';
import {expect, expectAccessibleScreen, test} from './support';

test.use({viewport: {width: 320, height: 568}});

test('public pages are accessible and fit 320 px in both themes', async ({page, server}) => {
  for (const path of ['/', '/privacy', '/delete-account', `/p/${randomUUID()}`]) {
    await page.goto(server.url + path);
    // The value shows that the content security policy admits the stylesheet.
    await expect(page.locator('body')).toHaveCSS('display', 'flex');
    await expect(page.locator('html')).toHaveJSProperty('scrollWidth', 320);
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({colorScheme});
      await expectAccessibleScreen(page, `${path} (${colorScheme})`);
    }
  }
});

test('the public page deletes an account by email code', async ({page, server, createUser}) => {
  const user = await createUser();
  await page.goto(server.url);

  await page.getByRole('link', {name: 'Delete your account'}).click();
  await page.getByLabel('Email').fill(user.email);
  await page.getByRole('button', {name: 'Email me a code'}).click();
  await expect(page.getByRole('heading', {name: 'Check your email'})).toBeVisible();
  await page.getByLabel('Six-digit code').fill(await server.readSignInCode(user.email));
  await page.getByRole('button', {name: 'Delete my account'}).click();

  await expect(page.getByRole('heading', {name: 'Your account is deleted'})).toBeVisible();
  await expect(user.call(endpoints.getCurrentUser)).rejects.toMatchObject({
    response: {status: 401},
  });
});
