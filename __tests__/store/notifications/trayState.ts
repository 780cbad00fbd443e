import {endpoints, MINUTE_MS} from '@nowish/contract';
import {waitUntil} from '../../../server/__tests__/support';

export function getDisplayed(app) {
  return app.platform.device.state.displayedNotifications;
}

export function getScheduled(app) {
  return app.platform.device.state.scheduledNotifications;
}

export function getMinutesUntilReminders(app) {
  return getScheduled(app).map(({fireAtMs}) => Math.round((fireAtMs - Date.now()) / MINUTE_MS));
}

function findDisplayed(app, text) {
  return getDisplayed(app).find(({title, body}) => `${title}\n${body}`.includes(text));
}

export function waitForDisplay(app, text) {
  return waitUntil(() => findDisplayed(app, text));
}

export function waitForWithdrawal(app, text) {
  return waitUntil(() => !findDisplayed(app, text));
}

export async function countUnacknowledged(user) {
  const query = {unacknowledged: true};
  return (await user.fetchBody(endpoints.listNotifications, {query})).items.length;
}
