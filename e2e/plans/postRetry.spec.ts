import {endpoints, SECOND_MS, type Plan} from '@nowish/contract';
import type {Page} from '@playwright/test';
import {
  expect,
  expectHostDetail,
  getButton,
  getPitchField,
  getRadio,
  listOwnPlans,
  PITCH,
  postDraft,
  pressButtons,
  startDraft,
  test,
  type ApiUser,
} from '../support';

/** Presses Post and saves its request as `host`, but gives the app no response. Returns the saved plan. */
async function postWithoutResponse(
  page: Page,
  host: ApiUser,
  failure: 'timeout' | 'connectionReset',
) {
  let savedPlan: Plan | undefined;
  await page.route('**/plans', async route => {
    if (savedPlan) return route.continue();
    savedPlan = await host.call(endpoints.createPlan, {body: route.request().postDataJSON()});
    if (failure === 'connectionReset') await route.abort('connectionreset');
  });
  await getButton(page, 'Post').click();
  await expect.poll(() => savedPlan).toBeDefined();
  if (failure === 'connectionReset') await expect(getButton(page, 'Retry')).toBeVisible();
  return savedPlan!;
}

test('a third plan that times out after 15 s but was saved opens on Retry, with no duplicate or limit error', async ({
  host,
  createPlan,
  createDevice,
}) => {
  await createPlan(host, {pitch: 'The first of three'});
  await createPlan(host, {pitch: 'The second of three'});
  const {page} = await createDevice({user: host, hasFakeClock: true});
  await startDraft(page);

  await postWithoutResponse(page, host, 'timeout');
  await expect(getButton(page, 'Post')).toHaveAttribute('aria-busy', 'true');
  await page.clock.fastForward(15 * SECOND_MS);
  await expect(page.getByRole('alert')).toContainText('That took too long');
  await getButton(page, 'Retry').click();

  await expectHostDetail(page);
  await expect(page.getByRole('heading', {name: PITCH})).toBeVisible();
  expect(await listOwnPlans(host)).toHaveLength(3);
});

test('a draft that is edited after a lost response updates the saved plan', async ({
  host,
  createDevice,
}) => {
  const {page} = await createDevice({user: host});
  await startDraft(page);
  const {id, startAt} = await postWithoutResponse(page, host, 'connectionReset');

  await getPitchField(page).fill('Cortados instead, anyone?');

  expect(await postDraft(page, host)).toMatchObject({
    id,
    startAt,
    pitch: 'Cortados instead, anyone?',
  });
});

test('a draft that was saved despite a lost response does not overwrite its plan with the next one', async ({
  host,
  createDevice,
}) => {
  const {page} = await createDevice({user: host});
  await startDraft(page);
  await postWithoutResponse(page, host, 'connectionReset');
  await getRadio(page, '+1 h').click();
  await getButton(page, 'Close').click();
  await expect(page.getByRole('group', {name: 'Your next plan'})).toContainText(PITCH);

  await getButton(page, 'Create plan').click();
  await expect(getPitchField(page)).toHaveValue('');
  await getPitchField(page).fill('A different plan');
  await getButton(page, 'Post').click();

  await expectHostDetail(page);
  expect((await listOwnPlans(host)).map(({pitch}) => pitch).sort()).toEqual([
    'A different plan',
    PITCH,
  ]);
});

test('a new pitch that is posted from a reopened form after a lost response is a second plan', async ({
  host,
  createDevice,
}) => {
  const {page} = await createDevice({user: host});
  await startDraft(page);
  await postWithoutResponse(page, host, 'connectionReset');
  await getPitchField(page).fill('A different plan');

  await pressButtons(page, 'Close', 'Create plan', 'Post');

  await expectHostDetail(page);
  expect((await listOwnPlans(host)).map(({pitch}) => pitch).sort()).toEqual([
    'A different plan',
    PITCH,
  ]);
});

test('a retry posts a new plan if the saved one was cancelled meanwhile', async ({
  host,
  createDevice,
}) => {
  const {page} = await createDevice({user: host});
  await startDraft(page);
  const savedPlan = await postWithoutResponse(page, host, 'connectionReset');
  await host.call(endpoints.cancelPlan, {params: {planId: savedPlan.id}});

  expect((await postDraft(page, host)).id).not.toBe(savedPlan.id);
});
