import {DAY_MS, endpoints, OUTSIDER_FIELDS} from '@nowish/contract';
import {fireEvent, screen, within} from '@testing-library/react-native';
import {AccessibilityInfo, Platform} from 'react-native';
import Confetti from '../../../src/components/Celebration/Confetti';
import ApiClient from '../../../src/services/ApiClient';
import {createId, HOST, NOW_MS, PLAN, VIEWER} from '../../support/fixtures';
import {flushUpdates, renderApp} from '../../support/renderApp';

const planId = PLAN.id;
const AS_HOST = {hostId: VIEWER.id, host: VIEWER};
const ENDED = {startAt: new Date(NOW_MS - DAY_MS).toISOString(), status: 'ended'};

function renderDetail(overrides, responses = {}) {
  return renderApp(
    {name: 'PlanDetail', params: {planId}},
    {plan: {...PLAN, ...overrides}, responses},
  );
}

async function pressButton(name, scope = screen) {
  fireEvent.press(scope.getAllByLabelText(name).at(-1));
  await flushUpdates();
}

function getRequestArgs(endpoint) {
  return jest
    .mocked(ApiClient.prototype.request)
    .mock.calls.findLast(call => call[0] === endpoint)?.[1];
}

beforeEach(() => jest.clearAllMocks());

describe('celebrations', () => {
  it('follow a join, which makes one request', async () => {
    const {platform, requestNames} = await renderDetail(OUTSIDER_FIELDS, {
      joinPlan: {...PLAN, version: 2},
    });
    requestNames.length = 0;

    await pressButton('Join');

    expect(requestNames).toEqual(['joinPlan']);
    expect(platform.device.state.hapticEffects).toEqual(['success']);
    expect(screen.getByText('Your first plan!')).toBeOnTheScreen();
  });

  it.each([
    [
      'The host said yes!',
      {...OUTSIDER_FIELDS, audience: 'approval', hasJoinRequest: true},
      {},
      false,
    ],
    ['You’re in!', {...OUTSIDER_FIELDS, hasJoinRequest: true}, {}, false],
    ['It’s on!', {minimumCount: 3}, {minimumCount: 3, goingCount: 3}, true],
  ])('show "%s" once after an event', async (label, overrides, changes, isMotionReduced) => {
    jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(isMotionReduced);
    const {platform, emitServerEvent} = await renderDetail(overrides);
    const event = {planId, plan: {...PLAN, ...changes, version: 2}};

    await emitServerEvent('rsvp_changed', event);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(label);
    expect(screen.UNSAFE_queryAllByType(Confetti)).toHaveLength(isMotionReduced ? 0 : 1);
    await emitServerEvent('rsvp_changed', event);

    expect(screen.queryByText(label, {exact: false, includeHiddenElements: true})).toBeNull();
    expect(platform.device.state.hapticEffects).toEqual(['success']);
  });
});

