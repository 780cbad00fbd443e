import {NativeModules, TurboModuleRegistry} from 'react-native';

// The real JavaScript client runs over this native module, which receives all that would be sent.
const nativeClient = {
  configure: jest.fn(() => ({
    apiKey: 'a'.repeat(32),
    autoTrackSessions: false,
    autoDetectErrors: false,
    enabledBreadcrumbTypes: ['request'],
    logger: null,
  })),
  getPayloadInfo: () => ({breadcrumbs: [], deviceMetadata: {}, appMetadata: {}}),
  dispatch: jest.fn(),
  leaveBreadcrumb: jest.fn(),
};
jest.spyOn(TurboModuleRegistry, 'get').mockReturnValue(nativeClient);
NativeModules.BugsnagReactNativeEmitter = {addListener: jest.fn(), removeListeners: jest.fn()};
globalThis.RN$Bridgeless = true;

const Bugsnag = jest.requireActual('@bugsnag/react-native');
const {createCrashReporter} = jest.requireActual('../../../src/platform/native/crashReporter');

const USER_DATA = 'ava@example.com lat=-34.9011 Bearer s3cr3t 492817 Meet by the fountain';

it('logs the error and does not start Bugsnag when apiKey is empty', () => {
  const logError = jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  const start = jest.spyOn(Bugsnag, 'start');
  const error = new Error('failure');

  createCrashReporter('').reportError(error);

  expect(start).not.toHaveBeenCalled();
  expect(logError).toHaveBeenCalledWith(error);
});

describe('with an API key', () => {
  let crashReporter;
  beforeAll(() => {
    crashReporter = createCrashReporter('a'.repeat(32));
  });

  function captureReport(error) {
    return new Promise(resolve => {
      nativeClient.dispatch.mockImplementationOnce(resolve);
      crashReporter.reportError(error);
    });
  }

  it('reports the error class and the stack trace', async () => {
    const [error] = (await captureReport(new RangeError('failure'))).errors;
    expect(error.errorClass).toBe('RangeError');
    expect(error.stacktrace[0].file).toContain('crashReporter.test.ts');
  });

  it.each([
    ['the message', new Error(USER_DATA)],
    ['an Error cause', new Error('failure', {cause: new Error(USER_DATA)})],
    ['an object cause', new Error('failure', {cause: {body: USER_DATA}})],
    ['a property', Object.assign(new Error('failure'), {config: {data: USER_DATA}})],
    ['a thrown string', USER_DATA],
    ['a thrown object', {body: USER_DATA}],
  ])('sends no user data from %s', async (_description, error) => {
    const report = await captureReport(error);
    expect(JSON.stringify(report)).not.toMatch(/ava@|34\.9011|s3cr3t|492817|fountain/);
  });

  it.each(['request', 'log'])('passes no %s breadcrumb to the native client', type => {
    Bugsnag.leaveBreadcrumb('XMLHttpRequest succeeded', {url: USER_DATA}, type);
    expect(nativeClient.leaveBreadcrumb).not.toHaveBeenCalled();
  });
});
