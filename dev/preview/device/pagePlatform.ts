import {getDeviceUrl, parseDeviceUrl} from '../launchOptions';
import {createBrowserPlatform} from './createBrowserPlatform';

const {deviceId, options} = parseDeviceUrl(location.href);
const platform = createBrowserPlatform(deviceId, options);

// A reload restarts the app without applying the launch options again.
history.replaceState(null, '', getDeviceUrl(deviceId));
window.platform = platform;

export {options, platform};
