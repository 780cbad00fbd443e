import {HttpClient} from '../../../dev/api/HttpClient';
import type {TestServer} from './testServer';

export type {HttpResponse as TestResponse} from '../../../dev/api/HttpClient';

/** A client that also gives fixtures the instance that it calls. */
export class TestClient extends HttpClient {
  constructor(
    readonly server: TestServer,
    accessToken?: string,
  ) {
    super(server, accessToken);
  }
}
