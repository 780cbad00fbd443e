import {getPlanDeepLink} from '@nowish/contract';
import {expect, getButton, getVisibleText, pressButtons, test} from '../support';

const LARGE_TEXT = {viewport: {width: 320, height: 844}, fontScale: 2};

test('an error notice moves Retry below its message', async ({member, createDevice}) => {
  const device = await createDevice({...LARGE_TEXT, user: member});
  const {page} = device;
  await pressButtons(page, 'People');
  await device.setOffline(true);
  await page.getByRole('searchbox').fill('Ava');

  const message = (await getVisibleText(page, /connection/)
    .first()
    .boundingBox())!;
  const action = (await getButton(page, 'Retry').first().boundingBox())!;

  expect(action.y).toBeGreaterThan(message.y + message.height - 1);
});

test('the spots left stay clear of Manage', async ({host, member, createPlan, createDevice}) => {
  const plan = await createPlan(host, {capacity: 10, attendees: [member]});
  const {page} = await createDevice({
    ...LARGE_TEXT,
    user: host,
    deepLink: getPlanDeepLink(plan.id),
  });

  const action = (await getButton(page, 'Manage').boundingBox())!;
  const label = (await getVisibleText(page, '8 of 10 spots left').boundingBox())!;

  expect(label.x + label.width).toBeLessThanOrEqual(action.x);
});
