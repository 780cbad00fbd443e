import {MINUTE_MS} from '@nowish/contract';
import {PermissionsAndroid, Platform} from 'react-native';
import Geolocation, {
  PositionError,
  type AuthorizationResult,
  type GeoError,
} from 'react-native-geolocation-service';
import type {LocationGateway, LocationPermission, PositionResult} from '../LocationGateway';

// iOS prompts once, so only system settings can reverse a denial.
const IOS_PERMISSIONS: Record<AuthorizationResult, LocationPermission> = {
  granted: 'granted',
  denied: 'blocked',
  restricted: 'blocked',
  disabled: 'servicesDisabled',
};

async function requestAndroidPermission(): Promise<LocationPermission> {
  const {PERMISSIONS, RESULTS} = PermissionsAndroid;
  const results = Object.values(
    await PermissionsAndroid.requestMultiple([
      PERMISSIONS.ACCESS_FINE_LOCATION,
      PERMISSIONS.ACCESS_COARSE_LOCATION,
    ]),
  );
  if (results.includes(RESULTS.GRANTED)) return 'granted';
  return results.includes(RESULTS.DENIED) ? 'denied' : 'blocked';
}

function convertPositionError({code, message}: GeoError): PositionResult {
  if (code === PositionError.PERMISSION_DENIED) return {status: 'permissionDenied'};
  // Android uses POSITION_UNAVAILABLE only for disabled services; iOS also uses it for a failed fix.
  const areServicesDisabled =
    code === PositionError.POSITION_UNAVAILABLE &&
    (Platform.OS === 'android' || message === 'Location service is turned off');
  return {status: areServicesDisabled ? 'servicesDisabled' : 'unavailable'};
}

export const locationGateway: LocationGateway = {
  requestPermission: async () =>
    Platform.OS === 'ios'
      ? IOS_PERMISSIONS[await Geolocation.requestAuthorization('whenInUse')]
      : requestAndroidPermission(),

  getCurrentPosition: timeoutMs =>
    new Promise(resolve => {
      Geolocation.getCurrentPosition(
        ({coords}) =>
          resolve({
            status: 'located',
            position: {lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy},
          }),
        error => resolve(convertPositionError(error)),
        {
          accuracy: {android: 'high', ios: 'hundredMeters'},
          timeout: timeoutMs,
          maximumAge: MINUTE_MS,
          // Use the enabled providers without Google Play's dialog that asks to enable the others.
          showLocationDialog: false,
          forceRequestLocation: true,
        },
      );
    }),
};
