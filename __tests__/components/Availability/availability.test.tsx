import {act, fireEvent, screen} from '@testing-library/react-native';
import {CITY, CURRENT_USER} from '../../support/fixtures';
import {flushUpdates, renderApp} from '../../support/renderApp';

const EMPTY_PAGE = {items: [], nextCursor: null};
const EMPTY_AREA = {
  listNearbyPlans: EMPTY_PAGE,
  listPlanPins: EMPTY_PAGE,
  listOwnPlans: EMPTY_PAGE,
  listChats: EMPTY_PAGE,
};
const AVAILABILITY = {
  categories: ['sports'],
  endsAt: '2027-01-08T18:01:00.000Z',
  lat: CITY.lat,
  lng: CITY.lng,
};
const FREE_USER = {...CURRENT_USER, availability: AVAILABILITY};

function createCounts(totalCount, categoryCounts) {
  return {
    totalCount,
    categoryCounts: {coffee: 0, nightlife: 0, sports: 0, other: 0, ...categoryCounts},
  };
}

async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, {name}));
  await flushUpdates();
}

it('turns on for the chosen categories until 05:00 at the rounded position, and off again', async () => {
  const setAvailability = jest.fn(availability => ({...CURRENT_USER, availability, version: 2}));
  await renderApp({name: 'Explore'}, {responses: {setAvailability}});

  await pressControl('button', 'I’m free');
  await pressControl('checkbox', /Nightlife/);
  await pressControl('radio', 'Tonight');
  await pressControl('button', 'I’m free until 05:00');

  expect(setAvailability.mock.calls).toEqual([
    [
      {
        categories: ['coffee', 'sports', 'other'],
        endsAt: '2027-01-09T05:00:00.000Z',
        lat: 38.71,
        lng: -9.14,
      },
    ],
  ]);
  expect(screen.getByText('You’re free until 05:00')).toBeOnTheScreen();
  await pressControl('button', 'Turn off I’m free');
  expect(screen.queryByText(/You’re free/)).toBeNull();
});

it('cannot be turned on with no category', async () => {
  await renderApp({name: 'Explore'});
  await pressControl('button', 'I’m free');

  for (const name of [/Coffee/, /Nightlife/, /Sports/, /Other/])
    await pressControl('checkbox', name);

  expect(screen.getByRole('button', {name: 'Choose at least one category'})).toBeDisabled();
});

it('shows live counts with no request', async () => {
  const {emitServerEvent, requestNames} = await renderApp({name: 'Explore'});

  await emitServerEvent('availability_changed', createCounts(4, {coffee: 3, sports: 1}));

  expect(screen.getByRole('button', {name: 'I’m free, 4 free nearby'})).toBeOnTheScreen();
  expect(requestNames).not.toContain('getAvailabilityCounts');
});

it('offers a match only in a category of the user, and ends by the clock', async () => {
  const {emitServerEvent} = await renderApp(
    {name: 'Explore'},
    {user: FREE_USER, responses: EMPTY_AREA},
  );

  await emitServerEvent('availability_changed', createCounts(3, {coffee: 3}));
  expect(screen.queryByRole('button', {name: 'Plan it'})).toBeNull();
  await emitServerEvent('availability_changed', createCounts(4, {coffee: 3, sports: 1}));
  expect(screen.getByText('1 person near you is free for sports')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Plan it'})).toBeOnTheScreen();

  await act(() => jest.advanceTimersByTimeAsync(60_000));
  expect(screen.queryByText(/You’re free/)).toBeNull();
});

it('opens a filled-in Create plan for a match that has no plan', async () => {
  await renderApp(
    {name: 'AvailabilityMatch', params: {category: 'sports'}},
    {user: FREE_USER, responses: EMPTY_AREA},
  );

  expect(screen.getByRole('radio', {name: 'Sports'})).toBeChecked();
  expect(screen.getByLabelText('Pitch').props.value).not.toBe('');
});

it('suggests a place near the free people while Explore shows another city', async () => {
  const searchPlaces = jest.fn(() => EMPTY_PAGE);
  await renderApp(
    {name: 'PlanForm', params: {suggestedCategory: 'sports'}},
    {
      user: {...FREE_USER, city: {...CITY, name: 'Porto', lat: 41.15, lng: -8.61}},
      responses: {...EMPTY_AREA, searchPlaces},
    },
  );

  expect(searchPlaces.mock.lastCall[0].lat).toBeCloseTo(CITY.lat, 1);
});
