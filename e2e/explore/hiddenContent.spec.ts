import {copyPlan} from '../benchmarks/seed';
import {expect, getButton, getCard, openTab, test} from '../support';

test('the Tab key skips the inactive tab', async ({createUser, createPlan, createDevice}) => {
  await createPlan(await createUser());
  const {page} = await createDevice({user: await createUser()});
  await expect(getButton(page, /^Coffee plan,/)).toBeVisible();

  await openTab(page, 'Feed');
  await page.getByRole('radio', {name: 'Other'}).press('Tab');
  await expect(getButton(page, 'Filters')).toBeFocused();

  await openTab(page, 'Map');
  await page.getByRole('tab', {name: 'Map'}).press('Shift+Tab');
  await expect(getButton(page, 'Create plan')).toBeFocused();
});

test('a covered feed mounts no further cards', async ({
  server,
  city,
  createUser,
  createPlan,
  createDevice,
}) => {
  const plan = await createPlan(await createUser());
  await copyPlan(server, plan, city, 40);
  const {page} = await createDevice({user: await createUser()});
  await openTab(page, 'Feed');

  await getCard(page, plan.pitch).getByText(plan.pitch).click();
  await getButton(page, 'Join').click();
  await expect(getButton(page, 'Leave')).toBeVisible();

  expect(await page.locator('article').count()).toBeLessThan(15);
});
