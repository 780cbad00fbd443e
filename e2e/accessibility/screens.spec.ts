import type {Page} from '@playwright/test';
import {readFile} from 'node:fs/promises';
import {expect, expectAccessibleScreen, generateEmail, MONTEVIDEO_POSITION} from '../support';
import {test} from './gameData';
import {openScreen} from './openScreen';
import {
  GAME_CASES,
  GUEST_CASES,
  MEMBER_CASES,
  type BaseContext,
  type ScreenCase,
} from './screenCases';

const ROUTES_URL = new URL('../../src/navigation/routes.ts', import.meta.url);
const VIEWPORT = {width: 320, height: 844};

/** Returns the text that crosses a side of the window, outside the map and horizontal scrollers. */
function findOverflowingText(page: Page) {
  return page
    .locator('[data-scaled-text]:not(.leaflet-container *, [aria-hidden=true] *)')
    .filter({visible: true})
    .evaluateAll(elements => {
      const isInScroller = (element: Element | null): boolean =>
        element !== null &&
        (getComputedStyle(element).overflowX === 'auto' || isInScroller(element.parentElement));
      return elements
        .filter(element => {
          const {left, right} = element.getBoundingClientRect();
          return (left < -1 || right > innerWidth + 1) && !isInScroller(element);
        })
        .map(element => element.textContent);
    });
}

async function auditScreens<Context extends BaseContext>(
  screenCases: ScreenCase<Context>[],
  context: Context,
) {
  const {device, page} = context;
  test.slow();
  for (const screenCase of screenCases) {
    const caseName = [screenCase.route, screenCase.expectedText].filter(Boolean).join(': ');
    await test.step(caseName, async () => {
      await openScreen(screenCase, context);
      for (const colorScheme of ['light', 'dark'] as const) {
        await device.setColorScheme(colorScheme);
        await expectAccessibleScreen(page, `${caseName} (${colorScheme})`);
      }
      await device.setFontScale(2);
      expect
        .soft(await findOverflowingText(page), `Overflow at 200% text on "${caseName}"`)
        .toEqual([]);
      await device.setFontScale(1);
    });
  }
}

test('every route has an accessibility case', async () => {
  const source = await readFile(ROUTES_URL, 'utf8');
  const [declaration] = /^export type RootStackParamList = \{.*?^\};/ms.exec(source)!;
  const routeNames = declaration.match(/(?<=^ {2})\w+(?=:)/gm);
  const screenCases = [GUEST_CASES, GAME_CASES, ...Object.values(MEMBER_CASES)].flat();

  expect(new Set(screenCases.map(({route}) => route))).toEqual(new Set(routeNames));
});

test('the sign-up screens are accessible', async ({server, createDevice}) => {
  const device = await createDevice({viewport: VIEWPORT});
  await auditScreens(GUEST_CASES, {device, page: device.page, server, email: generateEmail()});
});

test('the game screens are accessible', async ({gameData, createDevice}) => {
  const device = await createDevice({user: gameData.user, viewport: VIEWPORT});
  await auditScreens(GAME_CASES, {...gameData, device, page: device.page});
});

for (const [area, screenCases] of Object.entries(MEMBER_CASES)) {
  test(`the ${area} screens are accessible`, async ({memberData, createDevice}) => {
    // Only Montevideo has venues.
    const position = area === 'plan form' ? MONTEVIDEO_POSITION : undefined;
    const device = await createDevice({user: memberData.user, position, viewport: VIEWPORT});
    await auditScreens(screenCases, {...memberData, device, page: device.page});
  });
}
