import fc from 'fast-check';
import {IANAZone} from 'luxon';
import {getUtcOffsetMin} from '../../src/modules/places/timeZone';

it('changes the offset at the millisecond of a transition, in either direction', () => {
  const transitionMs = Date.parse('2030-03-31T01:00:00Z');

  const offsets = [-1, 0, -1].map(deltaMs =>
    getUtcOffsetMin('Europe/Lisbon', new Date(transitionMs + deltaMs)),
  );

  expect(offsets).toEqual([0, 60, 0]);
});

it("equals Luxon's offset for any zone and time", () => {
  const zone = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
  const time = fc.date({
    min: new Date('2026-01-01'),
    max: new Date('2030-01-01'),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(zone, time, (timeZone, date) => {
      expect(getUtcOffsetMin(timeZone, date)).toBe(
        IANAZone.create(timeZone).offset(date.getTime()),
      );
    }),
    {seed: 1, numRuns: 2000},
  );
});
