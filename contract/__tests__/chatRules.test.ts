import fc from 'fast-check';
import {splitLinks, summarizeAttendance} from '../src';

function getUrls(text) {
  return splitLinks(text).flatMap(({url}) => url ?? []);
}

describe('splitLinks', () => {
  it.each(['» hoy', '”', '…', '）', '。', '😂', '🇺🇾', '❤️', '.', ', ok'])(
    'ends a link before %j',
    suffix => {
      expect(getUrls(`mira «https://example.org/menu${suffix}`)).toEqual([
        'https://example.org/menu',
      ]);
    },
  );

  it.each([
    'Ya llegué.No hay mesa',
    'Outside now.Call me',
    'ok.no hay',
    'Cheguei.Com fome',
    'file:///etc/hosts',
    'intent://x',
  ])('finds no link in %j', text => {
    expect(getUrls(text)).toEqual([]);
  });

  it.each([
    ['example.com', 'https://example.com'],
    ['cafe.com.uy', 'https://cafe.com.uy'],
    ['www.cafe.no', 'https://www.cafe.no'],
    ['maps.app.goo.gl/aB3', 'https://maps.app.goo.gl/aB3'],
    [
      'https://es.wikipedia.org/wiki/Peñarol_(barrio)',
      'https://es.wikipedia.org/wiki/Peñarol_(barrio)',
    ],
    ['a@example.org', 'mailto:a@example.org'],
  ])('links %s', (text, expectedUrl) => {
    expect(getUrls(`See ${text}, then come`)).toEqual([expectedUrl]);
  });

  it('returns segments that concatenate to the text', () => {
    const part = fc.oneof(
      fc.string({unit: 'grapheme'}),
      fc.constantFrom(' example.com/a', 'https://a.org', '😂'),
    );
    fc.assert(
      fc.property(fc.array(part), parts => {
        expect(
          splitLinks(parts.join(''))
            .map(({text}) => text)
            .join(''),
        ).toBe(parts.join(''));
      }),
      {seed: 1},
    );
  });
});

it('summarises each user once, and still lists one who joined and left', () => {
  const events = ['+ava', '+tom', '-tom', '-leo', '-mia', '+mia'].map(([sign, ...name]) => ({
    type: sign === '+' ? 'attendee_joined' : 'attendee_left',
    params: {user: {id: name.join('')}},
  }));

  expect(summarizeAttendance(events)).toEqual({
    joined: [{id: 'ava'}, {id: 'mia'}],
    left: [{id: 'leo'}],
    joinedAndLeft: [{id: 'tom'}],
  });
});
