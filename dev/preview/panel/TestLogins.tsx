import type {ErrorResponse} from '@nowish/contract';
import {isAxiosError} from 'axios';
import type React from 'react';
import {useState} from 'react';
import {getDemoEmail, TEST_LOGINS} from '../../demo/testLogins';
import {signInByMail} from './connection';
import {FRESH_INSTALL} from './presets';
import Section from './Section';
import type {PhoneHandle} from './usePhones';

const NEW_ACCOUNT = {
  email: null,
  displayName: 'New account',
  description: 'Starts at Profile setup',
};
const RETURNING_USER_STATE = {
  locationPermission: 'granted',
  notificationPermission: 'granted',
} as const;

export default function TestLogins({phone}: {phone: PhoneHandle}): React.JSX.Element {
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function signIn(email: string | null): Promise<void> {
    setIsPending(true);
    setErrorMessage(null);
    try {
      const session = await signInByMail(email ?? getDemoEmail(`new-${Date.now().toString(36)}`));
      phone.launch({...FRESH_INSTALL, ...(email && {state: RETURNING_USER_STATE}), session});
    } catch (error) {
      const serverMessage = isAxiosError<Partial<ErrorResponse>>(error)
        ? error.response?.data.error?.message
        : null;
      setErrorMessage(serverMessage ?? 'The server did not respond. Is npm run dev still running?');
    } finally {
      setIsPending(false);
    }
  }

  return (
    <Section title={`Sign in on phone ${phone.id}`}>
      {[...TEST_LOGINS, NEW_ACCOUNT].map(({email, displayName, description}) => (
        <button
          key={displayName}
          className="login"
          title={email ?? undefined}
          disabled={isPending}
          onClick={() => void signIn(email)}>
          <span className="login-avatar" aria-hidden>
            {email ? displayName.match(/\p{Lu}/gu) : '+'}
          </span>
          <strong>{displayName}</strong>
          <small>{description}</small>
        </button>
      ))}
      {errorMessage && <p role="alert">{errorMessage}</p>}
    </Section>
  );
}
