import {getPeriodEnds} from '../../../src/store/availability/rules';

it.each([
  ['2027-01-08T18:00Z', '2027-01-09T05:00Z', true],
  ['2027-01-09T01:30Z', '2027-01-09T05:00Z', true],
  ['2027-01-08T16:00Z', '2027-01-09T03:59Z', true],
  ['2027-01-08T10:00Z', '2027-01-08T21:59Z', false],
  // Lisbon's clocks advance by an hour during this night.
  ['2027-03-27T20:00Z', '2027-03-28T04:00Z', true],
])('ends the long period that starts at %s at %s', (now, expectedEnd, isTonight) => {
  expect(getPeriodEnds(Date.parse(now), 'Europe/Lisbon')).toMatchObject({
    longEndMs: Date.parse(expectedEnd),
    isTonight,
  });
});
