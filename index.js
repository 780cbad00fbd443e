// uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';

import {createElement} from 'react';
import {AppRegistry} from 'react-native';
import App from './App';
import {name as appName} from './app.json';
import {createNativePlatform} from './src/platform/native/createNativePlatform';
import {runBackgroundRefresh} from './src/store/createStore';

// The system can run notifee's handler and the background task without mounting a component.
const platform = createNativePlatform();
platform.backgroundRefreshGateway.registerTask(() => runBackgroundRefresh(platform));

function Root() {
  return createElement(App, {platform});
}

AppRegistry.registerComponent(appName, () => Root);
