import {stat} from 'node:fs/promises';
import {coordinatesSchema} from '@nowish/contract';
import {sql} from 'kysely';
import type {Database} from '../../../db/database';
import {createIdFilter} from './idFilter';
import {parseFeature, type Feature} from './parseFeature';
import {readOsmFile, type OsmElement} from './readOsmFile';
import {saveFeatures, type FeatureKind} from './saveFeatures';
import {createStagingTables, type StagingTables} from './stagingTables';

// A relation refers to ways, and a way to nodes, but a file stores them in the opposite order.
const PASS_ELEMENT_TYPES = ['relation', 'way', 'node'] as const;

/** `reading` counts bytes over all passes, and the other phases count saved rows. */
type ProgressListener = (
  phase: 'reading' | FeatureKind,
  completedCount: number,
  totalCount: number,
) => void;

/** Returns what locates a way or a relation. The centre of a curved street's box is not on it. */
function listMembers(
  element: Exclude<OsmElement, {type: 'node'}>,
  feature: Feature,
): {type: string; ref: number}[] {
  if (element.type === 'relation') return element.members;
  const middleNodeId = feature.streetAlternateNames && element.refs[element.refs.length >> 1];
  return (middleNodeId ? [middleNodeId] : element.refs).map(ref => ({type: 'node', ref}));
}

/** Stages every feature of the file with the ways and nodes that locate it. */
async function stageFile(
  staging: StagingTables,
  filePath: string,
  onProgress: ProgressListener,
): Promise<void> {
  const requiredWayIds = createIdFilter();
  const requiredNodeIds = createIdFilter();
  const {size} = await stat(filePath);

  function stageElement(element: OsmElement): void {
    const feature = element.tags && parseFeature(element.tags);
    const requiredIds = element.type === 'node' ? requiredNodeIds : requiredWayIds;
    const isRequired = requiredIds.has(element.id);
    if (!feature && !isRequired) return;
    const id = `osm:${element.type}/${element.id}`;
    if (element.type === 'node') {
      const {data: position} = coordinatesSchema.safeParse({lat: element.lat, lng: element.lon});
      if (position && feature) staging.addRow('osm_features', {id, feature, ...position});
      if (position && isRequired) staging.addRow('osm_nodes', {node_id: element.id, ...position});
      return;
    }
    for (const nodeId of element.type === 'way' && isRequired ? element.refs : []) {
      requiredNodeIds.add(nodeId);
      staging.addRow('osm_way_nodes', {way_id: element.id, node_id: nodeId});
    }
    if (!feature) return;
    staging.addRow('osm_elements', {id, feature});
    for (const {type, ref} of listMembers(element, feature)) {
      if (type === 'way') {
        requiredWayIds.add(ref);
        staging.addRow('osm_element_ways', {id, way_id: ref});
      } else if (type === 'node') {
        requiredNodeIds.add(ref);
        staging.addRow('osm_element_nodes', {id, node_id: ref});
      }
    }
  }

  for (const [passIndex, elementType] of PASS_ELEMENT_TYPES.entries()) {
    for await (const {elements, byteOffset} of readOsmFile(filePath, elementType)) {
      elements.forEach(stageElement);
      await staging.flushFullBatches();
      onProgress('reading', passIndex * size + byteOffset, PASS_ELEMENT_TYPES.length * size);
    }
  }
}

/** Adds or updates the features that `stageFeatures` stages, in one transaction. */
export async function importFeatures(
  database: Database,
  stageFeatures: (staging: StagingTables) => Promise<void>,
  onProgress: ProgressListener = () => {},
): Promise<Record<FeatureKind, number>> {
  const counts = await database.transaction().execute(async transaction => {
    const staging = await createStagingTables(transaction);
    await stageFeatures(staging);
    await staging.locateElements();
    return saveFeatures(transaction, onProgress);
  });
  // Searches are index-only scans, which depend on the visibility map.
  await sql`vacuum analyze places, place_search_terms, addresses`.execute(database);
  return counts;
}

/** Adds or updates the places, streets and addresses of an OpenStreetMap extract. */
export function importPlaces(
  database: Database,
  filePath: string,
  onProgress: ProgressListener,
): Promise<Record<FeatureKind, number>> {
  return importFeatures(database, staging => stageFile(staging, filePath, onProgress), onProgress);
}
