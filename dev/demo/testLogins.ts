export interface TestLogin {
  email: string;
  displayName: string;
  description: string;
}

export function getDemoEmail(personKey: string): string {
  return `${personKey}@nowish.test`;
}

export const TEST_LOGINS: TestLogin[] = [
  {email: getDemoEmail('ava'), displayName: 'Ava T', description: 'Hosts a plan, has unread chats'},
  {email: getDemoEmail('mateo'), displayName: 'Mateo R', description: 'Is going to Ava’s plan'},
  {
    email: getDemoEmail('ines'),
    displayName: 'Inés G',
    description: 'Moderator, with a report waiting',
  },
];
