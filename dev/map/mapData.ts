import {createHash} from 'node:crypto';
import {existsSync, mkdirSync, readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import type {Coordinates} from '@nowish/contract';
import writeFileAtomic from 'write-file-atomic';
import type {Database} from '../../server/src/db/database';
import {importFeatures} from '../../server/src/modules/places/osm/importPlaces';
import {parseFeature, type Feature} from '../../server/src/modules/places/osm/parseFeature';
import type {PlaceRecord} from '../../server/src/modules/places/upsertPlaces';
import {DATA_DIRECTORY, DEV_DIRECTORY} from '../launcher/paths';
import type {LabelSource} from './labelLayout';
import {readOsmFeatures, type OsmFeature} from './osmFeatures';
import {getBounds, interpolatePoint, unprojectPoint} from './projection';
import {createOsmLabels} from './streetLabels';
import {createStreetFeatures, type LayerFeature} from './streetLayers';
import {TileSource} from './TileSource';
import {readCityLabels, readCountryFeatures} from './world';

interface LocatedFeature extends Coordinates {
  id: string;
  feature: Feature;
}

interface StreetData {
  features: LayerFeature[];
  labels: LabelSource[];
  placeFeatures: LocatedFeature[];
}

const SOURCE_DIRECTORY = path.join(DEV_DIRECTORY, 'map');
const CACHE_PATH = path.join(DATA_DIRECTORY, 'map.json');

function hashSourceFiles(): string {
  const hash = createHash('sha256');
  for (const fileName of readdirSync(SOURCE_DIRECTORY)) {
    hash.update(readFileSync(path.join(SOURCE_DIRECTORY, fileName)));
  }
  return hash.digest('hex');
}

function locateFeatures(osmFeatures: OsmFeature[]): LocatedFeature[] {
  // A feature that crosses a tile boundary occurs once per tile.
  const featuresById = new Map<string, LocatedFeature>();
  for (const {tags, rings} of osmFeatures) {
    const feature = parseFeature(tags);
    const id = `osm:${tags['@type']}/${tags['@id']}`;
    const center = interpolatePoint(...getBounds(rings.flat()), 0.5);
    if (feature) featuresById.set(id, {id, feature, ...unprojectPoint(center)});
  }
  return [...featuresById.values()];
}

function buildStreetData(): StreetData {
  const osmFeatures = [...readOsmFeatures()];
  return {
    features: createStreetFeatures(osmFeatures),
    labels: osmFeatures.flatMap(createOsmLabels),
    placeFeatures: locateFeatures(osmFeatures),
  };
}

/** Returns the streets and venues of Montevideo, cached until the extraction code changes. */
function loadStreetData(): StreetData {
  const sourceHash = hashSourceFiles();
  if (existsSync(CACHE_PATH)) {
    const cachedData = JSON.parse(readFileSync(CACHE_PATH, 'utf8')) as StreetData & {
      sourceHash: string;
    };
    if (cachedData.sourceHash === sourceHash) return cachedData;
  }
  const streetData = buildStreetData();
  mkdirSync(DATA_DIRECTORY, {recursive: true});
  writeFileAtomic.sync(CACHE_PATH, JSON.stringify({sourceHash, ...streetData}));
  return streetData;
}

/** Imports Montevideo's places, streets and districts, and returns its venues. */
export async function importDemoPlaces(database: Database): Promise<PlaceRecord[]> {
  const {placeFeatures} = loadStreetData();
  await importFeatures(database, staging => {
    for (const row of placeFeatures) staging.addRow('osm_features', row);
    return staging.flushFullBatches();
  });
  return placeFeatures.flatMap(({feature: {venue}, ...place}) =>
    venue ? {...place, ...venue} : [],
  );
}

export async function createTileSource(): Promise<TileSource> {
  const {features, labels} = loadStreetData();
  const [northWest, southEast] = getBounds(labels.map(label => label.start));
  // The street data names its own neighbourhoods.
  const cityLabels = (await readCityLabels()).filter(
    ({type, start: {x, y}}) =>
      type === 'city' || x < northWest.x || x > southEast.x || y < northWest.y || y > southEast.y,
  );
  return new TileSource([...readCountryFeatures(), ...features], [...cityLabels, ...labels]);
}
