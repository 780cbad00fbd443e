import {act, fireEvent, screen} from '@testing-library/react-native';
import CategoryChips from '../../../src/components/Explore/CategoryChips';
import ApiClient from '../../../src/services/ApiClient';
import ApiError from '../../../src/services/ApiError';
import HttpTransport from '../../../src/services/HttpTransport';
import {convertToPin} from '../../../src/store/explore/pins';
import {createId, PLAN} from '../../support/fixtures';
import {flushUpdates, renderApp} from '../../support/renderApp';

const EMPTY_PAGE = {items: [], nextCursor: null};

function createPlan(index, overrides?) {
  return {
    ...PLAN,
    id: createId(900 + index),
    pitch: `Plan number ${index}`,
    rsvpState: null,
    ...overrides,
  };
}

async function renderExplore(tabName, plans, pageSize = plans.length) {
  const app = await renderApp(
    {name: 'Explore', params: {screen: tabName}},
    {
      responses: {
        listNearbyPlans: {items: plans.slice(0, pageSize), nextCursor: null},
        listPlanPins: {items: plans.map(convertToPin)},
        listOwnPlans: EMPTY_PAGE,
        listChats: EMPTY_PAGE,
      },
    },
  );
  function emitPlanChange(plan) {
    const pins = plan.cancelledAt ? [] : [convertToPin(plan)];
    return app.emitServerEvent('plans_changed', {
      planIds: [plan.id],
      pins,
      plans: [plan],
      unavailablePlanIds: [],
    });
  }
  return {...app, emitPlanChange};
}

async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, {name}));
  await flushUpdates();
}

it('groups the feed by calendar day', async () => {
  const starts = ['08T17:30', '08T18:20', '08T21:00', '09T01:00', '10T12:00'];
  await renderExplore(
    'Feed',
    starts.map((start, index) => createPlan(index, {startAt: `2027-01-${start}:00.000Z`})),
  );

  const headings = screen.getAllByRole('heading').map(({props}) => props.children);
  expect(headings).toEqual(['Now', 'Later today', 'Tomorrow', 'Sunday']);
  for (const text of ['Until 19:30', 'In 20 min', '21:00'])
    expect(screen.getByText(text)).toBeOnTheScreen();
});

it.each([
  [{startAt: '2027-01-08T17:30:00.000Z'}, 'Coffee plan, Now, 2 going'],
  [{startAt: '2027-01-09T01:00:00.000Z'}, 'Coffee plan, 01:00, 2 going'],
  [
    {startAt: '2027-01-10T12:00:00.000Z', accessLevel: 'summary'},
    'Coffee plan, Sun, 2 going, Ask to join',
  ],
])('labels the pin of a plan with %j', async (overrides, expectedLabel) => {
  await renderExplore('Map', [createPlan(1, overrides)]);

  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

it('shows the cards of a chip in the render of its press, with no request', async () => {
  const {requestNames} = await renderExplore('Feed', [
    createPlan(1),
    createPlan(2, {category: 'sports'}),
  ]);
  requestNames.length = 0;

  fireEvent.press(screen.getByRole('radio', {name: 'Sports'}));

  expect(screen.queryByText('Plan number 1')).toBeNull();
  expect(screen.getByText('Plan number 2')).toBeOnTheScreen();
  await flushUpdates();
  expect(requestNames).toEqual([]);
});

it.each(['Map', 'Feed'])(
  'names the filter that empties the %s tab, and clears it with no request',
  async tabName => {
    const {requestNames} = await renderExplore(tabName, [createPlan(1)]);
    requestNames.length = 0;

    await pressControl('radio', 'Sports');
    expect(screen.getByText('No plans for “Sports”')).toBeOnTheScreen();
    await pressControl('button', 'Clear filter');

    expect(screen.getByRole('radio', {name: 'All'})).toBeChecked();
    expect(requestNames).toEqual([]);
  },
);

it('filters the pins offline, and counts the plans of a spot that it cannot list', async () => {
  const laterPlans = [2, 3].map(index => createPlan(index, {startAt: '2027-01-10T12:00:00.000Z'}));
  const {platform} = await renderExplore('Map', laterPlans, 1);
  const error = new ApiError({code: 'NETWORK_ERROR', message: 'No connection'});
  jest.mocked(ApiClient.prototype.request).mockRejectedValue(error);
  jest.mocked(HttpTransport.prototype.send).mockRejectedValue(error);
  act(() => platform.device.setState({isConnected: false}));
  await flushUpdates();

  fireEvent.press(screen.getByLabelText('2 plans, Coffee'));
  for (const text of ['2 plans here', 'Plan number 2', 'Plans will load once you’re back online.'])
    expect(screen.getByText(text)).toBeOnTheScreen();
  fireEvent.press(screen.getAllByRole('button', {name: 'Close'}).at(-1));
  await flushUpdates();
  await pressControl('button', 'Filters');
  await pressControl('radio', 'Now');

  expect(screen.queryByLabelText('2 plans, Coffee', {includeHiddenElements: true})).toBeNull();
});

it('offers the full plans when the area has no other', async () => {
  await renderExplore('Feed', [createPlan(1, {capacity: 2})]);

  await pressControl('button', 'Show full plans');

  expect(screen.getByText('Plan number 1')).toBeOnTheScreen();
});

it('keeps the list of a spot current with no request', async () => {
  const {emitPlanChange, requestNames} = await renderExplore('Map', [createPlan(1), createPlan(2)]);
  expect(requestNames).not.toContain('listNearbyPeople');
  requestNames.length = 0;
  fireEvent.press(screen.getByLabelText('2 plans, Coffee, 2 now'));

  await emitPlanChange(createPlan(3));
  expect(screen.getByText('3 plans here')).toBeOnTheScreen();
  await emitPlanChange(createPlan(1, {version: 2, cancelledAt: PLAN.createdAt}));
  await emitPlanChange(createPlan(2, {version: 2, goingCount: 3}));

  expect(screen.queryByText('Plan number 1')).toBeNull();
  for (const text of ['2 plans here', 'Plan number 3', '3 going'])
    expect(screen.getByText(text)).toBeOnTheScreen();
  expect(requestNames).toEqual([]);
});

it('does not render the chips again when a plan opens over them', async () => {
  const plan = createPlan(1);
  await renderExplore('Feed', [plan]);
  const {props} = screen.UNSAFE_getByType(CategoryChips);

  fireEvent.press(screen.getByText(plan.pitch, {exact: false}));
  await flushUpdates();

  expect(screen.getByLabelText('Back')).toBeOnTheScreen();
  expect(screen.UNSAFE_getByType(CategoryChips).props).toBe(props);
});
