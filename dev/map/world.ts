import type {MultiPolygon, Polygon, Position} from 'geojson';
import {readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import {feature as convertTopology} from 'topojson-client';
import type {GeometryCollection, Topology} from 'topojson-specification';
import {readGeoNames} from '../../server/src/modules/places/geoNames';
import type {LabelSource} from './labelLayout';
import {projectCoordinates} from './projection';
import type {LayerFeature} from './streetLayers';

const MIN_CITY_POPULATION = 200_000;
const NEIGHBOURHOOD_MIN_ZOOM = 12;
const SMALLEST_TOWN_MIN_ZOOM = 11;

/** Continues longitudes past ±180°, so that a ring across the antimeridian stays contiguous. */
function unwrapRing(ring: Position[]): Position[] {
  let previousLng = ring[0]?.[0] ?? 0;
  return ring.map(([lng = 0, lat = 0]) => {
    previousLng = lng + 360 * Math.round((previousLng - lng) / 360);
    return [previousLng, lat];
  });
}

export function readCountryFeatures(): LayerFeature[] {
  const filePath = createRequire(import.meta.url).resolve('world-atlas/countries-10m.json');
  const topology = JSON.parse(readFileSync(filePath, 'utf8')) as Topology<{
    countries: GeometryCollection;
  }>;
  return convertTopology(topology, topology.objects.countries).features.flatMap(country => {
    const geometry = country.geometry as Polygon | MultiPolygon;
    const polygons = geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
    return polygons.map((rings): LayerFeature => ({
      type: 'Feature',
      properties: {layer: 'country'},
      geometry: {type: 'Polygon', coordinates: rings.map(unwrapRing)},
    }));
  });
}

export async function readCityLabels(): Promise<LabelSource[]> {
  return (await readGeoNames()).map(record => {
    const {name: text, population} = record;
    const start = projectCoordinates(record);
    if (record.isNeighbourhood) {
      return {type: 'suburb', text: text.toUpperCase(), minZoom: NEIGHBOURHOOD_MIN_ZOOM, start};
    }
    // A city of 10 million appears at zoom 2, and one of 10,000 at zoom 9.
    const minZoom = Math.min(SMALLEST_TOWN_MIN_ZOOM, 18 - 2.3 * Math.log10(population));
    return {type: population >= MIN_CITY_POPULATION ? 'city' : 'town', text, minZoom, start};
  });
}
