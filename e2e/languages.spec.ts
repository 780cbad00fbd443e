import {endpoints, getPlanDeepLink, HOUR_MS} from '@nowish/contract';
import {createLocale} from '../dev/preview/createLocale';
import es from '../src/i18n/translations/es.json';
import {
  expect,
  generateEmail,
  getButton,
  getVisibleText,
  openSettings,
  pressButtons,
  test,
  type ApiUser,
} from './support';

function expectSavedLocale(user: ApiUser, locale: {language: string; hourCycle: string}) {
  return expect.poll(() => user.call(endpoints.getCurrentUser)).toMatchObject(locale);
}

test('the app follows the language of the device, and the account follows only its clock', async ({
  server,
  city,
  createUser,
  createPlan,
  createDevice,
}) => {
  const [host, user] = [await createUser(), await createUser({language: 'es', hourCycle: 'h12'})];
  const plan = await createPlan(host, {attendees: [user], startAt: server.getTimestamp(HOUR_MS)});
  const device = await createDevice({user, locale: 'pt-BR', deepLink: getPlanDeepLink(plan.id)});
  const {page} = device;

  await expect(getVisibleText(page, '2 vão')).toBeVisible();
  await expect(getVisibleText(page, 'a 0,4 km')).toBeVisible();
  await expect(getVisibleText(page, /^\d\d:\d\d–\d\d:\d\d$/)).toBeVisible();
  await expectSavedLocale(user, {language: 'es', hourCycle: 'h23'});

  await device.setBackground(true);
  await device.setState({locale: createLocale('es-US', city.timeZone)});
  await device.setBackground(false);

  await expect(getVisibleText(page, '2 van')).toBeVisible();
  await expect(getVisibleText(page, 'a 0.3 mi')).toBeVisible();
  await expectSavedLocale(user, {language: 'es', hourCycle: 'h12'});
  const timeRange = await getVisibleText(page, /\d:\d\d\s[ap]\.m\.–/).innerText();

  await host.call(endpoints.cancelPlan, {params: {planId: plan.id}});

  const {body} = await device.waitForNotification('Plan cancelado');
  expect(body).toMatch(new RegExp(timeRange.split('–')[0]!.replace(/\s/, '\\s')));
});

test('sign-up gives the account the language of the device', async ({server, createDevice}) => {
  const email = generateEmail();
  const {page} = await createDevice({locale: 'es-UY'});

  await pressButtons(page, es.welcome.signUp);
  await page.getByRole('textbox').fill(email);
  await pressButtons(page, es.auth.sendCode);
  await page
    .getByRole('textbox', {name: es.auth.codeLabel})
    .fill(await server.readSignInCode(email));
  await expect(getVisibleText(page, es.profileForm.setupTitle)).toBeVisible();

  expect((await server.signIn(email)).user.language).toBe('es');
});

test('a language chosen in Settings overrides the device, survives a restart and reaches the server', async ({
  createUser,
  createDevice,
}) => {
  const user = await createUser();
  // German is not supported, so the app starts in English.
  const device = await createDevice({user, locale: 'de-DE'});
  const {page} = device;
  await openSettings(page);

  await pressButtons(page, 'Language System');
  await page.getByRole('radio', {name: 'Português'}).click();

  await expectSavedLocale(user, {language: 'pt', hourCycle: 'h23'});
  await pressButtons(page, /^Sobre e suporte/, 'Termos de Uso');
  await expect(getVisibleText(page, 'Quem somos')).toBeVisible();

  await device.setBackground(true);
  await device.restart();

  await expect(getButton(page, 'Voltar')).toBeVisible();
});

test('a language chosen offline reaches the server after reconnection', async ({
  createUser,
  createDevice,
}) => {
  const user = await createUser();
  const device = await createDevice({user});
  await openSettings(device.page);
  await device.setOffline(true);

  await pressButtons(device.page, 'Language System');
  await device.page.getByRole('radio', {name: 'Español'}).click();
  await expect(getButton(device.page, 'Idioma Español')).toBeVisible();
  await device.setOffline(false);

  await expectSavedLocale(user, {language: 'es', hourCycle: 'h23'});
});
