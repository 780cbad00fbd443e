import {DEEP_LINK_PREFIX, getChatDeepLink, getPlanDeepLink} from '@nowish/contract';
import type {Page} from '@playwright/test';
import type {RouteName} from '../../src/navigation/routes';
import {
  expect,
  getButton,
  getCodeField,
  getRadio,
  openMessageOptions,
  openTab,
  pressSheetButton,
  requestCode,
  startDraft,
  type Device,
} from '../support';
import type {TestServer} from '../support/TestServer';
import type {GameData} from './gameData';
import {LONG_NAME, LONG_PITCH, type MemberData} from './memberData';

export interface BaseContext {
  device: Device;
  page: Page;
}

/** One state of a screen. It is reached from the previous case of its list. */
export interface ScreenCase<Context = BaseContext> {
  route: RouteName;
  /** Each step is an action, or the name of a button to press. */
  steps: (string | RegExp | ((context: Context) => Promise<unknown>))[];
  /** Is visible once the state has loaded. */
  expectedText?: string;
}

/** Waits for the celebration to end, because its label has too little contrast while it fades. */
async function joinPlan({page}: BaseContext) {
  await getButton(page, 'Join').click();
  await expect(getButton(page, 'Leave')).toBeVisible();
  await expect(page.getByText('You’re in!')).toHaveCount(0);
}

async function closeSheet({page}: BaseContext) {
  await getButton(page.getByRole('dialog'), 'Close').first().click();
  await page.getByRole('dialog').waitFor({state: 'detached'});
}

function createSearchStep(query: string) {
  return ({page}: BaseContext) => page.getByRole('searchbox').fill(query);
}

export const GUEST_CASES: ScreenCase<BaseContext & {server: TestServer; email: string}>[] = [
  {route: 'Welcome', steps: [], expectedText: 'Plans for right about now.'},
  {
    route: 'LegalDocument',
    steps: [({page}) => page.getByRole('link', {name: 'Terms'}).click()],
    expectedText: 'Who we are',
  },
  {
    route: 'EmailEntry',
    steps: ['Back', 'Sign in', 'Send code'],
    expectedText: 'Enter a valid email address',
  },
  {
    route: 'CodeEntry',
    steps: [
      ({page, email}) => requestCode(page, email),
      ({page}) => getCodeField(page).fill('4829'),
    ],
    expectedText: 'Check your email',
  },
  {
    route: 'CodeEntry',
    steps: [
      async ({page, server, email}) => getCodeField(page).fill(await server.readSignInCode(email)),
    ],
    expectedText: 'No account found',
  },
  {route: 'ProfileSetup', steps: ['Create an account'], expectedText: 'Set up your profile'},
  {route: 'ProfileSetup', steps: ['More options'], expectedText: 'Your account'},
  {
    route: 'Explore',
    steps: [
      closeSheet,
      ({page}) => page.getByRole('textbox', {name: 'Display name'}).fill('Ava T'),
      'Continue',
    ],
    expectedText: 'No plans nearby yet',
  },
  {route: 'Explore', steps: [({page}) => openTab(page, 'Feed')], expectedText: 'Be the first'},
  {route: 'Chats', steps: ['Chats'], expectedText: 'No chats yet'},
];

