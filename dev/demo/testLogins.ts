import {DEMO_PEOPLE, MODERATOR_KEY, type PersonKey} from './people';

export interface TestLogin {
  email: string;
  displayName: string;
  description: string;
}

export function getDemoEmail(localPart: string): string {
  return `${localPart}@nowish.test`;
}

function createTestLogin(personKey: PersonKey, description: string): TestLogin {
  return {email: getDemoEmail(personKey), displayName: DEMO_PEOPLE[personKey][0], description};
}

export const TEST_LOGINS = [
  createTestLogin('ava', 'Hosts two plans, has requests and unread chats'),
  createTestLogin('mateo', 'Is going to Ava’s plan'),
  createTestLogin(MODERATOR_KEY, 'Moderator, with a report waiting'),
];
