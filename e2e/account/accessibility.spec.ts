import {endpoints, HOUR_MS} from '@nowish/contract';
import type {Page} from '@playwright/test';
import {generateEmail, test} from '../support';
import {expectAccessibleScreen} from '../support/expectAccessibleScreen';
import {getCodeField, getVisibleText, pressButtons, requestCode} from './actions';

/** Presses `buttonNames`, waits for `expectedText` and audits the resulting screen. */
async function auditScreen(page: Page, buttonNames: (string | RegExp)[], expectedText: string) {
  await pressButtons(page, ...buttonNames);
  await getVisibleText(page, expectedText).first().waitFor();
  await expectAccessibleScreen(page, expectedText);
}

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the sign-up screens are accessible in the ${colorScheme} theme`, async ({
    server,
    createDevice,
  }) => {
    const email = generateEmail();
    const {sections} = await server.call(endpoints.getLegalDocument, {
      params: {documentId: 'terms'},
    });
    const {page} = await createDevice({colorScheme});

    await auditScreen(page, [], 'Plans for right about now.');
    await page.getByRole('link', {name: 'Terms'}).click();
    await auditScreen(page, [], sections[0]!.heading);
    await auditScreen(page, ['Back', 'Sign in', 'Send code'], 'Enter a valid email address');
    await requestCode(page, email);
    await getCodeField(page).fill('4829');
    await auditScreen(page, [], 'Check your email');
    await getCodeField(page).fill(await server.readSignInCode(email));
    await auditScreen(page, [], 'No account found');
    await auditScreen(page, ['Create an account'], 'Set up your profile');
    await auditScreen(page, ['More options'], 'Your account');
  });

  test(`the people and settings screens are accessible in the ${colorScheme} theme`, async ({
    server,
    createUser,
    createPlan,
    createDevice,
  }) => {
    test.slow();
    const user = await createUser({
      displayName: 'Ava T',
      bio: 'New in town. Always up for good coffee and a bad game of tennis.',
      isModerator: true,
    });
    const host = await createUser({
      displayName: 'Mateo R',
      bio: 'I organise more football than I can play.',
    });
    const blockedUser = await createUser({displayName: 'Maximiliano Fernández Ortiz'});
    await createPlan(user, {
      pitch: 'Doubles, any level',
      category: 'sports',
      attendees: [host, blockedUser],
    });
    await server.advanceClock(4 * HOUR_MS);
    await createPlan(user);
    await createPlan(await createUser({displayName: 'Sofi M'}), {
      pitch: 'Pub quiz team needs a history nerd',
      category: 'nightlife',
      attendees: [user, host],
    });
    const plan = await createPlan(host, {
      pitch: 'Five-a-side in the park, goalkeeper needed!',
      category: 'sports',
    });
    await blockedUser.call(endpoints.createReport, {
      body: {targetType: 'plan', targetId: plan.id, reason: 'Spam or scam'},
    });
    await user.call(endpoints.blockUser, {params: {userId: blockedUser.id}});
    const {page} = await createDevice({user, colorScheme});

    await pressButtons(page, 'People');
    await page.getByRole('searchbox').fill('sof');
    await page.getByRole('group', {name: 'Results'}).waitFor();
    await auditScreen(page, [], 'Results');
    await auditScreen(page, ['Clear search', /^Mateo R/], 'Upcoming plans');
    await auditScreen(page, ['Block'], 'You’re both still going to');
    await auditScreen(page, ['Cancel', 'Report'], 'Report this person');
    await auditScreen(page, ['Close', 'Back', 'Back', 'Your profile'], 'Post again');
    await auditScreen(page, ['Edit'], 'Edit profile');
    await auditScreen(page, ['Back', 'Settings'], 'New chat messages');
    await pressButtons(page, /^Nearby alerts/);
    await page.getByRole('switch').click();
    await auditScreen(page, [], 'Categories');
    await auditScreen(page, ['Save', /^Blocked people/], 'Unblock');
    await auditScreen(page, ['Back', /^People from recent plans/], 'Mateo R');
    await auditScreen(page, ['Back', /^About and support/], 'Contact');
    await auditScreen(page, ['Back', /^Theme/], 'Dark');
    await auditScreen(page, ['Close', 'Delete my account'], 'Delete your account?');
    await auditScreen(page, ['Keep my account', 'Reports'], 'Reported by');
    await page.getByRole('button', {name: 'Dismiss report'}).first().click();
    await page.getByRole('dialog').getByRole('button', {name: 'Dismiss report'}).click();
    await auditScreen(page, ['Back', 'Moderation log'], 'Dismissed a report');
  });
}