export const MEMBER_CASES: Record<string, ScreenCase<BaseContext & MemberData>[]> = {
  explore: [
    {
      route: 'Explore',
      steps: [({page}) => getButton(page, /^Sports plan,/).waitFor()],
      expectedText: 'Filters',
    },
    {route: 'Explore', steps: [/^Sports plan,/], expectedText: LONG_PITCH},
    {route: 'Explore', steps: [({page}) => openTab(page, 'Feed')], expectedText: 'Who’s nearby'},
    {route: 'Explore', steps: ['Filters'], expectedText: 'Include full plans'},
    {route: 'CityPicker', steps: [closeSheet, /change city$/], expectedText: 'Cities in'},
    {route: 'CityPicker', steps: ['All countries'], expectedText: 'Albania'},
    {
      route: 'Explore',
      steps: ['Back', 'Close', ({device}) => device.setOffline(true)],
      expectedText: 'Offline',
    },
  ],
  availability: [
    {route: 'Explore', steps: [/^I’m free/], expectedText: 'How long'},
    {route: 'Explore', steps: [/^I’m free until/], expectedText: 'You’re free until'},
    {
      route: 'AvailabilityMatch',
      steps: [
        // The screen replaces itself unless its search fails.
        ({page}) => page.route(/startsBefore=.*limit=1\b/, route => route.fulfill({status: 500})),
        ({device}) => device.openDeepLink(`${DEEP_LINK_PREFIX}availability/match?category=coffee`),
      ],
      expectedText: 'Retry',
    },
  ],
  'plan form': [
    {
      route: 'PlanForm',
      steps: [({page}) => startDraft(page, 'Hello'), 'Post'],
      expectedText: '10–140',
    },
    {
      route: 'PlanForm',
      steps: [({page}) => getRadio(page, 'Custom').click()],
      expectedText: 'Pick a start',
    },
    {route: 'PlanForm', steps: [closeSheet, /^Capacity/i], expectedText: 'How many people'},
    {route: 'PlanForm', steps: [closeSheet, /^Who can join/], expectedText: 'Invite only'},
    {route: 'PlanForm', steps: [closeSheet, /^More options/], expectedText: 'Hold spots'},
    {route: 'PlanForm', steps: [closeSheet, /^Cover photo/i], expectedText: 'Take a photo'},
    {route: 'PlacePicker', steps: [closeSheet, /Approximate pin/], expectedText: 'Use this place'},
    {route: 'PlacePicker', steps: [createSearchStep('brasilero')], expectedText: 'Café Brasilero'},
  ],
  'plan detail': [
    {
      route: 'PlanDetail',
      steps: [({device, otherPlan}) => device.openDeepLink(getPlanDeepLink(otherPlan.id))],
      expectedText: 'Join to chat',
    },
    {route: 'PlanDetail', steps: [joinPlan], expectedText: 'Open chat'},
    {route: 'PlanDetail', steps: ['Leave'], expectedText: 'Leave this plan?'},
    {
      route: 'PlanDetail',
      steps: [
        closeSheet,
        ({device, hostedPlan}) => device.openDeepLink(getPlanDeepLink(hostedPlan.id)),
      ],
      expectedText: 'You’re hosting',
    },
    {route: 'PlanDetail', steps: ['Share'], expectedText: '/i/'},
    {route: 'Attendees', steps: [closeSheet, 'Manage'], expectedText: 'Remove'},
    {
      route: 'PlanDetail',
      steps: ['Back', 'Cancel plan', ({page}) => pressSheetButton(page, 'Cancel plan')],
      expectedText: 'This plan was cancelled',
    },
  ],
  invitation: [
    {
      route: 'Invitation',
      steps: [({device, invitationUrl}) => device.openDeepLink(invitationUrl)],
      expectedText: 'Join for the exact place',
    },
    {route: 'PlanDetail', steps: ['Ask to join'], expectedText: 'Waiting for the host'},
    {route: 'PlanDetail', steps: ['Withdraw request', 'Ask to join'], expectedText: 'Send request'},
  ],
  chat: [
    {route: 'Notifications', steps: [/^Notifications/], expectedText: 'joined your plan'},
    {route: 'Chats', steps: ['Back', /^Chats/], expectedText: 'Now and upcoming'},
    {
      route: 'Chat',
      steps: [
        ({device, hostedPlan}) => device.openDeepLink(getChatDeepLink(hostedPlan.id)),
        ({page}) => getButton(page, 'Open photo').waitFor(),
      ],
      expectedText: 'Save me a seat!',
    },
    {
      route: 'Chat',
      steps: [({page}) => openMessageOptions(page, 'Save me a seat!')],
      expectedText: 'Report message',
    },
    {route: 'PhotoViewer', steps: [closeSheet, 'Open photo']},
  ],
  people: [
    {route: 'People', steps: ['People', createSearchStep('sof')], expectedText: 'Results'},
    {
      route: 'Profile',
      steps: ['Clear search', new RegExp(`^${LONG_NAME}`)],
      expectedText: 'Upcoming plans',
    },
    {route: 'Profile', steps: ['Block'], expectedText: 'You’re both still going to'},
    {route: 'Profile', steps: [closeSheet, 'Report'], expectedText: 'Report this person'},
    {
      route: 'Profile',
      steps: [closeSheet, 'Back', 'Back', /^Your profile/],
      expectedText: 'Post again',
    },
    {route: 'EditProfile', steps: ['Edit'], expectedText: 'Edit profile'},
  ],
  groups: [
    {
      route: 'Profile',
      steps: [
        /^Your profile/,
        /^New group/,
        ({page}) => page.getByRole('textbox').fill('Thursday football'),
      ],
      expectedText: 'Create group',
    },
    {route: 'Group', steps: ['Create group'], expectedText: 'Nothing planned yet'},
    {route: 'GroupMembers', steps: ['See all'], expectedText: 'Owner'},
  ],
  settings: [
    {route: 'Settings', steps: [/^Your profile/, /^Settings/], expectedText: 'New chat messages'},
    {
      route: 'NearbyAlerts',
      steps: [/^Nearby alerts/, ({page}) => page.getByRole('switch').click()],
      expectedText: 'Categories',
    },
    {route: 'BlockedPeople', steps: ['Save', /^Blocked people/], expectedText: 'Unblock'},
    {route: 'RecentPeople', steps: ['Back', /^People from recent plans/], expectedText: LONG_NAME},
    {route: 'About', steps: ['Back', /^About and support/], expectedText: 'Contact'},
    {route: 'Settings', steps: ['Back', /^Theme/], expectedText: 'Dark'},
    {
      route: 'Settings',
      steps: [closeSheet, 'Delete my account'],
      expectedText: 'Delete your account?',
    },
    {route: 'ModerationQueue', steps: [closeSheet, /^Reports/], expectedText: 'Reported by'},
    {
      route: 'ModerationReport',
      steps: [
        ({page}) =>
          getButton(page, /^See all/)
            .first()
            .click(),
      ],
      expectedText: 'Reported by',
    },
    {
      route: 'ModerationLog',
      steps: [
        ({page}) => getButton(page, 'Dismiss report').first().click(),
        ({page}) => pressSheetButton(page, 'Dismiss report'),
        'Back',
        'Back',
        'Moderation log',
      ],
      expectedText: 'Dismissed a report',
    },
  ],
};

export const GAME_CASES: ScreenCase<BaseContext & GameData>[] = [
  {route: 'Explore', steps: [], expectedText: 'Do it again?'},
  {route: 'PlanDetail', steps: [/^Do it again/], expectedText: 'Keep this group'},
  {
    route: 'PlanDetail',
    steps: [({device, weeklyPlan}) => device.openDeepLink(getPlanDeepLink(weeklyPlan.id))],
    expectedText: 'Approve',
  },
  {route: 'PlanDetail', steps: ['Guests'], expectedText: 'Just me'},
  {route: 'PlanDetail', steps: [closeSheet, 'Call it off'], expectedText: 'Only this week'},
  {route: 'Attendees', steps: [closeSheet, 'Manage'], expectedText: 'Invited'},
  {
    route: 'Invitation',
    steps: [({device, groupUrl}) => device.openDeepLink(groupUrl)],
    expectedText: 'Join group',
  },
  {
    route: 'PlanForm',
    steps: ['Join group', 'Post to this group', /^Who can join/],
    expectedText: 'No group',
  },
];
