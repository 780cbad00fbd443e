import {endpoints, OUTSIDER_FIELDS} from '@nowish/contract';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {Modal, Platform} from 'react-native';
import ApiClient from '../../../src/services/ApiClient';
import ApiError from '../../../src/services/ApiError';
import {createId, GROUP, PLAN, VIEWER} from '../../support/fixtures';
import {flushUpdates, renderApp} from '../../support/renderApp';

const planId = PLAN.id;
const HOSTED_PLAN = {...PLAN, hostId: VIEWER.id, host: VIEWER};

async function pressButton(name) {
  fireEvent.press(screen.getAllByText(name).at(-1));
  await flushUpdates();
}

/** Returns a stub that answers with each of `responses` in turn. A string is a failure's code and message. */
function createResponseSequence(...responses) {
  return () => {
    const response = responses.length > 1 ? responses.shift() : responses[0];
    if (typeof response === 'string')
      throw new ApiError({code: response as never, message: response});
    return response;
  };
}

it('reopens a sheet without its earlier failure, and offers no Retry for a permanent one', async () => {
  await renderApp(
    {name: 'PlanDetail', params: {planId, action: 'leave'}},
    {responses: {leavePlan: createResponseSequence('TIMEOUT', 'NOT_FOUND')}},
  );
  await pressButton('Leave plan');
  expect(screen.getByText('Retry')).toBeOnTheScreen();

  await pressButton('I’m still going');
  await pressButton('Leave');
  expect(screen.queryByText('TIMEOUT')).toBeNull();

  await pressButton('Leave plan');
  expect(screen.getByText('NOT_FOUND')).toBeOnTheScreen();
  expect(screen.queryByText('Retry')).toBeNull();
});

it('retries Post again unchanged after a lost response has given the source plan a successor', async () => {
  const plan = {...HOSTED_PLAN, isWeekly: true, cancelledAt: PLAN.createdAt};
  const successor = {...plan, id: createId(50), cancelledAt: null, previousPlanId: planId};
  const {requestNames, emitServerEvent} = await renderApp(
    {name: 'PlanForm', params: {repostPlanId: planId}},
    {plan, responses: {createPlan: createResponseSequence('TIMEOUT', successor)}},
  );
  await pressButton('Post');
  await emitServerEvent('rsvp_changed', {planId, plan: {...plan, hasSuccessor: true, version: 2}});
  expect(screen.getByText('Invite the same people')).toBeOnTheScreen();

  await pressButton('Retry');

  expect(requestNames).not.toContain('updatePlan');
  expect(screen.getByText('You’re hosting')).toBeOnTheScreen();
});

it('replaces a link whose reset had a lost response', async () => {
  const links = ['old', 'new'].map(token => ({url: `https://nowish.test/i/${token}`}));
  await renderApp(
    {name: 'PlanDetail', params: {planId}},
    {
      plan: {...HOSTED_PLAN, goingCount: 1},
      responses: {
        createPlanLink: createResponseSequence(...links),
        resetPlanLink: createResponseSequence('TIMEOUT'),
      },
    },
  );

  for (const name of ['Share this plan', 'Reset link', 'Reset link', 'Keep it'])
    await pressButton(name);

  expect(screen.getByText('nowish.test/i/new')).toBeOnTheScreen();
});

it('sets the alert of an invitation with no request that could take a seat', async () => {
  const plan = {...PLAN, ...OUTSIDER_FIELDS, goingCount: 4};
  const {requestNames} = await renderApp(
    {name: 'Invitation', params: {token: 'a'.repeat(22)}},
    {plan: {...plan, goingCount: 3}, responses: {getInvitation: {plan, group: null}}},
  );

  await pressButton('Tell me if a spot opens');

  expect(requestNames.filter(name => /^(accept|create)/.test(name))).toEqual([
    'createInvitationCapacityAlert',
  ]);
  expect(screen.getByText('Join')).toBeOnTheScreen();
});

it('withdraws the Retry of a join once its event arrives', async () => {
  const {emitServerEvent} = await renderApp(
    {name: 'PlanDetail', params: {planId}},
    {plan: {...PLAN, ...OUTSIDER_FIELDS}, responses: {joinPlan: createResponseSequence('TIMEOUT')}},
  );
  await pressButton('Join');
  expect(screen.getByText('Retry')).toBeOnTheScreen();

  await emitServerEvent('rsvp_changed', {planId, plan: {...PLAN, version: PLAN.version + 1}});

  expect(screen.queryByText('Retry')).toBeNull();
});

it('leaves a group on Retry after a lost response', async () => {
  await renderApp(
    {name: 'Group', params: {groupId: GROUP.id}},
    {responses: {leaveGroup: createResponseSequence('TIMEOUT', 'NOT_FOUND')}},
  );

  for (const name of ['Leave group', 'Leave group', 'Retry']) await pressButton(name);

  expect(screen.queryByText(/^Leave “/)).toBeNull();
});

it('posts to a group that is newer than the cached list of groups', async () => {
  const group = {...GROUP, id: createId(51), name: 'Quiz team', ownerId: VIEWER.id};
  const createGroup = jest.fn(() => group);
  await renderApp(
    {name: 'Profile', params: {userId: VIEWER.id}},
    {
      responses: {
        createGroup,
        getGroup: group,
        listOwnGroups: () => ({
          items: createGroup.mock.calls.length > 0 ? [group] : [],
          nextCursor: null,
        }),
        createPlan: createResponseSequence('TIMEOUT'),
      },
    },
  );
  await pressButton('New group');
  fireEvent.changeText(screen.getByLabelText('Group name'), group.name);
  await pressButton('Create group');
  if (Platform.OS === 'ios') act(() => screen.UNSAFE_getByType(Modal).props.onDismiss());
  await pressButton('Post to this group');
  fireEvent.changeText(screen.getByLabelText('Pitch'), 'Quiz night');

  await pressButton('Post');

  expect(ApiClient.prototype.request).toHaveBeenCalledWith(
    endpoints.createPlan,
    expect.objectContaining({groupId: group.id}),
  );
});
