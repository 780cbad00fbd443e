import fc from 'fast-check';
import {mergePlan} from '../../../src/store/plans/mergePlan';

function createPlan(version, attendeeIds, fields = {}) {
  return {
    id: 'plan',
    version,
    goingCount: 7,
    attendees: [...attendeeIds].map(id => ({id})),
    ...fields,
  };
}

const DETAIL_FIELDS = {arrivalStatuses: {a: 'arrived'}};

it('ends at the highest version for any order of responses', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(20), {minLength: 1}), versions => {
      const plan = versions.reduce(
        (storedPlan, version) => mergePlan(storedPlan, createPlan(version, 'a')),
        undefined,
      );
      expect(plan.version).toBe(Math.max(...versions));
    }),
    {seed: 3},
  );
});

it('retains the detail of a plan, and its identity, when a list repeats it', () => {
  const storedPlan = mergePlan(undefined, createPlan(1, 'abcdefg', DETAIL_FIELDS));
  expect(mergePlan(storedPlan, createPlan(1, 'abcde'))).toBe(storedPlan);
});

it('drops an attendee whom a block hides although the version is unchanged', () => {
  const storedPlan = mergePlan(undefined, createPlan(1, 'abcdefg', DETAIL_FIELDS));
  expect(mergePlan(storedPlan, createPlan(1, 'acdef')).attendeeIds).not.toContain('b');
});
