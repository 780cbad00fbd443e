import {expect, type FileChooser, type Locator, type Page} from '@playwright/test';
import type {DeviceState} from '../../dev/fakes/FakeDevice';
import type {} from '../../dev/preview/device/BrowserPlatform';
import {getDeviceUrl, type LaunchOptions} from '../../dev/preview/launchOptions';
import type {PhotoPickResult} from '../../src/platform/PhotoGateway';

const PULL_DISTANCE_PX = 180;

/** One phone: `page` is the app's screen, and the methods act as the system or as its owner. */
export class Device {
  constructor(readonly page: Page) {}

  /** Ends the app's process and starts it again with its storage. */
  async restart(options?: LaunchOptions) {
    await this.page.goto(getDeviceUrl('1', options));
  }

  getState() {
    return this.page.evaluate(() => window.platform.device.state);
  }

  setState(changes: Partial<DeviceState>) {
    return this.page.evaluate(state => window.platform.device.setState(state), changes);
  }

  setOffline(isOffline: boolean) {
    return this.setState({isConnected: !isOffline});
  }

  setBackground(isBackground: boolean) {
    return this.setState({isForeground: !isBackground});
  }

  /** The app learns nothing until a background refresh or its return to the foreground. */
  suspendApp() {
    return this.setState({isForeground: false, isSuspended: true});
  }

  runBackgroundRefresh() {
    return this.page.evaluate(() => window.platform.backgroundRefreshGateway.runTask());
  }

  async setColorScheme(colorScheme: 'light' | 'dark') {
    await this.page.emulateMedia({colorScheme});
    await this.waitForPaint();
  }

  async setFontScale(fontScale: number) {
    await this.setState({fontScale});
    await this.waitForPaint();
  }

  openDeepLink(url: string) {
    return this.page.evaluate(link => window.platform.linkingGateway.openDeepLink(link), url);
  }

  /** Answers the system dialog that an `undetermined` permission shows. */
  answerPermissionPrompt(isAllowed: boolean) {
    const name = isAllowed ? 'Allow' : 'Don’t allow';
    return this.page.locator('.permission-prompt').getByRole('button', {name, exact: true}).click();
  }

  /** Waits until the tray has a notification whose title or body matches `text`, and returns it. */
  async waitForNotification(text: string | RegExp) {
    const findNotification = async () =>
      (await this.getState()).displayedNotifications.find(({title, body}) =>
        [title, body].some(part =>
          typeof text === 'string' ? part.includes(text) : text.test(part),
        ),
      );
    await expect.poll(findNotification, `A notification matches ${text}`).toBeDefined();
    return (await findNotification())!;
  }

  async tapNotification(text: string | RegExp, actionLabel?: string) {
    const {id} = await this.waitForNotification(text);
    await this.page.evaluate(
      tap => window.platform.pushGateway.tapNotification(tap.id, tap.actionLabel),
      {id, actionLabel},
    );
  }

  /** Displays every scheduled notification now. */
  fireScheduledNotifications() {
    return this.page.evaluate(() => window.platform.pushGateway.fireDueNotifications(Infinity));
  }

  /** Chooses `file` in the photo picker that `openPicker` opens. */
  async pickPhoto(
    file: Parameters<FileChooser['setFiles']>[0],
    openPicker: () => Promise<unknown>,
  ) {
    const [fileChooser] = await Promise.all([this.page.waitForEvent('filechooser'), openPicker()]);
    await fileChooser.setFiles(file);
  }

  /** Makes the next photo pick end with `result`, without opening the picker. */
  queuePhotoPickResult(result: PhotoPickResult) {
    return this.page.evaluate(
      item => void window.platform.photoGateway.queuedResults.push(item),
      result,
    );
  }

  /** Drags down from `row`, an element of a list that is scrolled to its top. */
  async pullToRefresh(row: Locator) {
    await this.dragElement(row, {x: 0, y: PULL_DISTANCE_PX});
  }

  /** Drags from the centre of `element` by `offset`, in pixels. */
  async dragElement(element: Locator, offset: {x: number; y: number}) {
    await element.hover();
    const {x, y, width, height} = (await element.boundingBox())!;
    await this.page.mouse.down();
    await this.page.mouse.move(x + width / 2 + offset.x, y + height / 2 + offset.y, {steps: 8});
    await this.page.mouse.up();
  }

  /** Waits for fonts, images and map tiles, then returns a PNG of the screen and saves it to `path`. */
  async saveScreenshot(path?: string) {
    await this.page.waitForFunction(
      () =>
        document.fonts.status === 'loaded' &&
        Array.from(document.images).every(image => image.complete) &&
        !document.querySelector('.leaflet-tile:not(.leaflet-tile-loaded), canvas[aria-busy=true]'),
    );
    return this.page.screenshot({path});
  }

  waitForPaint() {
    return this.page.evaluate(
      () => new Promise(resolve => requestAnimationFrame(() => requestAnimationFrame(resolve))),
    );
  }
}
