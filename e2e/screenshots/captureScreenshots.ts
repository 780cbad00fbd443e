// Regenerates docs/screenshots from the app with its demo data. Run by `npm run screenshots`.
import type {Locator} from '@playwright/test';
import {
  getButton,
  getCard,
  getRadio,
  getVisibleText,
  MONTEVIDEO_POSITION,
  openTab,
  pressButtons,
  startDraft,
  test,
  type Device,
} from '../support';
import {renderOverview, writeImage} from './images';

const DEVICE_OPTIONS = {position: MONTEVIDEO_POSITION, deviceScaleFactor: 2};
const SCREEN_IMAGE_WIDTH = 520;
const OVERVIEW_IMAGE_WIDTH = 2000;
const PANEL_VIEWPORT = {width: 1440, height: 960};
const OVERVIEW_SCREEN_NAMES = ['map', 'feed', 'create-plan', 'plan-detail', 'chat-dark'];
/** Covers map movements and image decoding, which have no event to wait for. */
const SETTLE_DELAY_MS = 1500;

const screenshotsByName = new Map<string, Buffer>();

async function captureScreen(device: Device, baseName: string, expectedElement: Locator) {
  await expectedElement.first().waitFor();
  await device.page.waitForTimeout(SETTLE_DELAY_MS);
  const screenshot = await device.saveScreenshot();
  screenshotsByName.set(baseName, screenshot);
  await writeImage(baseName, screenshot, SCREEN_IMAGE_WIDTH);
}

test('the welcome screen', async ({createDevice}) => {
  const device = await createDevice(DEVICE_OPTIONS);
  await captureScreen(device, 'welcome', getButton(device.page, 'Sign up'));
});

test('the screens of a member, and the overview', async ({createDevice}) => {
  const device = await createDevice({...DEVICE_OPTIONS, user: {email: 'ava@nowish.test'}});
  const {page} = device;
  const pitch = 'Five-a-side in the park, goalkeeper needed!';

  await getButton(page, 'Dismiss').click();
  // The first pin is the plan that Ava hosts.
  await getButton(page, /^Coffee plan,/)
    .nth(1)
    .click();
  await captureScreen(device, 'map', getButton(page, 'Join'));
  await device.setColorScheme('dark');
  await captureScreen(device, 'map-dark', getButton(page, 'Join'));
  await device.setColorScheme('light');

  await openTab(page, 'Feed');
  await captureScreen(device, 'feed', getCard(page, pitch));
  await getVisibleText(page, pitch).click();
  await captureScreen(device, 'plan-detail', getVisibleText(page, 'Hosted by'));

  await pressButtons(page, 'Back', /^Chats/);
  await captureScreen(device, 'chats', getVisibleText(page, 'Now and upcoming'));
  await pressButtons(page, /Coffee and a browse/);
  await captureScreen(device, 'chat', getButton(page, 'Open photo'));
  await device.setColorScheme('dark');
  await captureScreen(device, 'chat-dark', getButton(page, 'Open photo'));
  await device.setColorScheme('light');

  await pressButtons(page, 'Back', 'Back', 'People', /^Mateo R/);
  await captureScreen(device, 'profile', getVisibleText(page, 'Upcoming plans'));
  await pressButtons(page, 'Back', 'Back', 'Your profile', 'Settings');
  await captureScreen(device, 'settings', getVisibleText(page, 'New chat messages'));

  await pressButtons(page, 'Back', 'Back');
  await startDraft(page);
  await getRadio(page, '+30 min').click();
  await captureScreen(device, 'create-plan', getVisibleText(page, 'Or at'));

  const screenshots = OVERVIEW_SCREEN_NAMES.map(baseName => screenshotsByName.get(baseName)!);
  await writeImage('overview', await renderOverview(screenshots), OVERVIEW_IMAGE_WIDTH);
});

test.describe(() => {
  test.use({viewport: PANEL_VIEWPORT, colorScheme: null, timezoneId: 'America/Montevideo'});

  test('the preview panel', async ({page}) => {
    await page.goto('/preview/');
    await page.getByRole('button', {name: 'Ava T'}).click();
    const app = page.getByTitle('App on phone 1').contentFrame();
    await app.getByRole('button', {name: 'Coffee plan'}).first().waitFor();
    await app
      .locator('.leaflet-tile:not(.leaflet-tile-loaded)')
      .first()
      .waitFor({state: 'detached'});
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await writeImage('preview', await page.screenshot(), PANEL_VIEWPORT.width);
  });
});
