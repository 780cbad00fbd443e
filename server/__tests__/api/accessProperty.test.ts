import {AUDIENCES, endpoints, getDistanceKm, MINUTE_MS} from '@nowish/contract';
import fc from 'fast-check';
import {jobs} from '../../src/jobs';
import {runJob, setUpTestServer} from '../support';
import {listAllowedCommands} from './accessCommands';
import {HOST} from './AccessModel';
import {AccessScenario} from './AccessScenario';

const SEED = Number(process.env.TEST_SEED ?? 14);
const STEP_COUNT = 12;
const COMMANDS_PER_STEP = 3;
// Longer than the wait before a notification is mailed.
const STEP_DURATION_MS = 3 * MINUTE_MS;

// These list people for a reason other than their being at the plan now.
const PEOPLE_LISTS = [
  'getCurrentUser',
  'listBlockedUsers',
  'exportAccount',
  'listGroupMembers',
  'groupPage',
  'listRecentPeople',
];
// These have the id of a hidden plan: from the path, the user's own RSVP or request, or a removal.
const ID_ONLY_SOURCES = ['planPage', 'exportAccount', 'listNotifications'];
const LINK_SOURCES = ['getInvitation', 'invitationPage'];
const READ_ENDPOINTS = Object.entries(endpoints).filter(
  ([, {method, path}]) =>
    method === 'GET' && /^\/(me|plans|people|groups|invitations)\b/.test(path),
);

const server = setUpTestServer();

async function readEverySource({users, browsers, params, center}: AccessScenario, index: number) {
  const query = {...center, includeFull: true, ids: params.planId, q: 'Nobody'};
  const responses = {
    planPage: browsers[index].sendRequest('GET', `/p/${params.planId}`),
    groupPage: browsers[index].sendRequest('GET', `/g/${params.groupId}`),
    invitationPage: browsers[index].sendRequest('GET', `/i/${params.token}`),
    calendarFile: users[index].sendRequest('GET', `/plans/${params.planId}/calendar.ics`),
    waitingPlans: users[index].call(endpoints.listOwnPlans, {query: {role: 'waiting'}}),
    ...Object.fromEntries(
      READ_ENDPOINTS.map(([name, endpoint]) => [
        name,
        users[index].call(endpoint, {params, query}),
      ]),
    ),
  };
  return Promise.all(
    Object.entries(responses).map(async ([name, response]) => [name, (await response).body]),
  );
}

function getHiddenSecrets(secrets: AccessScenario['secrets'], level: string) {
  if (level === 'full') return [];
  return secrets.flatMap(({full, summary}) => (level === 'none' ? [...full, ...summary] : full));
}

function findLeaks(source: string, content: unknown, hiddenValues: string[]) {
  const text = JSON.stringify(content);
  return hiddenValues.filter(value => text.includes(value)).map(value => `${source} has ${value}`);
}

function getAttendeeIds({users, model}: AccessScenario) {
  return users.filter((_user, index) => index !== HOST && model.isGoing(index)).map(({id}) => id);
}

async function findResponseFaults(scenario: AccessScenario, index: number) {
  const {model, secrets, params, center} = scenario;
  const faults: string[] = [];
  for (const [source, body] of await readEverySource(scenario, index)) {
    const level = model.getAccessLevel(index, LINK_SOURCES.includes(source));
    const isExportedOwnMessage = (value: string) =>
      source === 'exportAccount' && scenario.senderIndexesByText.get(value) === index;
    const hiddenValues = getHiddenSecrets(secrets, level).filter(
      value => !isExportedOwnMessage(value),
    );
    if (level !== 'full' && !PEOPLE_LISTS.includes(source))
      hiddenValues.push(...getAttendeeIds(scenario));
    if (level === 'none' && !ID_ONLY_SOURCES.includes(source)) hiddenValues.push(params.planId);
    faults.push(...findLeaks(source, body, hiddenValues));

    const plans = {
      getPlan: [body],
      getInvitation: [body.plan],
      getProfile: [body.upcomingPlans?.[0]],
      listNearbyPlans: [body.items?.[0]],
    };
    for (const plan of plans[source] ?? []) {
      if ((plan?.accessLevel ?? 'none') !== level)
        faults.push(`${source} does not give ${level} access`);
      if (level === 'full' && plan?.place?.name !== secrets.at(-1)!.full[0])
        faults.push(`${source} lacks the place`);
      if (plan?.distanceKm && Math.abs(plan.distanceKm - getDistanceKm(center, plan.place)) > 1e-6)
        faults.push(`${source} has the distance to another point than the one that it shows`);
    }
  }
  return faults;
}

/**
 * An event or a mail may arrive after the step that caused it, and recent people lists the past, so
 * these may hold any value that the user has been allowed to see.
 */
