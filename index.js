// uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';

import {createElement} from 'react';
import {AppRegistry} from 'react-native';
import App from './App';
import {name as appName} from './app.json';
import {createNativePlatform} from './src/platform/native/createNativePlatform';

// This registers notifee's background handler, which Android can run without mounting a component.
const platform = createNativePlatform();

function Root() {
  return createElement(App, {platform});
}

AppRegistry.registerComponent(appName, () => Root);
