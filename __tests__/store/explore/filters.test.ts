import {getStartRange, isInStartRange} from '../../../src/store/explore/filters';

// 12 June 2030 is a Wednesday.
it.each([
  ['any', '12T18:05', '19T18:00', true],
  ['now', '12T18:05', '12T17:45', true],
  ['now', '12T18:05', '12T18:35', true],
  ['now', '12T18:05', '12T18:45', false],
  ['today', '12T18:05', '13T04:59', true],
  ['today', '12T18:05', '13T05:00', false],
  ['today', '12T00:30', '11T23:30', true],
  ['today', '12T00:30', '12T23:30', true],
  ['tomorrow', '12T23:30', '12T23:59', false],
  ['tomorrow', '12T23:30', '13T00:30', true],
  ['tomorrow', '12T23:30', '14T04:59', true],
  ['tomorrow', '12T23:30', '14T05:00', false],
  ['week', '12T18:05', '17T04:59', true],
  ['week', '12T18:05', '17T05:00', false],
])('time filter %s at %s matches a start at %s: %s', (time, now, start, isExpected) => {
  const range = getStartRange(time, Date.parse(`2030-06-${now}-03:00`), 'America/Montevideo');
  // The API returns every timestamp in UTC.
  const startAt = new Date(`2030-06-${start}-03:00`).toISOString();

  expect(isInStartRange({startAt}, range)).toBe(isExpected);
});

it('ends today at 05:00 local time across a daylight-saving change', () => {
  expect(getStartRange('today', Date.parse('2030-03-30T20:00Z'), 'Europe/Lisbon')).toEqual({
    startsBefore: '2030-03-31T04:00:00.000Z',
  });
});
