import {screen} from '@testing-library/react-native';
import {renderApp} from '../support/renderApp';
import {SCREENS_BY_PHASE} from '../../src/navigation/screens';
import {createId, CURRENT_USER, HOST, PHOTO_URL, PLAN, GROUP, REPORT} from '../support/fixtures';

const planId = PLAN.id;
const USERS_BY_PHASE = {
  guest: null,
  profileSetup: {...CURRENT_USER, displayName: null},
  member: CURRENT_USER,
};

/** Each case is a route name, its params, and a text or label that the loaded screen shows. */
const CASES_BY_PHASE = {
  guest: [
    ['Welcome', undefined, 'Plans for right about now.'],
    ['EmailEntry', {intent: 'signUp'}, /You must be 18 or older/],
    [
      'CodeEntry',
      {intent: 'signIn', email: "o'neil@example.com", challengeId: createId(9)},
      "o'neil@example.com",
    ],
    ['LegalDocument', {documentId: 'terms'}, 'Who we are'],
  ],
  profileSetup: [['ProfileSetup', undefined, 'Allow location']],
  member: [
    ['Explore', {screen: 'Map'}, 'Coffee plan, Now, 2 going'],
    ['AvailabilityMatch', {category: 'coffee'}, 'Hosted by Ava T'],
    ['Explore', {screen: 'Feed'}, /0\.2 km/],
    ['CityPicker', undefined, 'Lisbon District'],
    ['PlanForm', undefined, 'Near Bar do Cais'],
    ['PlanForm', {planId}, 'Today, 18:30'],
    ['PlanForm', {repostPlanId: planId}, 'Corner Café'],
    ['PlacePicker', {}, 'Bar do Cais'],
    ['PlanDetail', {planId}, 'Hosted by Ava T'],
    ['Attendees', {planId}, 'Running late'],
    ['Invitation', {token: 'k7Qm2xVb'}, 'You’re invited'],
    ['Chats', undefined, 'Ava T: The menu is at example.com'],
    ['Chat', {planId}, 'The menu is at example.com'],
    ['Notifications', undefined, 'Plan moved'],
    ['PhotoViewer', {uri: PHOTO_URL}, /photo/i],
    ['People', undefined, '☕ Flat whites, anyone?'],
    ['Profile', {userId: CURRENT_USER.id}, PLAN.pitch],
    ['Profile', {userId: HOST.id}, /Mar 2026/],
    ['EditProfile', undefined, '6/30'],
    ['Settings', undefined, CURRENT_USER.email],
    ['NearbyAlerts', undefined, /^At most 3 alerts a day.* between 22:00 and 08:00/],
    ['BlockedPeople', undefined, 'Ava T'],
    ['RecentPeople', undefined, 'Ava T'],
    ['About', undefined, 'help@example.com'],
    ['LegalDocument', {documentId: 'privacy'}, 'Who we are'],
    ['ModerationQueue', undefined, 'Buy followers'],
    ['Group', {groupId: GROUP.id}, 'Thursday football'],
    ['GroupMembers', {groupId: GROUP.id}, 'Ava T'],
    ['ModerationReport', {reportId: REPORT.id}, 'Buy followers'],
    ['ModerationLog', undefined, 'Suspended Ava T'],
  ],
};

describe.each(Object.keys(SCREENS_BY_PHASE))('%s phase', phase => {
  it('has a case for every route', () => {
    const coveredNames = new Set(CASES_BY_PHASE[phase].map(([name]) => name));
    expect(coveredNames).toEqual(new Set(Object.keys(SCREENS_BY_PHASE[phase])));
  });

  it.each(CASES_BY_PHASE[phase])(
    'renders %s with params %j',
    async (name, params, expectedText) => {
      await renderApp({name, params}, {user: USERS_BY_PHASE[phase]});

      expect(
        screen.queryAllByLabelText(expectedText)[0] ?? screen.getAllByText(expectedText)[0],
      ).toBeOnTheScreen();
    },
  );
});

it('limits the back gesture of a chat to the edge, so that a swipe on a message replies', async () => {
  await renderApp({name: 'Chat', params: {planId}});

  expect(screen.UNSAFE_queryAllByProps({fullScreenSwipeEnabled: false})).not.toHaveLength(0);
});
