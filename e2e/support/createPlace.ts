import {KM_PER_LATITUDE_DEGREE, toRadians, type Coordinates} from '@nowish/contract';

export function createPlace({lat, lng}: Coordinates, northKm: number, eastKm = 0) {
  return {
    name: 'Corner Café',
    lat: lat + northKm / KM_PER_LATITUDE_DEGREE,
    lng: lng + eastKm / KM_PER_LATITUDE_DEGREE / Math.cos(toRadians(lat)),
  };
}
