import {fireEvent, screen} from '@testing-library/react-native';
import {flushUpdates, renderApp} from '../../support/renderApp';
import {useFeedPlanIds} from '../../../src/components/Explore/useFeedPlanIds';
import {createId, PLAN} from '../../support/fixtures';

jest.mock('../../../src/components/Explore/useFeedPlanIds', () => ({
  useFeedPlanIds: jest.fn(
    jest.requireActual('../../../src/components/Explore/useFeedPlanIds').useFeedPlanIds,
  ),
}));

const FEED_ROUTE = {name: 'Explore', params: {screen: 'Feed'}};

it('selects a pressed tab before it renders the content of the tab', async () => {
  await renderApp({name: 'Explore'});

  fireEvent.press(screen.getByRole('tab', {name: 'Feed'}));
  expect(screen.getByRole('tab', {selected: true})).toHaveTextContent('Feed');
  expect(screen.queryByText('1 plan')).toBeNull();

  await flushUpdates();
  expect(screen.getByRole('tab', {selected: true})).toHaveTextContent('Feed');
  expect(screen.getByText('1 plan')).toBeOnTheScreen();
});

it('selects a pressed chip before it searches, and applies consecutive presses in order', async () => {
  const {requestNames} = await renderApp(FEED_ROUTE);
  requestNames.length = 0;

  for (const name of ['Coffee', 'Sports']) fireEvent.press(screen.getByRole('radio', {name}));
  expect(screen.getByRole('radio', {checked: true})).toHaveAccessibleName('Sports');
  expect(requestNames).toEqual([]);

  await flushUpdates();
  expect(screen.getByRole('radio', {checked: true})).toHaveAccessibleName('Sports');
  expect(requestNames).toContain('listNearbyPlans');
});

it.each([
  ['Filters', 'Any time', 'Today'],
  ['Your profile', 'Hosting', 'Going'],
])('deselects a chip of %s in the render that selects another', async (buttonName, ...names) => {
  await renderApp(FEED_ROUTE);
  fireEvent.press(screen.getByRole('button', {name: buttonName}));
  await flushUpdates();
  const [previousChip, pressedChip] = names.map(name => screen.getByRole('radio', {name}));

  fireEvent.press(pressedChip);
  expect(pressedChip).toBeChecked();
  expect(previousChip).not.toBeChecked();

  await flushUpdates();
  expect(pressedChip).toBeChecked();
});

it('retains a screen that opens between the press of a tab and its navigation', async () => {
  await renderApp({name: 'Explore'});

  fireEvent.press(screen.getByRole('tab', {name: 'Feed'}));
  fireEvent.press(screen.getByRole('button', {name: 'Create plan'}));
  await flushUpdates();

  expect(screen.getByRole('button', {name: 'Post'})).toBeOnTheScreen();
});

it('passes a posted plan to the feed in the first render, which cannot be interrupted', async () => {
  const postedPlan = {...PLAN, id: createId(900)};
  const {emitServerEvent} = await renderApp(FEED_ROUTE, {
    responses: {listPlansByIds: {items: [postedPlan]}},
  });
  useFeedPlanIds.mockClear();

  await emitServerEvent('plans_changed', {planIds: [postedPlan.id]});

  expect(useFeedPlanIds).toHaveNthReturnedWith(1, [PLAN.id, postedPlan.id]);
});