async function findDeliveryFaults(
  scenario: AccessScenario,
  index: number,
  knownValues: Set<string>,
) {
  const {users, recorders, secrets} = scenario;
  const isUnknown = (value: string) => !knownValues.has(value);
  const hiddenValues = [...getHiddenSecrets(secrets, 'none'), ...getAttendeeIds(scenario)].filter(
    isUnknown,
  );
  const events = recorders[index].events.filter(({name}) => name !== 'current_user_changed');
  return [
    ...events.flatMap(({name, payload}) => findLeaks(name, payload, hiddenValues)),
    ...findLeaks('mail', server.inbox.listMail({to: users[index].email}), hiddenValues),
    ...findLeaks(
      'recent people',
      await users[index].fetchBody(endpoints.listRecentPeople),
      hiddenValues,
    ),
  ];
}

function recordKnownValues(scenario: AccessScenario, knownValuesByUser: Set<string>[]) {
  for (const index of scenario.users.keys()) {
    const level = scenario.model.getAccessLevel(index);
    const values = {
      full: [...getHiddenSecrets(scenario.secrets, 'none'), ...getAttendeeIds(scenario)],
      summary: scenario.secrets.flatMap(({summary}) => summary),
      none: [],
    }[level];
    // The chat has a line for each earlier join.
    if (scenario.model.isGoing(index))
      values.push(...[...scenario.model.joinedUsers].map(user => scenario.users[user].id));
    knownValuesByUser[index] = new Set([...(knownValuesByUser[index] ?? []), ...values]);
  }
}

async function findFaults(scenario: AccessScenario, knownValuesByUser: Set<string>[]) {
  const {params, secrets} = scenario;
  const faults: string[] = [];
  for (const index of scenario.users.keys()) {
    if (index === HOST) continue;
    const userFaults = [
      ...(await findResponseFaults(scenario, index)),
      ...(await findDeliveryFaults(scenario, index, knownValuesByUser[index])),
    ];
    faults.push(...userFaults.map(fault => `User ${index}: ${fault}`));
  }
  const hiddenValues = [...getHiddenSecrets(secrets, 'summary'), ...getAttendeeIds(scenario)];
  for (const path of [`/i/${params.token}`, `/invitations/${params.token}`, `/p/${params.planId}`])
    faults.push(
      ...findLeaks(
        `Signed out: ${path}`,
        (await server.guest.sendRequest('GET', path)).body,
        hiddenValues,
      ),
    );
  return faults;
}

it(
  'gives each user the level of the policy, and nobody without full access the place or the attendees',
  async () => {
    const stepArbitrary = fc.array(fc.noBias(fc.tuple(fc.nat(), fc.nat())), {
      minLength: COMMANDS_PER_STEP,
      maxLength: COMMANDS_PER_STEP,
    });
    const runs = AUDIENCES.map((audience, index) => ({
      scenario: new AccessScenario(server, {lat: 40 + index, lng: -3.7}, audience),
      steps: fc.sample(stepArbitrary, {seed: SEED * AUDIENCES.length + index, numRuns: STEP_COUNT}),
      knownValuesByUser: [],
    }));
    const historiesByFault: Record<string, string> = {};
    const checkedLevels = new Set<string>();
    jest.spyOn(server.context.rateLimiter, 'consume').mockResolvedValue();
    for (const {scenario, knownValuesByUser} of runs) {
      await scenario.setUp();
      recordKnownValues(scenario, knownValuesByUser);
    }

    // The scenarios advance together, so that they share the clock and each wait for coalesced events.
    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
      for (const {scenario, steps, knownValuesByUser} of runs) {
        for (const [kindIndex, commandIndex] of steps[stepIndex]) {
          const kinds = listAllowedCommands(scenario);
          const commands = kinds[kindIndex % kinds.length];
          const {description, run} = commands[commandIndex % commands.length];
          scenario.history.push(description);
          await run().catch(cause => {
            throw new Error(`${cause.message} after ${scenario.history.join(', ')}`);
          });
          await scenario.refreshToken();
          recordKnownValues(scenario, knownValuesByUser);
        }
        await scenario.replaceSecrets();
        recordKnownValues(scenario, knownValuesByUser);
      }
      server.clock.advance(STEP_DURATION_MS);
      for (const {name} of jobs) await runJob(server, name);

      for (const {scenario, knownValuesByUser} of runs) {
        await scenario.waitForDelivery();
        for (const fault of await findFaults(scenario, knownValuesByUser))
          historiesByFault[fault] ??= scenario.history.join(', ');
        for (const index of scenario.users.keys())
          checkedLevels.add(scenario.model.getAccessLevel(index));
      }
    }

    expect(historiesByFault).toEqual({});
    expect([...checkedLevels].sort()).toEqual(['full', 'none', 'summary']);
    expect(JSON.stringify(server.inbox.listMail())).toContain('Venue');
  },
  3 * MINUTE_MS,
);
