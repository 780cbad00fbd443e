import {endpoints, type AuthResult, type AuthStart, type AuthVerification} from '@nowish/contract';
import type ApiClient from './ApiClient';

export default class AuthService {
  constructor(private readonly apiClient: ApiClient) {}

  startAuth(body: AuthStart): Promise<{challengeId: string}> {
    return this.apiClient.request(endpoints.startAuth, {body});
  }

  verifyAuth(body: AuthVerification): Promise<AuthResult> {
    return this.apiClient.request(endpoints.verifyAuth, {body});
  }

  signOut(): Promise<void> {
    return this.apiClient.request(endpoints.signOut, {});
  }
}