describe('a plan below its minimum', () => {
  const SHORT_PLAN = {...AS_HOST, minimumCount: 4, audience: 'invite'};

  it.each([
    ['Go ahead', {minimumCount: null}],
    ['Open to requests', {audience: 'approval'}],
  ])('offers its host "%s"', async (label, expectedUpdate) => {
    await renderDetail(SHORT_PLAN, {
      updatePlan: {...PLAN, ...SHORT_PLAN, ...expectedUpdate, version: 2},
    });

    await pressButton(label);

    expect(getRequestArgs(endpoints.updatePlan)).toEqual({planId, ...expectedUpdate});
    expect(screen.queryByLabelText(label)).toBeNull();
  });

  it('retains the minimum of later weeks when its host goes ahead', async () => {
    await renderDetail({...SHORT_PLAN, isWeekly: true});
    expect(
      screen.getByText('Opening it to requests also applies to later weeks.'),
    ).toBeOnTheScreen();

    await pressButton('Go ahead');

    expect(screen.queryByLabelText('Go ahead')).toBeNull();
    expect(getRequestArgs(endpoints.updatePlan)).toBeUndefined();
  });

  it('asks for no decision more than 2 hours before the start', async () => {
    await renderDetail({...SHORT_PLAN, startAt: '2027-01-08T20:30:00Z'});

    expect(screen.getByText('2 more needed')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Go ahead')).toBeNull();
  });
});

it.each([
  ['Only this week', false],
  ['Stop repeating', true],
])('cancels a weekly plan with "%s"', async (label, isSeriesEnded) => {
  await renderDetail({...AS_HOST, isWeekly: true}, {cancelPlan: PLAN});

  await pressButton('Cancel plan');
  fireEvent.press(screen.getByText(label));
  await pressButton('Cancel plan', within(screen.getAllByLabelText('Cancel this plan?')[0]));

  expect(getRequestArgs(endpoints.cancelPlan)).toEqual({planId, isSeriesEnded});
});

it('stops a series from its cancelled week', async () => {
  const cancelledWeek = {...AS_HOST, isWeekly: true, cancelledAt: PLAN.createdAt};
  await renderDetail(cancelledWeek, {
    cancelPlan: {...PLAN, ...cancelledWeek, isWeekly: false, version: 2},
  });

  await pressButton('Stop repeating');
  await pressButton(
    'Stop repeating',
    within(screen.getAllByLabelText('Stop this weekly plan?')[0]),
  );

  expect(getRequestArgs(endpoints.cancelPlan)).toEqual({planId, isSeriesEnded: true});
  expect(screen.queryByLabelText('Stop repeating')).toBeNull();
});

it('keeps the Host label beside an arrival status', async () => {
  await renderDetail({});

  expect(screen.getByLabelText(`${HOST.displayName} Host Running late`)).toHaveTextContent(
    /Host.*Running late/,
  );
});

it.each([
  ['its host', AS_HOST, 'Thanks for hosting!'],
  ['an attendee', {}, 'Thanks for coming!'],
  ['a host whom nobody joined', {...AS_HOST, guestCount: 1}, undefined],
  ['an outsider', OUTSIDER_FIELDS, undefined],
])('shows an ended plan to %s', async (_, overrides, expectedTitle) => {
  await renderDetail({...ENDED, ...overrides});

  expect(screen.getByText('This plan has ended')).toBeOnTheScreen();
  expect(screen.queryByText(/^Thanks/)?.props.children).toBe(expectedTitle);
});

it('hands the calendar to iOS as a signed URL, and to Android as a file', async () => {
  const url = 'https://api.nowish.test/signed-calendar.ics';
  const {platform} = await renderDetail(
    {},
    {getPlanCalendarLink: {url}, getPlanCalendar: 'BEGIN:VCALENDAR'},
  );

  await pressButton('Add to calendar');

  expect(platform.device.state.handoffs).toMatchObject([
    Platform.OS === 'ios' ? {url} : {file: {content: 'BEGIN:VCALENDAR'}},
  ]);
});

describe('the form', () => {
  const responses = {createPlan: ({pitch}) => ({...PLAN, pitch}), updatePlan: PLAN};

  it('posts an availability match with one press', async () => {
    const {platform} = await renderApp(
      {name: 'PlanForm', params: {suggestedCategory: 'nightlife'}},
      {responses},
    );

    await pressButton('Post');

    expect(getRequestArgs(endpoints.createPlan)).toMatchObject({
      category: 'nightlife',
      pitch: 'Drinks, anyone?',
      place: {name: 'Bar do Cais'},
      startAt: expect.stringContaining('T18:30'),
    });
    expect(platform.device.state.hapticEffects).toEqual(['success']);
  });

  it('drops a group that the user has left, and stays private', async () => {
    await renderApp(
      {name: 'PlanForm', params: {groupId: createId(99)}},
      {responses: {...responses, listOwnGroups: {items: [], nextCursor: null}}},
    );
    fireEvent.changeText(screen.getByLabelText('Pitch'), 'Five-a-side');

    await pressButton('Post');

    expect(getRequestArgs(endpoints.createPlan)).toMatchObject({groupId: null, audience: 'invite'});
  });

  it('picks a start in a zone whose name the device lacks', async () => {
    const zone = {timeZone: 'Europe/Unsupported', utcOffsetMin: -120};
    await renderApp(
      {name: 'PlanForm', params: {planId}},
      {
        plan: {...PLAN, ...AS_HOST, ...zone},
        responses: {...responses, reverseGeocode: {...zone, nearestName: null, city: null}},
      },
    );

    fireEvent.press(screen.getByText('Today, 16:30 UTC-2'));
    await pressButton('Tonight, 20:00');
    await pressButton('Save');

    expect(getRequestArgs(endpoints.updatePlan)).toEqual({
      planId,
      startAt: '2027-01-08T22:00:00.000Z',
    });
  });
});
