import {fireEvent, screen} from '@testing-library/react-native';
import {
  fetchBlockedUsers,
  fetchModerationLog,
  fetchReports,
} from '../../src/store/moderation/requests';
import {fetchProfile, fetchRecentPeople} from '../../src/store/people/requests';
import {requestSettled} from '../../src/store/requests/slice';
import {sessionEnded, sessionStarted} from '../../src/store/session/slice';
import {fetchLegalDocument} from '../../src/store/settings/requests';
import {usersReceived} from '../../src/store/users/slice';
import {renderScreen} from '../support/renderScreen';

const CURRENT_USER = {
  id: 'ava',
  displayName: 'Ava T',
  photoUrl: null,
  email: 'ava@example.com',
  bio: '',
  city: null,
  blockedIds: [],
  notificationSettings: {
    planJoined: true,
    chatMessage: true,
    planChanged: true,
    planReminder: true,
    email: false,
  },
  nearbyAlert: {categories: ['coffee'], radiusKm: 5},
  isHiddenFromPeople: false,
  isModerator: false,
};
const OTHER_USER = {id: 'nico', displayName: 'Nico B', photoUrl: null};
const MODERATION_FIELDS = {
  id: '1',
  targetType: 'message',
  targetUser: null,
  createdAt: '2027-01-08T18:00:00Z',
};

function createQueryResult(request, args, result) {
  return requestSettled({key: request.name + JSON.stringify({args}), result});
}

function createListResult(request, item) {
  return createQueryResult(request, {}, {items: [item], nextCursor: null});
}

const LOADED_QUERIES = [
  usersReceived([OTHER_USER]),
  createQueryResult(fetchLegalDocument, 'terms', {
    sections: [{heading: 'Who we are', paragraphs: ['Nowish']}],
  }),
  createQueryResult(fetchProfile, OTHER_USER.id, {
    ...OTHER_USER,
    bio: '',
    upcomingPlans: [],
    joinedMonth: '2026-03',
    hostedCount: 0,
    attendedCount: 0,
    sharedPlanCount: 0,
  }),
  createListResult(fetchBlockedUsers, OTHER_USER),
  createListResult(fetchRecentPeople, OTHER_USER),
  createListResult(fetchReports, {
    ...MODERATION_FIELDS,
    reason: '',
    reporter: null,
    snapshot: [{contentType: 'message', text: 'Buy followers', photoUrl: null}],
  }),
  createListResult(fetchModerationLog, {...MODERATION_FIELDS, action: 'suspend', moderator: null}),
];

beforeEach(() => jest.useFakeTimers());

it.each([
  ['Welcome', undefined, 'Plans for right about now.'],
  ['EmailEntry', {intent: 'signUp'}, /You must be 18 or older/],
  [
    'CodeEntry',
    {intent: 'signIn', email: "o'neil@example.com", challengeId: '1'},
    "o'neil@example.com",
  ],
  ['LegalDocument', {documentId: 'terms'}, 'Who we are'],
])('renders %s for a guest', async (name, params, expectedText) => {
  await renderScreen({name, params}, [sessionEnded(), ...LOADED_QUERIES]);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it.each([
  ['People', undefined, 'No one nearby yet'],
  ['Profile', {userId: CURRENT_USER.id}, 'My plans'],
  ['Profile', {userId: OTHER_USER.id}, 'Mar 2026'],
  ['EditProfile', undefined, '5/30'],
  ['Settings', undefined, CURRENT_USER.email],
  ['NearbyAlerts', undefined, 'At most 3 alerts a day, and none between 22:00 and 08:00.'],
  ['BlockedPeople', undefined, 'Nico B'],
  ['RecentPeople', undefined, 'Nico B'],
  ['About', undefined, 'GeoNames'],
  ['ModerationQueue', undefined, 'Buy followers'],
  ['ModerationLog', undefined, 'Suspended Deleted user'],
])('renders %s with params %j for a member', async (name, params, expectedText) => {
  await renderScreen({name, params}, [sessionStarted(CURRENT_USER), ...LOADED_QUERIES]);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('previews the initials of the typed name in Profile setup', async () => {
  await renderScreen({name: 'ProfileSetup'}, [
    sessionStarted({...CURRENT_USER, displayName: null}),
  ]);

  fireEvent.changeText(screen.getByLabelText('Display name'), 'Ava T');

  expect(screen.getByText('AT', {includeHiddenElements: true})).toBeOnTheScreen();
});
