import {CATEGORIES, endpoints, HOUR_MS, type Availability} from '@nowish/contract';
import {MONTEVIDEO, type TestUser} from '../support';

export function createAvailabilityInput(user: TestUser, overrides: Partial<Availability> = {}) {
  const endsAt = user.server.clock.getTimestamp(2 * HOUR_MS);
  return {categories: [...CATEGORIES], endsAt, ...MONTEVIDEO, ...overrides};
}

export function setAvailability(user: TestUser, overrides?: Partial<Availability>) {
  return user.fetchBody(endpoints.setAvailability, {
    body: createAvailabilityInput(user, overrides),
  });
}

export function getCounts(user: TestUser, query = MONTEVIDEO) {
  return user.fetchBody(endpoints.getAvailabilityCounts, {query});
}
