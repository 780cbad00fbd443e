import {getPlanDeepLink} from '@nowish/contract';
import {expect, MONTEVIDEO_POSITION} from '../support';
import {expectAccessibleScreen} from '../support/expectAccessibleScreen';
import {getButton, getRadio, getText, startDraft, test} from './planSteps';

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the plan screens are accessible in the ${colorScheme} theme`, async ({
    host,
    member,
    createPlan,
    createDevice,
  }) => {
    test.slow();
    const hostedPlan = await createPlan(host, {capacity: 4, attendees: [member]});
    const otherPlan = await createPlan(member, {capacity: 4});
    const device = await createDevice({user: host, position: MONTEVIDEO_POSITION, colorScheme});
    const {page} = device;

    await startDraft(page, 'Hello');
    await getButton(page, 'Post').click();
    await expectAccessibleScreen(page, 'Create plan');
    await getButton(page, /Change$/).click();
    await expect(page.getByRole('radiogroup', {name: 'Nearby venues'})).toBeVisible();
    await expectAccessibleScreen(page, 'Place picker');
    await page.getByRole('searchbox').fill('escaramuza');
    await expect(getButton(page, /^Escaramuza Café/)).toBeVisible();
    await expectAccessibleScreen(page, 'Place search');

    await device.openDeepLink(getPlanDeepLink(otherPlan.id));
    await expect(getText(page, 'New host')).toBeVisible();
    await expectAccessibleScreen(page, 'Plan detail of a non-member');
    await getButton(page, 'Join').click();
    await getRadio(page, 'Running late').click();
    await expect(getButton(page, 'You Running late')).toBeVisible();
    await expectAccessibleScreen(page, 'Plan detail of an attendee');

    await device.openDeepLink(getPlanDeepLink(hostedPlan.id));
    await getButton(page, 'Manage').click();
    await expect(getButton(page, 'Remove Nico B')).toBeVisible();
    await expectAccessibleScreen(page, 'Attendee list');
  });
}
