import type {i18n as I18n} from 'i18next';
import type {PlatformServices} from '../platform/PlatformServices';
import ApiClient from './ApiClient';
import HttpTransport from './HttpTransport';
import ServerClock from './ServerClock';
import SocketClient from './SocketClient';

export interface Services {
  platform: PlatformServices;
  i18n: I18n;
  clock: ServerClock;
  httpTransport: HttpTransport;
  apiClient: ApiClient;
  socketClient: SocketClient;
}

export function createServices(platform: PlatformServices, i18n: I18n): Services {
  const {apiUrl} = platform.config;
  const clock = new ServerClock();
  const httpTransport = new HttpTransport(apiUrl, i18n, clock);
  const apiClient = new ApiClient(httpTransport, platform.tokenStore);
  const socketClient = new SocketClient(apiUrl, apiClient, i18n);
  return {
    platform,
    i18n,
    clock,
    httpTransport,
    apiClient,
    socketClient,
  };
}
