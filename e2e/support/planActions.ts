import {endpoints} from '@nowish/contract';
import {expect, type Page} from '@playwright/test';
import type {ApiUser} from '../../dev/api/ApiUser';
import type {Device} from './Device';
import {PITCH} from './fixtures';
import {getButton, getExactText, getPitchField} from './locators';

export async function startDraft(page: Page, pitch = PITCH) {
  await getButton(page, 'Create plan').click();
  await getPitchField(page).fill(pitch);
}

export async function expectHostDetail(page: Page) {
  await expect(getExactText(page, 'You’re hosting')).toBeVisible();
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
