import {endpoints} from '@nowish/contract';
import fc from 'fast-check';
import {blockUser} from '../moderation/moderationRequests';
import {createTestUser, setUpTestServer, type TestUser} from '../support';
import {fetchAllPages} from '../support/fetchAllPages';

const DISPLAY_NAMES = [
  'Marián',
  'Иван',
  'İlker',
  'Łukasz Ødegård',
  '山田太郎',
  '김민수',
  'مُحَمَّد',
  '🌸dj_kim',
  'José Luis López',
  'Jürgen Müller',
  "Carl O'Brien",
  'علی رضایی',
  'مصطفى سالم',
  'Nina Mueller',
  'Avalon',
  'Zoe Ava',
  'Ava T',
  'Ava',
  'Ava Avery',
];
const server = setUpTestServer();
let viewer: TestUser;

beforeAll(async () => {
  viewer = await createTestUser(server, {displayName: 'Quentin Viewer'});
  for (const displayName of DISPLAY_NAMES) await createTestUser(server, {displayName});
});

async function searchNames(q: string, limit = 2) {
  const people = await fetchAllPages(viewer, endpoints.searchPeople, {q, limit});
  return people.map(({displayName}) => displayName);
}

it.each([
  ['marian', ['Marián']],
  ['ИВАН', ['Иван']],
  ['ilker', ['İlker']],
  ['  LUKASZ  ode ', ['Łukasz Ødegård']],
  ['太郎', ['山田太郎']],
  ['山田 太郎', ['山田太郎']],
  ['민수', ['김민수']],
  ['محمد', ['مُحَمَّد']],
  ['kim', ['🌸dj_kim']],
  ['jose lo', ['José Luis López']],
  ['lopez jose', ['José Luis López']],
  ['mueller', ['Nina Mueller', 'Jürgen Müller']],
  ['müller', ['Jürgen Müller', 'Nina Mueller']],
  ['mueller jurgen', ['Jürgen Müller']],
  ['brien', ["Carl O'Brien"]],
  ['o brien', ["Carl O'Brien"]],
  ['علي', ['علی رضایی']],
  ['مصطفي', ['مصطفى سالم']],
  ['joseluis', ['José Luis López']],
  ['lukazs', ['Łukasz Ødegård']],
  ['%%', []],
  ['__', []],
  ['\\\\', []],
  ['..', []],
  ['rian', []],
])('returns for q=%j the names %j', async (q, expectedNames) => {
  expect(await searchNames(q)).toEqual(expectedNames);
});

it('orders an exact name, then name prefixes, then later words, each person once', async () => {
  expect(await searchNames('ava')).toEqual(['Ava', 'Ava Avery', 'Ava T', 'Avalon', 'Zoe Ava']);
});

it.each([{q: 'a'}, {q: ' a '}, {q: 'a\0'}, {q: 'ava', cursor: 'abc'}])(
  'returns 400 for %j',
  async query => {
    expect((await viewer.call(endpoints.searchPeople, {query})).status).toBe(400);
  },
);

it('omits the caller and hidden, blocked, blocking, renamed and deleted users', async () => {
  await createTestUser(server, {displayName: 'Quentin Listed'});
  await createTestUser(server, {displayName: 'Quentin Hidden', isHiddenFromPeople: true});
  await blockUser(viewer, await createTestUser(server, {displayName: 'Quentin Blocked'}));
  await blockUser(await createTestUser(server, {displayName: 'Quentin Blocking'}), viewer);
  const renamedUser = await createTestUser(server, {displayName: 'Quentin Renamed'});
  await renamedUser.fetchBody(endpoints.updateCurrentUser, {body: {displayName: 'Rufus'}});
  const deletedUser = await createTestUser(server, {displayName: 'Quentin Deleted'});
  await deletedUser.fetchBody(endpoints.deleteAccount);

  expect(await searchNames('quentin')).toEqual(['Quentin Listed']);
  expect(await searchNames('rufus')).toEqual(['Rufus']);
});

it('indexes and pages names whose folded form exceeds the size of a cursor', async () => {
  const displayName = '\ufdfa'.repeat(30);
  await createTestUser(server, {displayName});
  await createTestUser(server, {displayName});

  expect(await searchNames(displayName, 1)).toEqual([displayName, displayName]);
});

it('returns first exactly the names in which every query word starts a word', async () => {
  const texts = fc
    .array(fc.stringMatching(/^[xy]{2,3}$/), {minLength: 1, maxLength: 3})
    .map(words => words.join(' '));
  const displayNames = fc.sample(texts, {seed: 5, numRuns: 25});
  for (const displayName of displayNames) await createTestUser(server, {displayName});

  await fc.assert(
    fc.asyncProperty(texts, async q => {
      const expectedNames = displayNames.filter(name =>
        q.split(' ').every(word => ` ${name}`.includes(` ${word}`)),
      );

      const people = await fetchAllPages(viewer, endpoints.searchPeople, {q, limit: 3});

      const leadingNames = people
        .slice(0, expectedNames.length)
        .map(({displayName}) => displayName);
      expect(leadingNames.sort()).toEqual(expectedNames.sort());
      expect(new Set(people.map(({id}) => id)).size).toBe(people.length);
    }),
    {seed: 6, numRuns: 40},
  );
});
