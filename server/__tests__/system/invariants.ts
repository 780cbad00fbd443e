import {endpoints} from '@nowish/contract';
import {extractSignInCode} from '../../../dev/launcher/mailInbox';
import {nearbyAlertsJob} from '../../src/modules/availability/nearbyAlerts';
import {findTasks, waitUntil} from '../support';
import {CONTENDED_CAPACITY, type Workload} from './Workload';

// 404 is a removed member's attempt to read, and 409 is a lost contention for a seat.
const EXPECTED_STATUSES = [200, 201, 202, 404, 409, 503, 'disconnected'];

async function expectMessagesStoredOnce({cluster, chatPlan, messages}: Workload) {
  const storedMessages = await cluster.server.database
    .selectFrom('messages')
    .select(['id', 'sequenceNumber', 'messageType'])
    .where('planId', '=', chatPlan.id)
    .orderBy('sequenceNumber')
    .execute();

  expect(storedMessages.at(-1)?.sequenceNumber).toBe(storedMessages.length);
  expect(storedMessages.filter(({messageType}) => messageType !== 'system')).toEqual(
    messages
      .toSorted((first, second) => first.sequenceNumber - second.sequenceNumber)
      .map(({id, sequenceNumber}) => ({id, sequenceNumber, messageType: 'user'})),
  );
}

async function expectMessagesDelivered({senders, messages}: Workload) {
  for (const sender of senders) {
    await waitUntil(async () => {
      await sender.synchronize();
      return messages.every(({sequenceNumber}) => sender.receivedMessages.has(sequenceNumber));
    });
  }
}

function expectNoDeliveryAfterRemoval({messages, removals}: Workload) {
  for (const {devices, lastSequenceNumber} of removals) {
    const sequenceNumbers = devices.flatMap(device => [...device.receivedMessages.keys()]);
    expect(Math.max(...sequenceNumbers)).toBeLessThanOrEqual(lastSequenceNumber);

    // A notification quotes the text of a message, and every text is unique.
    const receivedJson = JSON.stringify(devices.map(device => device.receivedPayloads));
    const laterMessages = messages.filter(message => message.sequenceNumber > lastSequenceNumber);
    const leakedMessages = laterMessages.filter(({text}) => receivedJson.includes(text!));
    expect(leakedMessages.map(message => message.sequenceNumber)).toEqual([]);
  }
}

async function expectCapacityRespected(workload: Workload) {
  const {cluster, contendedPlan, goingUserIds, observedGoingCounts} = workload;
  const rsvps = await cluster.server.database
    .selectFrom('rsvps')
    .innerJoin('plans', 'plans.id', 'rsvps.planId')
    .select(['userId', 'goingCount'])
    .where('planId', '=', contendedPlan.id)
    .where('state', '=', 'going')
    .execute();

  expect(new Set(rsvps.map(rsvp => rsvp.userId))).toEqual(goingUserIds);
  expect(rsvps[0].goingCount).toBe(goingUserIds.size);
  expect(Math.max(...observedGoingCounts)).toBe(CONTENDED_CAPACITY);
}

async function expectPlansStoredOnce(workload: Workload) {
  const {cluster, chatPlan, contendedPlan, cancelledPlanIds} = workload;
  const rows = await cluster.server.database
    .selectFrom('plans')
    .leftJoin('messages', 'messages.planId', 'plans.id')
    .select(['plans.id', 'systemEvent'])
    .where('plans.id', 'not in', [chatPlan.id, contendedPlan.id])
    .orderBy('plans.id')
    .execute();

  expect(rows).toMatchObject(
    cancelledPlanIds.toSorted().map(id => ({id, systemEvent: {type: 'plan_cancelled'}})),
  );
}

async function expectTasksEnqueuedOnce({cluster: {server}, cancelledPlanIds}: Workload) {
  const tasks = await findTasks(server, nearbyAlertsJob.name);

  const planIds = tasks.map(({payload}) => payload.planId);
  expect(planIds.filter(id => cancelledPlanIds.includes(id)).sort()).toEqual(
    cancelledPlanIds.toSorted(),
  );
}

/** Checks the newest task only, because one that a fault interrupted is retried after it expires. */
function waitForWorkerRecovery({cluster: {server}, cancelledPlanIds}: Workload) {
  return waitUntil(async () =>
    (await findTasks(server, nearbyAlertsJob.name)).some(
      ({payload, state}) => payload.planId === cancelledPlanIds.at(-1) && state === 'completed',
    ),
  );
}

async function expectPhotosAndCodesUsable({cluster: {server}, photoUrls, challenges}: Workload) {
  for (const photoUrl of photoUrls) {
    expect((await server.guest.sendRequest('GET', photoUrl)).status).toBe(200);
  }
  for (const {email, challengeId} of challenges) {
    // An attempt that failed after its mail was sent leaves an earlier, unusable code.
    const code = extractSignInCode(server.inbox.listMail({to: email}).at(-1)!);
    const {status} = await server.guest.call(endpoints.verifyAuth, {body: {challengeId, code}});
    expect(status).toBe(200);
  }
}

/** Waits for every user to succeed again, stops the load, and checks what must hold after any fault. */
export async function expectRecoveryWithoutLoss(workload: Workload) {
  await workload.waitForProgress();
  await workload.stop();

  expect(workload.errors).toEqual([]);
  expect(workload.attempts.filter(({status}) => !EXPECTED_STATUSES.includes(status))).toEqual([]);
  for (const {child, output} of workload.cluster.processes) {
    expect({exitCode: child.exitCode, stderr: output.stderr}).toMatchObject({exitCode: null});
  }
  await expectMessagesStoredOnce(workload);
  await expectMessagesDelivered(workload);
  expectNoDeliveryAfterRemoval(workload);
  await expectCapacityRespected(workload);
  await expectPlansStoredOnce(workload);
  await expectTasksEnqueuedOnce(workload);
  await waitForWorkerRecovery(workload);
  await expectPhotosAndCodesUsable(workload);
}
