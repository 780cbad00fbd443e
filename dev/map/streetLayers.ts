import concaveman from 'concaveman';
import type {Feature, MultiLineString, MultiPolygon, Polygon} from 'geojson';
import type {OsmFeature} from './osmFeatures';
import {getBounds, interpolatePoint, unprojectPoint, type WorldPoint} from './projection';
import type {LayerName} from './tile';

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

// In world units; about 300 m at Montevideo's latitude.
const MIN_SHORE_SEGMENT_LENGTH = 9e-6;
const SHORE_CONCAVITY = 1.6;
const SEA_MARGIN = 1e-4;
const BORDER_POINT_COUNT = 200;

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

/** The extract has no coastline, so the land is the concave hull of everything mapped on it. */
function createCoastFeatures(landPoints: WorldPoint[]): LayerFeature[] {
  const [northWest, southEast] = getBounds(landPoints);
  const northEast = {x: southEast.x, y: northWest.y};
  const getShoreEnd = (x: number): WorldPoint => {
    const edgePoints = landPoints.filter(
      point => Math.abs(point.x - x) < 2 * MIN_SHORE_SEGMENT_LENGTH,
    );
    return {x, y: getBounds(edgePoints)[1].y};
  };
  // Points along the inland edges of the extract keep the hull out of sparsely mapped farmland.
  const inlandEdges = [
    [getShoreEnd(northWest.x), northWest],
    [northWest, northEast],
    [northEast, getShoreEnd(northEast.x)],
  ] as const;
  const borderPoints = inlandEdges.flatMap(([start, end]) =>
    Array.from({length: BORDER_POINT_COUNT}, (_, index) =>
      interpolatePoint(start, end, index / BORDER_POINT_COUNT),
    ),
  );
  const hull = concaveman(
    [...landPoints, ...borderPoints].map(({x, y}) => [x, y]),
    SHORE_CONCAVITY,
    MIN_SHORE_SEGMENT_LENGTH,
  );
  const [seaNorth, seaSouth] = [northWest.y + SEA_MARGIN / 2, southEast.y + SEA_MARGIN];
  const seaRing = [
    {x: northWest.x, y: seaNorth},
    {x: northEast.x, y: seaNorth},
    {x: northEast.x, y: seaSouth},
    {x: northWest.x, y: seaSouth},
    {x: northWest.x, y: seaNorth},
  ];
  return [
    createFeature('sea', 'polygon', [seaRing]),
    createFeature('land', 'polygon', [hull.map(([x = 0, y = 0]) => ({x, y}))]),
  ];
}

export function createStreetFeatures(osmFeatures: OsmFeature[]): LayerFeature[] {
  const features: LayerFeature[] = [];
  const landPoints: WorldPoint[] = [];
  for (const osmFeature of osmFeatures) {
    const layer = getLayerName(osmFeature);
    if (!layer) continue;
    features.push(createFeature(layer, osmFeature.shape, osmFeature.rings));
    // Buildings also stand on islands, which the hull would join to the mainland.
    if (layer !== 'building') landPoints.push(...osmFeature.rings.flat());
  }
  return [...createCoastFeatures(landPoints), ...features];
}
