import {endpoints, HOUR_MS} from '@nowish/contract';
import {FlashList} from '@shopify/flash-list';
import {fireEvent, screen} from '@testing-library/react-native';
import ApiClient from '../../../src/services/ApiClient';
import {createId, HOST, NOW_MS, PLAN, VIEWER} from '../../support/fixtures';
import {flushUpdates, renderApp} from '../../support/renderApp';

const AS_HOST = {hostId: VIEWER.id, host: VIEWER, rsvpState: 'going'} as const;
const AS_ATTENDEE = {rsvpState: 'going'} as const;
const CANCELLED = {cancelledAt: '2027-01-08T17:59:00Z'};
const ACTION_NAMES = [
  'Join',
  'Ask to join',
  'Withdraw request',
  'Tell me if a spot opens',
  'Leave',
  'Open chat',
  'Edit',
  'Cancel plan',
  'Post again',
];

function renderPlanScreen(name, overrides, params = {}) {
  const plan = {...PLAN, attendees: [PLAN.attendees[0]], rsvpState: null, ...overrides};
  return renderApp({name, params: {planId: PLAN.id, ...params}}, {plan});
}

function getActionNames() {
  return ACTION_NAMES.filter(name => screen.queryByLabelText(name));
}

describe('Plan detail', () => {
  it.each([
    ['a non-member', {}, ['Join']],
    ['a user who left', {rsvpState: 'left'} as const, ['Join']],
    ['an outsider of an approval plan', {audience: 'approval', goingCount: 4}, ['Ask to join']],
    ['a requester', {audience: 'approval', hasJoinRequest: true}, ['Withdraw request']],
    ['a requester of a plan that became public', {hasJoinRequest: true}, ['Join']],
    ['an invitee of an approval plan', {audience: 'approval', isInvited: true}, ['Join']],
    ['a user who left an approval plan', {audience: 'approval', rsvpState: 'left'}, ['Join']],
    ['a non-member of a full plan', {goingCount: 4}, ['Tell me if a spot opens']],
    [
      'a non-member of a full, started plan',
      {goingCount: 4, startAt: '2027-01-08T17:40:00Z'},
      ['Tell me if a spot opens'],
    ],
    ['a non-member of a cancelled plan', CANCELLED, []],
    ['an attendee', AS_ATTENDEE, ['Leave', 'Open chat']],
    ['an attendee of a cancelled plan', {...AS_ATTENDEE, ...CANCELLED}, ['Open chat']],
    ['the host', AS_HOST, ['Open chat', 'Edit', 'Cancel plan']],
    ['the host of a cancelled plan', {...AS_HOST, ...CANCELLED}, ['Open chat', 'Post again']],
  ])('shows the actions of %s', async (_, overrides, expectedNames) => {
    await renderPlanScreen('PlanDetail', overrides);

    expect(getActionNames()).toEqual(expectedNames);
  });

  it('derives the status from the clock without a request', async () => {
    await renderPlanScreen('PlanDetail', AS_HOST);
    expect(screen.getByText('Starts in 30 min')).toBeOnTheScreen();

    jest.setSystemTime(NOW_MS + 0.5 * HOUR_MS);
    await flushUpdates();
    expect(screen.getByText('Happening now')).toBeOnTheScreen();

    jest.setSystemTime(NOW_MS + 2.5 * HOUR_MS);
    await flushUpdates();
    expect(getActionNames()).toEqual(['Open chat', 'Post again']);
  });

  it.each([
    ['an attendee', AS_ATTENDEE, true],
    ['the host', AS_HOST, false],
    ['a non-member', {}, false],
  ])('handles a link with action=leave for %s', async (_, overrides, isSheetExpected) => {
    await renderPlanScreen('PlanDetail', overrides, {action: 'leave'});

    expect(screen.queryByText('Leave this plan?') !== null).toBe(isSheetExpected);
  });

  it('shows no map for the erased plan of a deleted host', async () => {
    const place = {...PLAN.place, name: '', lat: 0, lng: 0};
    await renderPlanScreen('PlanDetail', {
      ...CANCELLED,
      hostId: null,
      host: null,
      pitch: '',
      place,
    });

    expect(screen.getByText('Hosted by Deleted user')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Map of/)).toBeNull();
  });
});

