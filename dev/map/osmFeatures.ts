import {VectorTile} from '@mapbox/vector-tile';
import {readdirSync, readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import path from 'node:path';
import {PbfReader} from 'pbf';
import type {WorldPoint} from './projection';

export interface OsmFeature {
  shape: 'point' | 'line' | 'polygon';
  /** OpenStreetMap tags, with the element's `@type` and `@id`. */
  tags: Record<string, string>;
  rings: WorldPoint[][];
}

const SHAPES = [null, 'point', 'line', 'polygon'] as const;

/** Reads the OpenStreetMap extract of Montevideo, without its unnamed points. */
export function* readOsmFeatures(): Generator<OsmFeature> {
  const packagePath = createRequire(import.meta.url).resolve('@mapbox/mvt-fixtures/package.json');
  const tileDirectory = path.join(packagePath, '../real-world/osm-qa-montevideo');
  for (const fileName of readdirSync(tileDirectory)) {
    const [zoom = 0, tileX = 0, tileY = 0] = path.basename(fileName, '.mvt').split('-').map(Number);
    const tile = new VectorTile(new PbfReader(readFileSync(path.join(tileDirectory, fileName))));
    for (const layer of Object.values(tile.layers)) {
      for (let index = 0; index < layer.length; index++) {
        const feature = layer.feature(index);
        const shape = SHAPES[feature.type];
        if (!shape || (shape === 'point' && !feature.properties.name)) continue;
        const tagEntries = Object.entries(feature.properties);
        yield {
          shape,
          tags: Object.fromEntries(tagEntries.map(([key, value]) => [key, String(value)])),
          rings: feature.loadGeometry().map(ring =>
            ring.map(({x, y}) => ({
              x: (tileX + x / layer.extent) / 2 ** zoom,
              y: (tileY + y / layer.extent) / 2 ** zoom,
            })),
          ),
        };
      }
    }
  }
}
