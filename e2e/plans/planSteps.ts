import {endpoints, getPlanDeepLink} from '@nowish/contract';
import type {Locator, Page} from '@playwright/test';
import {getButton} from '../account/actions';
import {expect, test as baseTest, type ApiUser, type Device} from '../support';

export {getButton};

export const PITCH = 'Flat whites at the corner café, anyone?';

interface PlanFixtures {
  host: ApiUser;
  member: ApiUser;
  /** Launches a device of `user` on Plan detail. */
  openPlan: (user: ApiUser, plan: {id: string}) => Promise<Device>;
}

export const test = baseTest.extend<PlanFixtures>({
  host: async ({createUser}, use) => use(await createUser({displayName: 'Ava T'})),
  member: async ({createUser}, use) => use(await createUser({displayName: 'Nico B'})),
  openPlan: ({createDevice}, use) =>
    use((user, plan) => createDevice({user, deepLink: getPlanDeepLink(plan.id)})),
});

export function getRadio(scope: Page | Locator, name: string) {
  return scope.getByRole('radio', {name, exact: true});
}

/** Inactive screens stay in the DOM, so the locator matches only visible text. */
export function getText(scope: Page | Locator, text: string | RegExp) {
  return scope.getByText(text, {exact: true}).filter({visible: true});
}

export function getPitchField(page: Page) {
  return page.getByRole('textbox', {name: 'Pitch'});
}

export async function startDraft(page: Page, pitch = PITCH) {
  await getButton(page, 'Create plan').click();
  await getPitchField(page).fill(pitch);
}

export async function expectHostDetail(page: Page) {
  await expect(getText(page, 'You’re hosting')).toBeVisible();
}

export async function listOwnPlans(user: ApiUser) {
  return (await user.call(endpoints.listOwnPlans, {query: {period: 'upcoming'}})).items;
}

/** Posts the open form, and returns the only live plan of `host`. */
export async function postDraft(page: Page, host: ApiUser) {
  await getButton(page, 'Post').click();
  await expectHostDetail(page);
  const plans = await listOwnPlans(host);
  expect(plans).toHaveLength(1);
  return plans[0]!;
}

export async function waitForHandoff(device: Device) {
  const getHandoffs = async () => (await device.getState()).handoffs;
  await expect.poll(getHandoffs).toHaveLength(1);
  const [handoff] = await getHandoffs();
  await device.setState({handoffs: []});
  return handoff;
}
