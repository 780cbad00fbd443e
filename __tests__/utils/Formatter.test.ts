import {createI18n} from '../../src/i18n';
import Formatter from '../../src/utils/Formatter';

const LISBON_DEVICE = {
  languageTags: ['en-PT'],
  countryCode: 'PT',
  timeZone: 'Europe/Lisbon',
  uses24HourClock: true,
};
const NEW_YORK_DEVICE = {
  languageTags: ['en-US'],
  countryCode: 'US',
  timeZone: 'America/New_York',
  uses24HourClock: false,
};

function createFormatter(deviceLocale = LISBON_DEVICE, language = 'en') {
  return new Formatter(createI18n(language).t, language, deviceLocale);
}

function createSchedule(startAt) {
  return {startAt, durationMin: 120, timeZone: 'Europe/Lisbon'};
}

it.each([
  ['2027-01-07T23:30Z', '2027-01-08T00:30Z', 'Tomorrow, 00:30'],
  ['2027-01-08T00:30Z', '2027-01-08T23:30Z', 'Today, 23:30'],
  ['2027-01-08T00:30Z', '2027-01-07T23:30Z', 'Yesterday, 23:30'],
  ['2027-01-07T12:00Z', '2027-01-09T10:00Z', 'Sat, 10:00'],
  ['2027-01-07T12:00Z', '2027-01-14T10:00Z', '14 Jan, 10:00'],
])('at %s labels a start of %s as "%s"', (now, startAt, expectedLabel) => {
  const formatter = createFormatter({...LISBON_DEVICE, languageTags: ['en-GB']});
  expect(formatter.formatPlanStart(createSchedule(startAt), Date.parse(now))).toBe(expectedLabel);
});

it('shows a Lisbon plan in Lisbon time, with the zone, on a 12-hour device in New York', () => {
  expect(
    createFormatter(NEW_YORK_DEVICE).formatPlanTimeRange(createSchedule('2027-07-01T18:00Z')),
  ).toBe('7:00\u00a0PM–9:00\u00a0PM Lisbon time');
});

it('ends a 120-minute plan 3 clock hours later across the start of daylight saving', () => {
  expect(createFormatter().formatPlanTimeRange(createSchedule('2027-03-28T00:30Z'))).toBe(
    '00:30–03:30',
  );
});

it.each([
  ['UY', '1.6 km'],
  ['CA', '1.6 km'],
  ['US', '1.0 mi'],
  ['GB', '1.0 mi'],
  ['LR', '1.0 mi'],
  ['MM', '1.0 mi'],
])('formats 1.61 km in region %s as %s', (countryCode, expectedLabel) => {
  expect(createFormatter({...NEW_YORK_DEVICE, countryCode}).formatDistance(1.61)).toBe(
    expectedLabel,
  );
});

it('uses the decimal separator of the app language', () => {
  expect(createFormatter(LISBON_DEVICE, 'pt').formatDistance(1.5)).toBe('1,5 km');
});

it.each([
  [25, '25 min'],
  [60, '1 h'],
  [90, '90 min'],
  [170, '3 h'],
])('approximates %i minutes as %s', (minutes, expectedLabel) => {
  expect(createFormatter().formatApproximateDuration(minutes)).toBe(expectedLabel);
});

it.each([
  ['2027-01-07T01:00Z', '2027-01-08T23:00Z', '1 day'],
  ['2027-01-07T23:00Z', '2027-01-09T01:00Z', '2 days'],
  ['2027-01-07T23:00Z', '2027-01-08T02:00Z', '3 h'],
  // This day has 25 hours in Lisbon.
  ['2027-10-30T23:00Z', '2027-10-31T23:45Z', '25 h'],
])('at %s counts down to %s as "%s"', (now, startAt, expectedLabel) => {
  expect(createFormatter().formatTimeUntilStart(createSchedule(startAt), Date.parse(now))).toBe(
    expectedLabel,
  );
});

it.each([
  [120, 'Sat, 00:30–02:30 UTC+2'],
  [345, 'Sat, 04:15–06:15 UTC+5:45'],
])(
  'uses an offset of %i minutes for a zone name that the device lacks',
  (utcOffsetMin, expectedLabel) => {
    const plan = {...createSchedule('2027-01-08T22:30Z'), timeZone: 'Unsupported', utcOffsetMin};

    expect(createFormatter().formatPlanSchedule(plan, Date.parse('2027-01-06T12:00Z'))).toBe(
      expectedLabel,
    );
  },
);

it('counts down in hours and minutes with isExact', () => {
  const schedule = createSchedule('2027-01-08T20:00Z');
  expect(
    createFormatter().formatTimeUntilStart(schedule, Date.parse('2027-01-08T17:30Z'), {
      isExact: true,
    }),
  ).toBe('2 h 30 min');
});
