import {DAY_MS, HOUR_MS, isStartTimeAllowed, MINUTE_MS} from '@nowish/contract';
import fc from 'fast-check';
import {DateTime} from 'luxon';
import {
  getInitialCustomStart,
  getNextOccurrence,
  getSelectableDays,
  getTonightStart,
  resolveStartMs,
  setWallClock,
} from '../../../src/store/planForm/startRules';
import {planFormValuesSchema} from '../../../src/types/PlanFormValues';

const NOW_MS = Date.parse('2027-07-07T12:00:00Z');
const instantArbitrary = fc
  .integer({min: 0, max: 2 * 365 * 24 * 60})
  .map(minutes => NOW_MS + minutes * MINUTE_MS);
const timeZoneArbitrary = fc.constantFrom(
  'Europe/Lisbon',
  'America/New_York',
  'America/Santiago',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
);

function createCustomStart(localDateTime: string) {
  return {type: 'custom', localDateTime} as const;
}

describe('resolveStartMs', () => {
  it.each([0, 30, 60])('adds an offset of %i minutes to the time of the submission', offsetMin => {
    expect(resolveStartMs({type: 'relative', offsetMin}, 'Asia/Tokyo', NOW_MS)).toBe(
      NOW_MS + offsetMin * MINUTE_MS,
    );
  });

  it.each([
    ['2027-07-08T19:00', 'Europe/Lisbon', '2027-07-08T18:00:00Z'],
    ['2027-07-08T19:00', 'America/New_York', '2027-07-08T23:00:00Z'],
    ['2027-07-08T00:30', 'Pacific/Kiritimati', '2027-07-07T10:30:00Z'],
    // 02:30 does not exist on this day, so the start moves forward by the daylight-saving hour.
    ['2027-03-14T02:30', 'America/New_York', '2027-03-14T07:30:00Z'],
  ])('resolves %s in %s to %s', (localDateTime, timeZone, expectedInstant) => {
    expect(resolveStartMs(createCustomStart(localDateTime), timeZone, NOW_MS)).toBe(
      Date.parse(expectedInstant),
    );
  });
});

describe('custom start', () => {
  it('retains the time when the day changes, and the day when the time changes', () => {
    const start = createCustomStart('2027-01-31T19:15');

    expect(setWallClock(start, {year: 2027, month: 2, day: 1})).toEqual(
      createCustomStart('2027-02-01T19:15'),
    );
    expect(setWallClock(start, {hour: 0, minute: 0})).toEqual(
      createCustomStart('2027-01-31T00:00'),
    );
  });

  it('offers 8 calendar days, starting with today in the time zone of the place', () => {
    const dates = getSelectableDays('Pacific/Kiritimati', NOW_MS).map(day => day.toISODate());

    expect(dates).toHaveLength(8);
    expect([dates[0], dates[7]]).toEqual(['2027-07-08', '2027-07-15']);
  });

  it('offers consecutive dates across a daylight-saving change at midnight', () => {
    const days = getSelectableDays('America/Nuuk', Date.parse('2027-03-23T01:30Z'));

    expect(days.map(({day}) => day)).toEqual([22, 23, 24, 25, 26, 27, 28, 29]);
  });

  it.each([
    ['02:00', '2027-01-07T20:00'],
    ['19:29', '2027-01-07T20:00'],
    ['19:45', '2027-01-07T21:00'],
    ['23:10', '2027-01-08T00:00'],
  ])('at %s offers %s as tonight', (time, expectedLocalDateTime) => {
    expect(getTonightStart('Europe/Lisbon', Date.parse(`2027-01-07T${time}Z`))).toEqual(
      createCustomStart(expectedLocalDateTime),
    );
  });

  it('initially is an allowed start that a stored draft accepts', () => {
    fc.assert(
      fc.property(timeZoneArbitrary, instantArbitrary, (timeZone, nowMs) => {
        const start = getInitialCustomStart(timeZone, nowMs);

        expect(isStartTimeAllowed(resolveStartMs(start, timeZone, nowMs), nowMs)).toBe(true);
        expect(planFormValuesSchema.shape.start.parse(start)).toEqual(start);
      }),
      {seed: 1},
    );
  });
});

describe('getNextOccurrence', () => {
  it.each([
    ['later today', '2027-06-30T18:00:00Z', '2027-07-07T19:00'],
    ['earlier today', '2027-07-07T08:00:00Z', '2027-07-14T09:00'],
    ['a weekday that has passed', '2027-07-05T18:00:00Z', '2027-07-12T19:00'],
    ['before a daylight-saving change', '2027-01-09T19:00:00Z', '2027-07-10T19:00'],
  ])(
    'retains the weekday and wall-clock time of a start %s',
    (_, startAt, expectedLocalDateTime) => {
      expect(getNextOccurrence({startAt, timeZone: 'Europe/Lisbon'}, NOW_MS)).toEqual(
        createCustomStart(expectedLocalDateTime),
      );
    },
  );

  it('is in the next week, with the weekday and time of the plan', () => {
    fc.assert(
      fc.property(
        timeZoneArbitrary,
        instantArbitrary,
        instantArbitrary,
        (timeZone, startMs, nowMs) => {
          const start = getNextOccurrence(
            {startAt: new Date(startMs).toISOString(), timeZone},
            nowMs,
          );
          const delayMs = resolveStartMs(start, timeZone, nowMs) - nowMs;

          expect(delayMs).toBeGreaterThan(0);
          expect(delayMs).toBeLessThanOrEqual(7 * DAY_MS + HOUR_MS);
          expect(DateTime.fromISO(start.localDateTime, {zone: 'utc'}).toFormat('c HH:mm')).toBe(
            DateTime.fromMillis(startMs, {zone: timeZone}).toFormat('c HH:mm'),
          );
        },
      ),
      {seed: 1},
    );
  });
});
