import {createHash} from 'node:crypto';
import {existsSync, mkdirSync, readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import writeFileAtomic from 'write-file-atomic';
import {parseVenue} from '../../server/src/modules/places/osm/parseVenue';
import type {PlaceRecord} from '../../server/src/modules/places/upsertPlaces';
import {DATA_DIRECTORY, DEV_DIRECTORY} from '../launcher/paths';
import type {LabelSource} from './labelLayout';
import {readOsmFeatures, type OsmFeature} from './osmFeatures';
import {getBounds, interpolatePoint, unprojectPoint} from './projection';
import {createOsmLabels} from './streetLabels';
import {createStreetFeatures, type LayerFeature} from './streetLayers';
import {TileSource} from './TileSource';
import {readCityLabels, readCountryFeatures} from './world';

interface StreetData {
  features: LayerFeature[];
  labels: LabelSource[];
  venues: PlaceRecord[];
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

function createVenues(osmFeatures: OsmFeature[]): PlaceRecord[] {
  // A feature that crosses a tile boundary occurs once per tile.
  const venuesById = new Map<string, PlaceRecord>();
  for (const {tags, rings} of osmFeatures) {
    const venue = parseVenue(tags);
    const id = `osm:${tags['@type']}/${tags['@id']}`;
    const center = interpolatePoint(...getBounds(rings.flat()), 0.5);
    if (venue) venuesById.set(id, {id, ...venue, ...unprojectPoint(center)});
  }
  return [...venuesById.values()];
}

function buildStreetData(): StreetData {
  const osmFeatures = [...readOsmFeatures()];
  return {
    features: createStreetFeatures(osmFeatures),
    labels: osmFeatures.flatMap(createOsmLabels),
    venues: createVenues(osmFeatures),
  };
}

/** Returns the streets and venues of Montevideo, cached until the extraction code changes. */
export function loadStreetData(): StreetData {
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
