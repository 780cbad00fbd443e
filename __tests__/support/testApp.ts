import {createFakePlatform} from '../../dev/fakes/createFakePlatform';
import {extractSignInCode} from '../../dev/launcher/mailInbox';
import {waitUntil} from '../../server/__tests__/support';
import {createI18n} from '../../src/i18n';
import {createStore} from '../../src/store/createStore';
import {commandRequested} from '../../src/store/requests/slice';
import {api} from '../../src/store/requests/api';
import {selectSessionPhase} from '../../src/store/session/selectors';
import {selectIsSocketConnected} from '../../src/store/socket/selectors';
import {startNetworkProxy} from './networkProxy';

/** The app's real store and services on a fake device, connected to a real server. */
class TestApp {
  store;
  stop;
  private commandCount = 0;

  constructor(
    private readonly server,
    readonly proxy,
    readonly platform,
  ) {}

  /** Starts a new process on the same device storage, ending any previous one without notice. */
  async start() {
    this.stop?.();
    const {store, startSagas} = createStore(this.platform, createI18n('en'));
    this.store = store;
    this.stop = startSagas();
    await this.waitForState(state => selectSessionPhase(state) !== 'restoring');
  }

  select(selector, ...args) {
    return selector(this.store.getState(), ...args);
  }

  waitForState(selector, timeoutMs?) {
    return waitUntil(() => this.select(selector), timeoutMs);
  }

  /** Resolves with `{result}` or `{failure}`. */
  runRequest(request, args?) {
    return new Promise(resolve =>
      this.store.dispatch(
        commandRequested({
          request,
          args,
          key: `test#${++this.commandCount}`,
          failureDisplay: 'inline',
          onSuccess: result => resolve({result}),
          onFailure: failure => resolve({failure}),
        }),
      ),
    );
  }

  /** Signs in as an existing user through the mailed code. */
  async signIn({email}) {
    const afterId = this.server.inbox.getLatestId();
    const {result} = await this.runRequest(api.startAuth, {email, intent: 'signIn'});
    const code = extractSignInCode(await this.server.inbox.waitForMail({to: email, afterId}));
    await this.runRequest(api.verifyAuth, {challengeId: result.challengeId, code});
    await this.waitForState(selectIsSocketConnected);
  }

  setOnline(isOnline) {
    this.proxy.isOnline = isOnline;
    if (!isOnline) this.proxy.resetConnections();
    this.platform.device.setState({isConnected: isOnline});
  }
}

/** Returns a function that starts apps. After each test they are stopped, and a reported crash fails it. */
export function setUpTestApps(server) {
  const apps: TestApp[] = [];

  afterEach(() => {
    const errors = apps.splice(0).flatMap(app => {
      app.stop();
      app.proxy.close();
      return app.platform.crashReporter.errors;
    });
    if (errors.length > 0) throw errors[0];
  });

  return async function startTestApp({user, ...platformOptions} = {}) {
    const proxy = await startNetworkProxy(server);
    const app = new TestApp(
      server,
      proxy,
      createFakePlatform({apiUrl: proxy.url, ...platformOptions}),
    );
    apps.push(app);
    await app.start();
    if (user) await app.signIn(user);
    return app;
  };
}
