import {getChatDeepLink} from '@nowish/contract';
import {
  expect,
  getButton,
  getComposer,
  getMessage,
  getVisibleText,
  openMessageOptions,
  pressSheetButton,
  sendMessage,
  test,
} from '../support';

const SECRET = 'At the hostel, red coat';

test('a reply, a reaction and a pin reach the other phone, and a deletion clears all three', async ({
  createUser,
  createPlan,
  createDevice,
}) => {
  const [host, user] = [
    await createUser({displayName: 'Sofi M'}),
    await createUser({displayName: 'Emma L'}),
  ];
  const plan = await createPlan(host, {attendees: [user]});
  const deepLink = getChatDeepLink(plan.id);
  const {page: hostPage} = await createDevice({user: host, deepLink});
  const {page} = await createDevice({user, deepLink});
  await expect(getMessage(hostPage, 'Emma L joined')).toBeVisible();
  await sendMessage(page, SECRET);

  for (const label of ['React with ❤️', 'Pin and notify everyone', 'Reply']) {
    await openMessageOptions(hostPage, SECRET);
    await pressSheetButton(hostPage, label);
    await expect(hostPage.getByRole('dialog')).toBeHidden();
  }
  await expect(getComposer(hostPage)).toBeFocused();
  await sendMessage(hostPage, 'See you there');

  await expect(page.getByRole('checkbox', {name: '❤️ 1 reaction'})).not.toBeChecked();
  await expect(getButton(page, `Pinned by Sofi M ${SECRET}`)).toBeVisible();
  await expect(getButton(page, `You ${SECRET}`)).toBeVisible();

  await openMessageOptions(page, SECRET);
  await pressSheetButton(page, 'Delete');
  await expect(getVisibleText(page, 'For 14 days')).toBeVisible();
  await pressSheetButton(page, 'Delete for everyone');

  for (const phone of [page, hostPage]) {
    await expect(getMessage(phone, 'This message was removed')).toBeVisible();
    await expect(getMessage(phone, 'Message unavailable')).toBeVisible();
    await expect(phone.getByText(SECRET)).toHaveCount(0);
    await expect(phone.getByRole('checkbox')).toHaveCount(0);
  }
});

test('a swipe starts a reply, which is queued offline and sent with its quote', async ({
  createUser,
  createPlan,
  createDevice,
}) => {
  const [host, user] = [await createUser({displayName: 'Sofi M'}), await createUser()];
  const plan = await createPlan(host, {attendees: [user]});
  await host.sendMessages(plan.id, 'Who brings cups?');
  const device = await createDevice({user, deepLink: getChatDeepLink(plan.id)});
  const {page} = device;

  await device.dragElement(getMessage(page, 'Who brings cups?'), {x: 120, y: 0});
  await expect(getButton(page, 'Cancel reply')).toBeVisible();
  await device.setOffline(true);
  await sendMessage(page, 'I do');
  await expect(getMessage(page, 'sending')).toBeVisible();
  await device.setOffline(false);

  await expect(getMessage(page, 'sending')).toBeHidden();
  await expect(getButton(page, 'Sofi M Who brings cups?')).toBeVisible();
});
