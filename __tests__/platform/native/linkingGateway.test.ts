import {setImmediate as flushPromises} from 'node:timers/promises';
import {Linking} from 'react-native';
import {createLinkingGateway} from '../../../src/platform/native/linkingGateway';

let linkingGateway;
beforeEach(() => {
  linkingGateway = createLinkingGateway();
});

it.each([
  ['nowish://p/1', ['nowish://p/1', 'nowish://p/2']],
  [null, ['nowish://p/2']],
])('delivers the initial URL %s and later URLs', async (initialUrl, expectedUrls) => {
  Linking.getInitialURL.mockResolvedValue(initialUrl);
  const urls = [];
  linkingGateway.subscribe(url => urls.push(url));
  await flushPromises();
  Linking.addEventListener.mock.lastCall[1]({url: 'nowish://p/2'});
  expect(urls).toEqual(expectedUrls);
});

it('delivers nothing after unsubscribing', async () => {
  Linking.getInitialURL.mockResolvedValue('nowish://p/1');
  const listener = jest.fn();
  linkingGateway.subscribe(listener)();
  await flushPromises();
  expect(listener).not.toHaveBeenCalled();
});

it('delivers a link that opened a background process to the first listener', async () => {
  Linking.getInitialURL.mockResolvedValue(null);
  Linking.addEventListener.mock.lastCall[1]({url: 'nowish://p/1'});
  const listener = jest.fn();
  linkingGateway.subscribe(listener);
  await flushPromises();
  expect(listener.mock.calls).toEqual([['nowish://p/1']]);
});

it('rejects when no app handles the URL', async () => {
  Linking.openURL.mockRejectedValue(new Error('Unable to open URL'));
  await expect(linkingGateway.openUrl('waze://')).rejects.toThrow('Unable to open URL');
});
