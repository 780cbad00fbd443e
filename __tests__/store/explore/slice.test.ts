import {HOUR_MS, MINUTE_MS} from '@nowish/contract';
import fc from 'fast-check';
import {clockTicked} from '../../../src/store/device/slice';
import explore, {
  pinsChanged,
  searchStarted,
  searchSucceeded,
} from '../../../src/store/explore/slice';
import {selectNextPlan} from '../../../src/store/explore/timeSelectors';
import {entitiesReceived} from '../../../src/store/requests/entities';
import {rootReducer} from '../../../src/store/rootReducer';
import {createId, NOW_MS, PLAN} from '../../support/fixtures';

const AREA = {lat: 0, lng: 0, radius: 10};

it('converges on the pins of the server, wherever a response falls among the events', () => {
  const changeArbitrary = fc.record({id: fc.constantFrom('a', 'b', 'c'), isLive: fc.boolean()});
  const changesArbitrary = fc.array(changeArbitrary, {maxLength: 6});
  fc.assert(
    fc.property(
      changesArbitrary,
      changesArbitrary,
      fc.nat(6),
      fc.nat(6),
      (missedChanges, changes, snapshotIndex, responseIndex) => {
        const serverPins = {};
        let version = 0;
        function applyChange({id, isLive}) {
          version += 1;
          if (isLive) serverPins[id] = {id, version};
          else delete serverPins[id];
          return pinsChanged({planIds: [id], pins: isLive ? [serverPins[id]] : []});
        }
        const staleEvent = applyChange({id: 'a', isLive: true});
        missedChanges.forEach(applyChange);
        const actions = changes.slice(0, snapshotIndex).map(applyChange);
        const response = searchSucceeded({
          area: AREA,
          pins: Object.values(serverPins),
          planIds: [],
        });
        actions.push(...changes.slice(snapshotIndex).map(applyChange));
        actions.splice(responseIndex, 0, response);

        const state = [staleEvent, searchStarted(), ...actions].reduce(explore.reducer, undefined);

        expect(state.pinsById).toEqual(serverPins);
      },
    ),
    {seed: 1, numRuns: 500},
  );
});

it.each([
  [10, null],
  [2, 2],
])('migrates a version 1 radius of %d km to %s', (radiusKm, expectedRadiusKm) => {
  const filters = {category: 'sports', time: 'today', radiusKm, includeFull: true};

  expect(explore.persistence.migrate({filters, loadedPlanIds: [PLAN.id]}, 1)).toEqual({
    filters: {...filters, radiusKm: expectedRadiusKm},
    loadedPlanIds: [PLAN.id],
  });
});

it.each([
  [[-HOUR_MS, 10 * MINUTE_MS], 1],
  [[-HOUR_MS, 2 * HOUR_MS], 0],
  [[-HOUR_MS, -MINUTE_MS], 1],
  [[2 * HOUR_MS, 3 * HOUR_MS], 0],
  [[4 * HOUR_MS], undefined],
])(
  'selects, of the plans that start in %j ms, number %s as the next',
  (offsetsMs, expectedIndex) => {
    const plans = offsetsMs.map((offsetMs, index) => ({
      ...PLAN,
      id: createId(index),
      startAt: new Date(NOW_MS + offsetMs).toISOString(),
    }));

    const state = [clockTicked(NOW_MS), entitiesReceived(plans)].reduce(rootReducer, undefined);

    expect(selectNextPlan(state)?.id).toBe(plans[expectedIndex]?.id);
  },
);