it.each([
  [0, '2 more people aren’t listed'],
  [1, '1 more person isn’t listed'],
  [2, undefined],
])(
  'counts the attendees whom the list cannot show, besides %i guests',
  async (guestCount, expectedText) => {
    await renderPlanScreen('Attendees', {goingCount: 3, attendees: [{...HOST, guestCount}]});

    expect(screen.queryByText(/listed$/)?.props.children).toBe(expectedText);
  },
);

it('counts no guest among the people whom a cancellation notifies', async () => {
  const attendees = [VIEWER, HOST].map(user => ({...user, guestCount: 1}));
  await renderPlanScreen('PlanDetail', {...AS_HOST, goingCount: 4, guestCount: 1, attendees});

  fireEvent.press(screen.getByLabelText('Cancel plan'));

  expect(screen.getByText(/^We’ll tell the person who joined/)).toBeOnTheScreen();
});

it('pages an attendee list past the 50 attendees of the plan', async () => {
  const attendees = Array.from({length: 53}, (_, index) => ({
    ...VIEWER,
    id: createId(100 + index),
    guestCount: 0,
  }));
  const params = {planId: PLAN.id};
  const firstPage = {items: attendees.slice(0, 50), nextCursor: 'cursor50'};
  await renderApp(
    {name: 'Attendees', params},
    {
      plan: {...PLAN, capacity: null, goingCount: 53, attendees: firstPage.items},
      responses: {listAttendees: firstPage},
    },
  );
  const request = jest.mocked(ApiClient.prototype.request);
  request.mockClear().mockResolvedValueOnce({items: attendees.slice(50), nextCursor: null});

  fireEvent(screen.UNSAFE_getByType(FlashList), 'endReached');
  await flushUpdates();

  expect(request.mock.calls[0][1]).toEqual({...params, cursor: 'cursor50'});
  expect(screen.UNSAFE_getByType(FlashList).props.data).toEqual(attendees);
  expect(screen.queryByText(/listed$/)).toBeNull();
});

it('validates a custom start while it is being picked', async () => {
  await renderPlanScreen('PlanForm', AS_HOST);
  fireEvent.press(screen.getByText('Today, 18:30'));

  fireEvent(screen.getByTestId('DateTimePicker'), 'change', {hour: 9, minute: 15});
  expect(screen.getByText('Pick a start between now and 7 days from now')).toBeOnTheScreen();

  fireEvent.press(screen.getByText('Tomorrow'));
  expect(screen.queryByText('Pick a start between now and 7 days from now')).toBeNull();
  expect(screen.getByLabelText('09:15')).toBeOnTheScreen();
});

it('submits the category of a chip that is pressed in the same task as Post', async () => {
  await renderApp({name: 'PlanForm'}, {responses: {createPlan: PLAN, updatePlan: PLAN}});
  fireEvent.changeText(screen.getByLabelText('Pitch'), 'Five-a-side');

  fireEvent.press(screen.getByRole('radio', {name: 'Sports'}));
  fireEvent.press(screen.getByRole('button', {name: 'Post'}));
  await flushUpdates();

  const {calls} = jest.mocked(ApiClient.prototype.request).mock;
  const [, args] = calls.findLast(([endpoint]) => endpoint === endpoints.createPlan);
  expect(args.category).toBe('sports');
});

describe('Place picker', () => {
  async function dragPinNorth(latOffset: number) {
    const region = {
      lat: PLAN.place.lat + latOffset,
      lng: PLAN.place.lng,
      latDelta: 0.005,
      lngDelta: 0.005,
    };
    fireEvent(screen.getByLabelText(/^Map with/), 'regionChange', region, {isGesture: true});
    await flushUpdates();
  }

  it.each([0.0005, 0.002])('retains the name of a venue after a drag of %d°', async latOffset => {
    await renderPlanScreen('PlacePicker', AS_HOST);

    await dragPinNorth(latOffset);

    expect(screen.getByLabelText('Place name')).toHaveDisplayValue('Corner Café');
  });

  it('retains a typed name after any drag', async () => {
    await renderPlanScreen('PlacePicker', AS_HOST);
    fireEvent.changeText(screen.getByLabelText('Place name'), 'Under the clock');

    await dragPinNorth(0.5);

    expect(screen.getByLabelText('Place name')).toHaveDisplayValue('Under the clock');
  });
});
