import type {Feature, MultiLineString, MultiPolygon, Polygon} from 'geojson';
import type {OsmFeature} from './osmFeatures';
import {getBounds, unprojectPoint, type WorldPoint} from './projection';
import type {LayerName} from './tile';
import {traceShoreline} from './traceShoreline';

export type LayerFeature = Feature<MultiLineString | Polygon | MultiPolygon, {layer: LayerName}>;

const LAYER_RULES: [LayerName, OsmFeature['shape'], tagKey: string, tagValue: RegExp][] = [
  ['highway', 'line', 'highway', /^(motorway|trunk|primary)/],
  ['avenue', 'line', 'highway', /^secondary/],
  ['collector', 'line', 'highway', /^tertiary/],
  ['street', 'line', 'highway', /^(residential|living_street|unclassified|pedestrian)$/],
  ['path', 'line', 'highway', /^(service|footway|path|cycleway|track)$/],
  ['stream', 'line', 'waterway', /^(river|stream|canal)$/],
  ['water', 'polygon', 'natural', /^water$/],
  ['sand', 'polygon', 'natural', /^(beach|sand)$/],
  ['pitch', 'polygon', 'leisure', /^(pitch|stadium)$/],
  ['building', 'polygon', 'building', /./],
  ['park', 'polygon', 'leisure', /^(park|garden|golf_course|recreation_ground|sports_centre)$/],
  ['park', 'polygon', 'landuse', /^(grass|forest|meadow|recreation_ground|cemetery)$/],
];

// In world units; about 3 km at Montevideo's latitude.
const SEA_MARGIN = 1e-4;

export function getLayerName(feature: OsmFeature): LayerName | undefined {
  return LAYER_RULES.find(
    ([, shape, tagKey, tagValue]) =>
      feature.shape === shape && tagValue.test(feature.tags[tagKey] ?? ''),
  )?.[0];
}

function createFeature(
  layer: LayerName,
  shape: OsmFeature['shape'],
  rings: WorldPoint[][],
): LayerFeature {
  const coordinates = rings.map(ring =>
    ring.map(unprojectPoint).map(({lat, lng}) => [Number(lng.toFixed(6)), Number(lat.toFixed(6))]),
  );
  const type = shape === 'line' ? 'MultiLineString' : 'Polygon';
  return {type: 'Feature', properties: {layer}, geometry: {type, coordinates}};
}

/** The extract has no coastline, and the world map's is too coarse to draw streets on. */
function createCoastFeatures(landLines: WorldPoint[][]): LayerFeature[] {
  const [northWest, southEast] = getBounds(landLines.flat());
  const shoreline = traceShoreline(landLines);
  const closeRingAt = (y: number): WorldPoint[] => [
    {x: northWest.x, y},
    ...shoreline,
    {x: southEast.x, y},
    {x: northWest.x, y},
  ];
  return [
    createFeature('sea', 'polygon', [closeRingAt(southEast.y + SEA_MARGIN)]),
    createFeature('land', 'polygon', [closeRingAt(northWest.y)]),
  ];
}

export function createStreetFeatures(osmFeatures: OsmFeature[]): LayerFeature[] {
  const features: LayerFeature[] = [];
  const landLines: WorldPoint[][] = [];
  for (const osmFeature of osmFeatures) {
    const layer = getLayerName(osmFeature);
    if (!layer) continue;
    features.push(createFeature(layer, osmFeature.shape, osmFeature.rings));
    landLines.push(...osmFeature.rings);
  }
  return [...createCoastFeatures(landLines), ...features];
}
