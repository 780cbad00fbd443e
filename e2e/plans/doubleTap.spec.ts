import {endpoints} from '@nowish/contract';
import type {Locator} from '@playwright/test';
import {expect, getButton, getExactText, listOwnPlans, startDraft, test} from '../support';

/** Taps `control`, then the same point once `replacement` is there, with no timer firing in between. */
async function tapTwice(control: Locator, replacement: Locator, widthFraction = 0.5) {
  const page = control.page();
  await control.click({trial: true});
  const box = (await control.boundingBox())!;
  const point = [box.x + box.width * widthFraction, box.y + box.height / 2] as const;
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 5000));
  await page.mouse.click(...point);
  await expect(replacement).toBeVisible();
  await page.clock.runFor(250);
  await page.mouse.click(...point);
  await page.clock.runFor(1000);
  await page.clock.resume();
}

test('a double tap on Join does not open Leave', async ({host, member, createPlan, openPlan}) => {
  const {page} = await openPlan(member, await createPlan(host), {hasFakeClock: true});

  await tapTwice(getButton(page, 'Join'), getButton(page, 'Leave'), 0.25);

  await expect(getExactText(page, 'Leave this plan?')).toBeHidden();
  await getButton(page, 'Leave').click();
  await expect(getExactText(page, 'Leave this plan?')).toBeVisible();
});

test('a double tap on Post does not open Cancel plan, and one on Cancel plan leaves its sheet open', async ({
  host,
  createDevice,
}) => {
  const {page} = await createDevice({user: host, hasFakeClock: true});
  const sheetTitle = getExactText(page, 'Cancel this plan?');
  await startDraft(page);

  await tapTwice(getButton(page, 'Post'), getButton(page, 'Cancel plan'));
  await expect(sheetTitle).toBeHidden();
  await tapTwice(getButton(page, 'Cancel plan'), sheetTitle);

  await getButton(page, 'Keep plan').click();
  expect(await listOwnPlans(host)).toHaveLength(1);
});

test('a double tap leaves the capacity alert on', async ({host, member, createPlan, openPlan}) => {
  const plan = await createPlan(host, {capacity: 2, guestCount: 1});
  const {page} = await openPlan(member, plan, {hasFakeClock: true});

  await tapTwice(getButton(page, 'Tell me if a spot opens'), getButton(page, 'Turn off the alert'));

  await expect(getButton(page, 'Turn off the alert')).toBeEnabled();
  expect(await member.call(endpoints.getPlan, {params: {planId: plan.id}})).toMatchObject({
    hasCapacityAlert: true,
  });
});

test('a stepper counts both taps of a double tap', async ({host, createDevice}) => {
  const {page} = await createDevice({user: host});
  await startDraft(page);
  await getButton(page, /^Duration/i).click();

  await getButton(page, 'Increase').dblclick();

  await expect(page.getByRole('group', {name: 'Duration'})).toHaveText('2 h 30 min');
});
