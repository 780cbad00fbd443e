import {
  endpoints,
  getPlanDeepLink,
  MINUTE_MS,
  type Coordinates,
  type CurrentUserUpdate,
  type EndpointRequest,
  type PlanDetail,
} from '@nowish/contract';
import {
  test as baseTest,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
} from '@playwright/test';
import {randomUUID} from 'node:crypto';
import {ApiUser} from '../../dev/api/ApiUser';
import type {DeviceState} from '../../dev/fakes/FakeDevice';
import {
  CHROMIUM_MISSING_MESSAGE,
  findChromium,
  getChromiumFlags,
} from '../../dev/launcher/chromium';
import {createLocale} from '../../dev/preview/createLocale';
import {getTimeZone} from '../../server/src/modules/places/timeZone';
import {Device} from './Device';
import {servePreviewBuild} from './servePreviewBuild';
import {generateTestCities, type TestCity} from './testCities';
import {runWithServer, type TestServer} from './TestServer';

interface UserOptions extends Omit<CurrentUserUpdate, 'displayName'> {
  /** Null leaves Profile setup incomplete. */
  displayName?: string | null;
  isModerator?: boolean;
}

type PlanOptions = Partial<EndpointRequest<typeof endpoints.createPlan>['body']> & {
  attendees?: ApiUser[];
};

interface DeviceOptions
  extends
    Partial<Omit<DeviceState, 'position' | 'locale'>>,
    Pick<
      BrowserContextOptions,
      'colorScheme' | 'viewport' | 'deviceScaleFactor' | 'reducedMotion'
    > {
  /** Starts signed in as this user, in a session of its own. */
  user?: Pick<ApiUser, 'email'>;
  /** Defaults to the centre of `city`. Null: a fix never arrives. */
  position?: (Coordinates & {accuracyM?: number}) | null;
  /** A BCP 47 tag with a region. */
  locale?: string;
  /** Defaults to the time zone of `position`. */
  timeZone?: string;
  /** The link that launches the app. */
  deepLink?: string;
  /** Required for `page.clock`, which can neither pause nor clear a timer that precedes it. */
  hasFakeClock?: boolean;
}

interface TestFixtures {
  server: TestServer;
  /** A city that no other test uses. By default, devices are at its centre and plans 450 m north. */
  city: TestCity;
  createUser: (options?: UserOptions) => Promise<ApiUser>;
  /** Posts a plan, joins `attendees` in order, and returns the plan as the host sees it. */
  createPlan: (host: ApiUser, options?: PlanOptions) => Promise<PlanDetail>;
  createDevice: (options?: DeviceOptions) => Promise<Device>;
  host: ApiUser;
  member: ApiUser;
  /** Launches a device of `user` on Plan detail. */
  openPlan: (user: ApiUser, plan: {id: string}, options?: DeviceOptions) => Promise<Device>;
}

interface WorkerFixtures {
  workerServer: TestServer;
  cities: AsyncGenerator<TestCity, never>;
}

export const PITCH = 'Flat whites at the corner café, anyone?';

export function generateEmail() {
  return `${randomUUID().slice(0, 13)}@nowish.test`;
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  workerServer: [({}, use) => runWithServer(use), {scope: 'worker'}],

  cities: [({workerServer}, use) => use(generateTestCities(workerServer)), {scope: 'worker'}],

  launchOptions: async ({workerServer}, use) => {
    const executablePath = findChromium();
    if (!executablePath) throw new Error(CHROMIUM_MISSING_MESSAGE);
    await use({
      executablePath,
      args: [...getChromiumFlags(workerServer.certificate.cert), '--disable-gpu'],
    });
  },

  server: async ({workerServer}, use) => {
    await use(workerServer);
    await workerServer.setClockOffset(0);
  },

  baseURL: ({workerServer}, use) => use(workerServer.url),

  context: async ({context}, use) => {
    await servePreviewBuild(context);
    await use(context);
  },

  city: async ({cities}, use) => use((await cities.next()).value),

  createUser: ({server}, use) =>
    use(async ({displayName = 'Test User', isModerator, ...update} = {}) => {
      const user = new ApiUser(server, await server.signIn(generateEmail()));
      if (isModerator) {
        await server.queryDatabase('update users set is_moderator = true where id = $1', [user.id]);
      }
      const body = {...update, displayName: displayName ?? undefined};
      await user.call(endpoints.updateCurrentUser, {body});
      return user;
    }),

  host: async ({createUser}, use) => use(await createUser({displayName: 'Ava T'})),

  member: async ({createUser}, use) => use(await createUser({displayName: 'Nico B'})),

  openPlan: ({createDevice}, use) =>
    use((user, plan, options) =>
      createDevice({...options, user, deepLink: getPlanDeepLink(plan.id)}),
    ),

  createPlan: ({server, city}, use) =>
    use(async (host, {attendees = [], ...overrides} = {}) => {
      const {id: planId} = await host.call(endpoints.createPlan, {
        body: {
          clientId: randomUUID(),
          pitch: PITCH,
          category: 'coffee',
          place: {name: 'Corner Café', lat: city.lat + 0.004, lng: city.lng},
          startAt: server.getTimestamp(30 * MINUTE_MS),
          ...overrides,
        },
      });
      for (const attendee of attendees) await attendee.call(endpoints.joinPlan, {params: {planId}});
      return host.call(endpoints.getPlan, {params: {planId}});
    }),

  createDevice: async ({browser, server, city}, use) => {
    const contexts: BrowserContext[] = [];
    const pageErrors: string[] = [];
    await use(async (options = {}) => {
      const {
        user,
        deepLink,
        hasFakeClock,
        position = {lat: city.lat, lng: city.lng},
        locale = 'en-UY',
        timeZone = getTimeZone(position ?? city),
        viewport = {width: 390, height: 844},
        colorScheme,
        deviceScaleFactor,
        reducedMotion = 'reduce',
        ...state
      } = options;
      const context = await browser.newContext({
        baseURL: server.url,
        timezoneId: timeZone,
        locale,
        viewport,
        colorScheme,
        deviceScaleFactor,
        reducedMotion,
      });
      contexts.push(context);
      if (hasFakeClock) await context.clock.install();
      await servePreviewBuild(context);
      const page = await context.newPage();
      page.on('pageerror', error => pageErrors.push(error.stack ?? error.message));
      const device = new Device(page);
      await device.restart({
        deepLink,
        session: user && (await server.signIn(user.email)),
        state: {
          ...state,
          position: position && {
            lat: position.lat,
            lng: position.lng,
            accuracyM: position.accuracyM ?? 15,
          },
          locale: createLocale(locale, timeZone),
        },
      });
      return device;
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(pageErrors, 'Uncaught errors and crash reports').toEqual([]);
  },
});
