import type {
  LocationGateway,
  LocationPermission,
  PositionResult,
} from '../../src/platform/LocationGateway';
import type {FakeDevice} from './FakeDevice';

export class FakeLocationGateway implements LocationGateway {
  constructor(private readonly device: FakeDevice) {}

  requestPermission = async (): Promise<LocationPermission> => {
    const currentPermission = this.device.state.locationPermission;
    if (currentPermission !== 'undetermined') return currentPermission;
    // Like iOS, the device prompts only once.
    const locationPermission = (await this.device.promptPermission('location'))
      ? 'granted'
      : 'blocked';
    this.device.setState({locationPermission});
    return locationPermission;
  };

  getCurrentPosition = (): Promise<PositionResult> => {
    const {locationPermission, position} = this.device.state;
    return new Promise(resolve => {
      if (locationPermission === 'servicesDisabled') resolve({status: 'servicesDisabled'});
      else if (locationPermission !== 'granted') resolve({status: 'permissionDenied'});
      else if (position) resolve({status: 'located', position});
    });
  };
}
