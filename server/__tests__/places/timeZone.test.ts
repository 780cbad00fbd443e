import {getUtcOffsetMin} from '../../src/modules/places/timeZone';

it('changes the offset at the millisecond of a transition, in either direction', () => {
  const transitionMs = Date.parse('2030-03-31T01:00:00Z');

  const offsets = [-1, 0, -1].map(deltaMs =>
    getUtcOffsetMin('Europe/Lisbon', new Date(transitionMs + deltaMs)),
  );

  expect(offsets).toEqual([0, 60, 0]);
});
