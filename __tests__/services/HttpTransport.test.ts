import NativeFormData from 'react-native/Libraries/Network/FormData';
import {createI18n} from '../../src/i18n';
import ServerClock from '../../src/services/ServerClock';

// Android's HTTP client rejects a multipart body that has another Content-Type.
it("passes React Native's FormData to XMLHttpRequest unchanged and without a Content-Type", async () => {
  const request = {
    open: jest.fn(),
    setRequestHeader: jest.fn(),
    send: jest.fn(() => request.onloadend()),
    getAllResponseHeaders: () => '',
    onloadend: null,
    status: 201,
  };
  Object.assign(globalThis, {FormData: NativeFormData, XMLHttpRequest: jest.fn(() => request)});
  // axios selects its adapter from the globals that exist when it loads.
  const {default: HttpTransport} = jest.requireActual('../../src/services/HttpTransport');
  const transport = new HttpTransport(
    'https://api.nowish.test',
    createI18n('en'),
    new ServerClock(),
  );
  const data = new NativeFormData();
  data.append('file', {uri: 'file:///photo.jpg', name: 'photo.jpg', type: 'image/jpeg'});

  await transport.send({method: 'POST', url: '/media', data});

  expect(request.send.mock.lastCall[0]).toBe(data);
  expect(request.setRequestHeader.mock.calls.map(([name]) => name)).toEqual([
    'Accept',
    'Accept-Language',
  ]);
});
