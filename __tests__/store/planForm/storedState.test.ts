import planDetail from '../../../src/store/planDetail/slice';
import planForm from '../../../src/store/planForm/slice';

const RELEASED_DRAFT = {
  clientId: '00000000-0000-4000-8000-000000000001',
  changes: {
    pitch: 'Five-a-side',
    category: 'sports',
    place: {name: null, lat: 38.71, lng: -9.14, isApproximate: true},
    start: {type: 'custom', localDateTime: '2027-01-09T19:00'},
    durationMin: 60,
    capacity: 10,
    coverUrl: null,
  },
  submittedAtMs: null,
};

it.each([
  ['planForm', planForm, {drafts: {new: RELEASED_DRAFT}}],
  ['planDetail', planDetail, {hasJoinedPlan: true, safetyTipsPlanId: null}],
])('reads the %s slice as release 1 stored it', (_, {persistence}, data) => {
  expect(persistence.version).toBe(1);
  expect(persistence.schema.parse(data)).toMatchObject(data);
});
