import {
  getDistanceKm,
  KM_PER_LATITUDE_DEGREE,
  toRadians,
  type Coordinates,
  type SearchArea,
} from '@nowish/contract';
import type {MapRegion} from '../platform/MapView';

/** The circle that stands for a hidden place, around the centre of its geohash-6 cell. */
export const HIDDEN_PLACE_RADIUS_M = 600;

function getKmPerLongitudeDegree(lat: number): number {
  return KM_PER_LATITUDE_DEGREE * Math.cos(toRadians(lat));
}

/** Maps a longitude, or a difference of longitudes, to [-180, 180]. */
function wrapLongitude(lng: number): number {
  return lng - 360 * Math.round(lng / 360);
}

/** Returns the square region that extends `radiusKm` from `center` on each side. */
export function getRegionAround({lat, lng}: Coordinates, radiusKm: number): MapRegion {
  return {
    lat,
    lng,
    latDelta: (2 * radiusKm) / KM_PER_LATITUDE_DEGREE,
    lngDelta: Math.min(360, (2 * radiusKm) / getKmPerLongitudeDegree(lat)),
  };
}

/** Returns the circle through the corners of a region. */
export function getEnclosingArea({lat, lng, latDelta, lngDelta}: MapRegion): SearchArea {
  const heightKm = latDelta * KM_PER_LATITUDE_DEGREE;
  const widthKm = lngDelta * getKmPerLongitudeDegree(lat);
  return {lat, lng, radius: Math.hypot(widthKm, heightKm) / 2};
}

/** `points` must span less than 180° of longitude, and may cross the antimeridian. */
export function getBoundingRegion(points: readonly [Coordinates, ...Coordinates[]]): MapRegion {
  const originLng = points[0].lng;
  const latitudes = points.map(({lat}) => lat);
  const lngOffsets = points.map(({lng}) => wrapLongitude(lng - originLng));
  const [south, north] = [Math.min(...latitudes), Math.max(...latitudes)];
  const [west, east] = [Math.min(...lngOffsets), Math.max(...lngOffsets)];
  return {
    lat: (south + north) / 2,
    lng: wrapLongitude(originLng + (west + east) / 2),
    latDelta: north - south,
    lngDelta: east - west,
  };
}

export function isInRegion({lat, lng}: Coordinates, region: MapRegion): boolean {
  return (
    Math.abs(lat - region.lat) <= region.latDelta / 2 &&
    Math.abs(wrapLongitude(lng - region.lng)) <= region.lngDelta / 2
  );
}

/** Returns the points from the top edge of a map to `lat`. A bottom inset does not affect it. */
export function getOffsetFromTop(lat: number, region: MapRegion, mapWidth: number): number {
  const pointsPerDegree = mapWidth / region.lngDelta / Math.cos(toRadians(lat));
  return (region.lat + region.latDelta / 2 - lat) * pointsPerDegree;
}

export function isInSearchArea(point: Coordinates, area: SearchArea): boolean {
  return getDistanceKm(area, point) <= area.radius;
}
