import type {Coordinates} from '@nowish/contract';

const KM_PER_DEGREE = 111.195;

export function createPlace({lat, lng}: Coordinates, northKm: number, eastKm = 0) {
  return {
    name: 'Corner Café',
    lat: lat + northKm / KM_PER_DEGREE,
    lng: lng + eastKm / KM_PER_DEGREE / Math.cos((lat * Math.PI) / 180),
  };
}
