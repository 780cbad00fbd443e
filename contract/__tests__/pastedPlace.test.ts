import fc from 'fast-check';
import {parsePastedPlace} from '../src';

const POINT = {status: 'located', lat: expect.closeTo(38.7107, 4), lng: expect.closeTo(-9.1421, 4)};
const GOOGLE_PLACE =
  'https://www.google.com/maps/place/Caf%C3%A9+A+Brasileira/@38.72,-9.15,17z/data=!4m14!1m7!3m6!1s0x1:0x2!2sOther!8m2!3d38.69!4d-9.2!3m5!1s0x3:0x4!8m2!3d38.7107!4d-9.1421!16s%2Fm%2F02?entry=ttu';

it.each([
  '38.7107, -9.1421',
  ' (38.7107 −9.1421) ',
  '38,7107, -9,1421',
  '38,7107,-9,1421',
  '38,7107; -9,1421',
  '38.7107° N, 9.1421° W',
  '38,7107º N 9,1421º O',
  '38.7107°, -9.1421°',
  'N38.7107 W9.1421',
  `38°42'38.5"N 9°08'31.6"W`,
  '38° 42′ 38,5″ N, 9° 8′ 31,6″ W',
  "38°42.642'N, 9°8.526'W",
  'N 38° 42.642 W 009° 08.526',
  "38°42.642' -9°8.526'",
  'We are at 38.7107, -9.1421. Come by 18.30!',
  'geo:38.7107,-9.1421',
  'geo:38.7107,-9.1421,40;u=35?z=17',
  'geo:0,0?q=38.7107,-9.1421',
  'https://www.google.com/maps/@38.7107,-9.1421,17z',
  'https://maps.google.com/?q=38.7107%2C-9.1421&ll=38.8,-9.2',
  'maps.google.com/maps?q=loc:38.7107,-9.1421',
  'https://www.google.pt/maps/search/38.7107,+-9.1421?entry=tts',
  'https://www.google.com/maps/search/?api=1&query=38.7107%2C-9.1421',
  'https://www.google.com/maps/dir/?api=1&origin=38.8,-9.2&destination=38.7107,-9.1421',
  'https://www.google.com/maps/dir/38.8,-9.2/38.7107,-9.1421/@38.75,-9.17,13z',
  "https://www.google.com/maps/place/38%C2%B042'38.5%22N+9%C2%B008'31.6%22W/@38.72,-9.15,17z",
  'https://www.openstreetmap.org/?mlat=38.7107&mlon=-9.1421#map=15/38.72/-9.15',
  'https://www.openstreetmap.org/#map=19/38.7107/-9.1421',
  'https://www.openstreetmap.org/directions?route=38.8%2C-9.2%3B38.7107%2C-9.1421#map=9/38/-9',
  'https://waze.com/ul?ll=38.7107%2C-9.1421&navigate=yes',
  'https://www.waze.com/live-map/directions?from=ll.38.8%2C-9.2&to=ll.38.7107%2C-9.1421',
  '38.7107, -9.1421 https://maps.app.goo.gl/abc123',
])('reads the point of %s', text => {
  expect(parsePastedPlace(text)).toEqual({...POINT, name: null});
});

it.each([
  GOOGLE_PLACE,
  `Vamos aqui? «${GOOGLE_PLACE}» às 18`,
  `Menu: https://example.org/menu Map: ${GOOGLE_PLACE}`,
  'https://www.google.com/maps/dir/Belem/Caf%C3%A9+A+Brasileira/@38.7,-9.17,14z/data=!4m13!1m5!2m2!1d-9.2!2d38.69!1m5!2m2!1d-9.1421!2d38.7107',
  'geo:38.8,-9.2?q=38.7107,-9.1421(Caf%C3%A9+A+Brasileira)',
  'geo:38.7107,-9.1421?q=Caf%C3%A9%20A%20Brasileira',
  '(see https://maps.apple.com/?address=Rua%20Garrett%20120&q=Caf%C3%A9%20A%20Brasileira&sll=38.8,-9.2&ll=38.7107,-9.1421).',
  'https://maps.apple.com/place?coordinate=38.7107,-9.1421&name=Caf%C3%A9%20A%20Brasileira&center=38.8,-9.2',
])('reads the marked point and the name of %s', text => {
  expect(parsePastedPlace(text)).toEqual({...POINT, name: 'Café A Brasileira'});
});

it('decodes the geohash of a Waze link', () => {
  expect(parsePastedPlace('https://waze.com/ul/hu4pruydqqvj')).toMatchObject({
    lat: expect.closeTo(57.64911, 4),
    lng: expect.closeTo(10.40744, 4),
  });
});

it.each([
  ['A Brasileira https://maps.app.goo.gl/abc123?g_st=ic', {status: 'shortLink'}],
  ['goo.gl/maps/abc', {status: 'shortLink'}],
  ['https://example.org/menu https://maps.app.goo.gl/abc123', {status: 'shortLink'}],
  ['https://maps.apple/p/abc', {status: 'shortLink'}],
  ['https://osm.org/go/b5crH', {status: 'shortLink'}],
  ['https://www.openstreetmap.org/node/42', {status: 'unreadableLink'}],
  ['https://maps.google.com/?cid=123', {status: 'unreadableLink'}],
  ['https://example.org/menu?q=%', {status: 'unreadableLink'}],
  ['138.7107, -9.1421', {status: 'outOfRange'}],
  ['geo:0,0?q=Rua+Garrett+120', {status: 'named', name: 'Rua Garrett 120'}],
  ['https://www.google.com/maps/search/100%/@38.7,-9.1,13z', {status: 'named', name: '100%'}],
  ['Mannerheimintie 20, 00100 Helsinki', null],
  ['20, 24', null],
  ['38,7107', null],
  ['Bar 1.5 2.5', null],
  ['12 N 5 W', null],
])('reads %s as %j', (text, expectedResult) => {
  expect(parsePastedPlace(text)).toEqual(expectedResult);
});

it('reads any point in each notation', () => {
  const createDegrees = (limit: number) =>
    fc.integer({min: -limit * 1e5, max: limit * 1e5}).map(value => value / 1e5);
  const formatMinutes = (degrees: number, letters: string) =>
    `${Math.trunc(Math.abs(degrees))}°${((Math.abs(degrees) % 1) * 60).toFixed(4)}'${letters[+(degrees < 0)]}`;

  fc.assert(
    fc.property(createDegrees(90), createDegrees(180), (lat, lng) => {
      const decimalText = `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
      const minuteText = `${formatMinutes(lat, 'NS')} ${formatMinutes(lng, 'EW')}`;
      for (const text of [decimalText, minuteText].flatMap(dotted => [
        dotted,
        dotted.replaceAll('.', ','),
      ]))
        expect(parsePastedPlace(`Here: ${text}!`)).toMatchObject({
          lat: expect.closeTo(lat, 4),
          lng: expect.closeTo(lng, 4),
        });
    }),
    {seed: 1, numRuns: 300},
  );
});
