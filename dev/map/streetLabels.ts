import simplify from 'simplify-js';
import type {LabelSource} from './labelLayout';
import type {OsmFeature} from './osmFeatures';
import {getBounds, getPointDistance, interpolatePoint} from './projection';
import {getLayerName} from './streetLayers';
import {TILE_SIZE_PX, type LayerName} from './tile';

const STREET_LABEL_MIN_ZOOMS: Partial<Record<LayerName, number>> = {
  highway: 13,
  avenue: 13.5,
  collector: 14,
  street: 16,
};
const ABBREVIATIONS: Record<string, string> = {
  Avenida: 'Av.',
  Bulevar: 'Bv.',
  Camino: 'Cno.',
  Doctor: 'Dr.',
  General: 'Gral.',
  Ingeniero: 'Ing.',
  Presidente: 'Pte.',
};
// In world units; about 13 m at Montevideo's latitude.
const STRAIGHT_LINE_TOLERANCE = 4e-7;
const MIN_LABELLED_PARK_SIZE_PX = 70;
const VENUE_MIN_ZOOM = 17;

function createStreetLabels(feature: OsmFeature, name: string, minZoom: number): LabelSource[] {
  const text = name.replace(/\p{L}+/gu, word => ABBREVIATIONS[word] ?? word);
  return feature.rings.flatMap(line => {
    const corners = simplify(line, STRAIGHT_LINE_TOLERANCE, true);
    return corners.slice(0, -1).map((start, index): LabelSource => ({
      type: 'street',
      text,
      minZoom,
      start,
      end: corners[index + 1],
    }));
  });
}

export function createOsmLabels(feature: OsmFeature): LabelSource[] {
  const {name, place, amenity = ''} = feature.tags;
  if (!name) return [];
  const layer = getLayerName(feature);
  const streetMinZoom = layer && STREET_LABEL_MIN_ZOOMS[layer];
  if (streetMinZoom) return createStreetLabels(feature, name, streetMinZoom);

  const bounds = getBounds(feature.rings.flat());
  const start = interpolatePoint(...bounds, 0.5);
  if (place === 'suburb') return [{type: 'suburb', text: name.toUpperCase(), minZoom: 12, start}];
  if (layer === 'park') {
    const minZoom = Math.log2(
      MIN_LABELLED_PARK_SIZE_PX / TILE_SIZE_PX / getPointDistance(...bounds),
    );
    return [{type: 'park', text: name, minZoom: Math.max(13, minZoom), start}];
  }
  return /^(cafe|bar|pub|theatre)$/.test(amenity)
    ? [{type: 'venue', text: name, minZoom: VENUE_MIN_ZOOM, start}]
    : [];
}
