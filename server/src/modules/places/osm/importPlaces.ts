import {stat} from 'node:fs/promises';
import {coordinatesSchema} from '@nowish/contract';
import {sql} from 'kysely';
import type {Database} from '../../../db/database';
import {upsertPlaces} from '../upsertPlaces';
import {createIdFilter} from './idFilter';
import {parseVenue, VENUE_TAG_KEYS} from './parseVenue';
import {readOsmFile, type OsmElement} from './readOsmFile';
import {createStagingTables, type StagingTables} from './stagingTables';

// A relation refers to ways, and a way to nodes, but a file stores them in the opposite order.
const PASS_ELEMENT_TYPES = ['relation', 'way', 'node'] as const;

interface ImportProgress {
  /** `reading` counts bytes over all passes, and `saving` counts venues. */
  phase: 'reading' | 'saving';
  completedCount: number;
  totalCount: number;
}

export interface ImportResult {
  importedCount: number;
  /** Ways and relations with none of their nodes in the file. */
  skippedCount: number;
}

type ProgressListener = (progress: ImportProgress) => void;

/** Stages every venue of the file with the ways and nodes that locate it. Returns the venue count. */
async function stageVenues(
  staging: StagingTables,
  filePath: string,
  onProgress: ProgressListener,
): Promise<number> {
  const requiredWayIds = createIdFilter();
  const requiredNodeIds = createIdFilter();
  const totalCount = (await stat(filePath)).size * PASS_ELEMENT_TYPES.length;
  let completedCount = 0;
  let venueCount = 0;

  function stageVenue(element: OsmElement): void {
    const venue = element.tags && parseVenue(element.tags);
    if (!venue) return;
    const id = `osm:${element.type}/${element.id}`;
    staging.addRow('osm_venues', {id, venue});
    venueCount++;
    const members =
      element.type === 'relation' ? element.members : [{type: element.type, ref: element.id}];
    for (const {type, ref} of members) {
      if (type === 'way') {
        requiredWayIds.add(ref);
        staging.addRow('osm_venue_ways', {venue_id: id, way_id: ref});
      } else if (type === 'node') {
        requiredNodeIds.add(ref);
        staging.addRow('osm_venue_nodes', {venue_id: id, node_id: ref});
      }
    }
  }

  function stageGeometry(element: OsmElement): void {
    if (element.type === 'way' && requiredWayIds.has(element.id)) {
      for (const nodeId of element.refs) {
        requiredNodeIds.add(nodeId);
        staging.addRow('osm_way_nodes', {way_id: element.id, node_id: nodeId});
      }
    } else if (element.type === 'node' && requiredNodeIds.has(element.id)) {
      const {data: coordinates} = coordinatesSchema.safeParse({lat: element.lat, lng: element.lon});
      if (coordinates) staging.addRow('osm_nodes', {node_id: element.id, ...coordinates});
    }
  }

  for (const elementType of PASS_ELEMENT_TYPES) {
    for await (const {elements, byteCount} of readOsmFile(filePath, elementType, VENUE_TAG_KEYS)) {
      for (const element of elements) {
        stageVenue(element);
        stageGeometry(element);
      }
      await staging.flushFullBatches();
      completedCount += byteCount;
      onProgress({phase: 'reading', completedCount, totalCount});
    }
  }
  return venueCount;
}

/** Adds or updates the venues of an OpenStreetMap extract, in one transaction. */
export async function importPlaces(
  database: Database,
  filePath: string,
  onProgress: ProgressListener,
): Promise<ImportResult> {
  const result = await database.transaction().execute(async transaction => {
    const staging = await createStagingTables(transaction);
    const totalCount = await stageVenues(staging, filePath, onProgress);
    let completedCount = 0;
    for await (const places of staging.readPlaces()) {
      await upsertPlaces(transaction, places);
      completedCount += places.length;
      onProgress({phase: 'saving', completedCount, totalCount});
    }
    return {importedCount: completedCount, skippedCount: totalCount - completedCount};
  });
  // Searches are index-only scans, which depend on the visibility map.
  await sql`vacuum analyze places, place_search_terms`.execute(database);
  return result;
}
