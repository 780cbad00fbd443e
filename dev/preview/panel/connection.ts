import {endpoints, type AuthResult} from '@nowish/contract';
import axios from 'axios';
import type {MailQuery, ReceivedMail} from '../../launcher/mailInbox';
import {PREVIEW_API_PATH} from '../urls';

export async function listMail(params: MailQuery): Promise<ReceivedMail[]> {
  return (await axios.get<ReceivedMail[]>(`${PREVIEW_API_PATH}/mail`, {params})).data;
}

/** Requests a code, reads it from the inbox and verifies it. Creates the account if it is new. */
export async function signInByMail(email: string): Promise<AuthResult> {
  const challenge = await axios.post<object>(endpoints.startAuth.path, {email, intent: 'signUp'});
  const code = await axios.get<object>(`${PREVIEW_API_PATH}/sign-in-code`, {params: {to: email}});
  const body = {...challenge.data, ...code.data};
  return (await axios.post<AuthResult>(endpoints.verifyAuth.path, body)).data;
}
