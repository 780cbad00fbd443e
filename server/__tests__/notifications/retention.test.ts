import {DAY_MS, LIMITS} from '@nowish/contract';
import {createTestPlan, createTestUsers, runJob, setUpTestServer} from '../support';
import {listNotifications} from './notificationRequests';

const server = setUpTestServer();

it('deletes a notification that is 30 days old, and retains one that is 29 days old', async () => {
  const [host, attendee] = await createTestUsers(server, 2);
  await createTestPlan(host, {attendees: [attendee]});
  server.clock.advance(DAY_MS);
  const newerPlan = await createTestPlan(host, {attendees: [attendee]});
  server.clock.advance((LIMITS.notificationRetentionDays - 1) * DAY_MS);
  expect(await listNotifications(host)).toHaveLength(2);

  await runJob(server, 'delete-expired-notifications');

  expect(await listNotifications(host)).toMatchObject([{planId: newerPlan.id}]);
});
