import {expect, getButton, openSettings, test} from '../support';

test('a toast moves its action below the message at 200% text', async ({member, createDevice}) => {
  const device = await createDevice({user: member, viewport: {width: 320, height: 844}});
  const {page} = device;
  const toast = page.getByRole('alert').filter({has: getButton(page, 'Retry')});
  async function isActionBelowMessage() {
    const message = (await toast.getByText(/connection/).boundingBox())!;
    const action = (await getButton(toast, 'Retry').boundingBox())!;
    return action.y >= message.y + message.height - 1;
  }
  await openSettings(page);
  await device.setOffline(true);
  await page.getByRole('switch', {name: 'New chat messages'}).click();
  expect(await isActionBelowMessage()).toBe(false);

  await device.setFontScale(2);

  await expect.poll(isActionBelowMessage).toBe(true);
});
