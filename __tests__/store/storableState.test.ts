import {DAY_MS} from '@nowish/contract';
import {clockTicked} from '../../src/store/device/slice';
import {selectStorableState} from '../../src/store/storableState';
import {entitiesReceived} from '../../src/store/requests/entities';
import {rootReducer} from '../../src/store/rootReducer';
import {createId, NOW_MS, PLAN} from '../support/fixtures';

it('stores the 200 latest of 500 own plans', () => {
  const plans = Array.from({length: 500}, (_, index) => ({
    ...PLAN,
    id: createId(index),
    startAt: new Date(NOW_MS + (index - 500) * DAY_MS).toISOString(),
  }));

  const state = rootReducer(undefined, clockTicked(NOW_MS));

  const {byId} = selectStorableState(rootReducer(state, entitiesReceived(plans))).plans;

  expect(Object.keys(byId).sort()).toEqual(plans.slice(300).map(({id}) => id));
});

it('changes no stored field when a plan that is not stored arrives', () => {
  const state = rootReducer(undefined, entitiesReceived([PLAN]));
  const expectedState = selectStorableState(state);
  const otherPlan = {...PLAN, id: createId(99), rsvpState: null};

  const {plans, users} = selectStorableState(rootReducer(state, entitiesReceived([otherPlan])));

  expect(plans.byId).toBe(expectedState.plans.byId);
  expect(users.byId).toBe(expectedState.users.byId);
});
