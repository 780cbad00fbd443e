import type {i18n as I18n} from 'i18next';
import type {PlatformServices} from '../platform/PlatformServices';
import ApiClient from './ApiClient';
import AuthService from './AuthService';
import ChatService from './ChatService';
import GeoService from './GeoService';
import HttpTransport from './HttpTransport';
import LegalService from './LegalService';
import MediaService from './MediaService';
import PlanService from './PlanService';
import PushService from './PushService';
import ReportService from './ReportService';
import ServerClock from './ServerClock';
import SocketClient from './SocketClient';
import UserService from './UserService';

export interface Services {
  platform: PlatformServices;
  i18n: I18n;
  clock: ServerClock;
  httpTransport: HttpTransport;
  apiClient: ApiClient;
  socketClient: SocketClient;
  authService: AuthService;
  chatService: ChatService;
  geoService: GeoService;
  legalService: LegalService;
  mediaService: MediaService;
  planService: PlanService;
  pushService: PushService;
  reportService: ReportService;
  userService: UserService;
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
    authService: new AuthService(apiClient),
    chatService: new ChatService(apiClient),
    geoService: new GeoService(apiClient),
    legalService: new LegalService(apiClient),
    mediaService: new MediaService(apiClient, platform.fileGateway),
    planService: new PlanService(apiClient),
    pushService: new PushService(apiClient),
    reportService: new ReportService(apiClient),
    userService: new UserService(apiClient),
  };
}
