import GeoJSONVT from 'geojson-vt';
import {LabelLayout, type LabelSource} from './labelLayout';
import type {LayerFeature} from './streetLayers';
import {
  LAYER_MIN_ZOOMS,
  MAX_ZOOM,
  TILE_EXTENT,
  type LayerName,
  type MapTile,
  type TileCoordinates,
} from './tile';

// In tile units. The buffer is wider than half the widest stroke, so that strokes join across tiles.
const TILE_OPTIONS = {
  maxZoom: MAX_ZOOM,
  extent: TILE_EXTENT,
  buffer: 512,
  tolerance: 6,
  indexMaxZoom: 0,
};

/** Cuts features and labels into tiles on demand. */
export class TileSource {
  private readonly featureIndex: GeoJSONVT;
  private readonly labelSources: LabelSource[];
  private readonly labelLayoutsByZoom: LabelLayout[] = [];

  constructor(features: LayerFeature[], labelSources: LabelSource[]) {
    this.featureIndex = new GeoJSONVT({type: 'FeatureCollection', features}, TILE_OPTIONS);
    this.labelSources = labelSources.toSorted((first, second) => first.minZoom - second.minZoom);
  }

  getTile({z, x, y}: TileCoordinates): MapTile {
    const layers: MapTile['layers'] = {};
    for (const feature of this.featureIndex.getTile(z, x, y)?.features ?? []) {
      const layer = feature.tags?.layer as LayerName;
      if (z >= LAYER_MIN_ZOOMS[layer]) {
        (layers[layer] ??= []).push(...(feature.geometry as [number, number][][]));
      }
    }
    const labelLayout = (this.labelLayoutsByZoom[z] ??= new LabelLayout(this.labelSources, z));
    return {layers, labels: labelLayout.getTileLabels(x, y)};
  }
}
