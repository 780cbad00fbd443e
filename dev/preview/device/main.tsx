// First, because it replaces WebSocket, which socket.io-client reads once when it is imported.
import {options, platform} from './pagePlatform';

import type {AuthResult} from '@nowish/contract';
import {createRoot} from 'react-dom/client';
import App from '../../../App';
import {runBackgroundRefresh} from '../../../src/store/createStore';
import StateStorage from '../../../src/store/persistence/StateStorage';
import {rootReducer, sliceDeclarations} from '../../../src/store/rootReducer';
import {sessionStarted} from '../../../src/store/lifecycleActions';
import {installFonts} from '../fonts';
import {cancelClickAfterDrag} from './cancelClickAfterDrag';
import {installFontScale} from './installFontScale';
import SystemBars from './SystemBars';

/** Stores what the app itself stores after a sign-in. */
async function storeSession({user, ...tokens}: AuthResult): Promise<void> {
  const {session} = rootReducer(undefined, sessionStarted(user));
  await new StateStorage(platform.keyValueStore, sliceDeclarations).writeState({session});
  await platform.tokenStore.writeTokens(tokens);
}

async function startApp(): Promise<void> {
  if (options.session) await storeSession(options.session);
  if (options.deepLink) platform.linkingGateway.openDeepLink(options.deepLink);
  if (options.notificationId) platform.pushGateway.tapNotification(options.notificationId);
  createRoot(document.getElementById('app') as HTMLElement).render(<App platform={platform} />);
}

platform.backgroundRefreshGateway.registerTask(() => runBackgroundRefresh(platform));
installFonts();
installFontScale(platform.device);
cancelClickAfterDrag();
// A closed shadow root keeps the clock's text out of queries for the app's text.
const systemLayer = document.body.appendChild(document.createElement('div'));
createRoot(systemLayer.attachShadow({mode: 'closed'})).render(
  <SystemBars device={platform.device} />,
);
void startApp();
