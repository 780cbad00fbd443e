import type {MapRegion} from '../platform/MapView';
import type {MapPin} from '../types/MapPin';
import {projectCoordinates, type WorldPoint} from './mercator';

/** A cluster is drawn at its first pin. */
export type Cluster = [MapPin, ...MapPin[]];

export interface MapSize {
  width: number;
  height: number;
}

interface ProjectedCluster extends WorldPoint {
  pins: Cluster;
}

/** With the user dot and the selected pin, the map mounts at most 150 markers. */
export const MAX_CLUSTER_COUNT = 148;
const MARKER_SPACING_PT = 46;
/** Markers this far outside the map are mounted, so that a short pan reveals them at once. */
const OVERSCAN_PT = 80;

/** Measures the shorter way around the world. */
function getHorizontalDistance(first: WorldPoint, second: WorldPoint): number {
  const distance = Math.abs(first.x - second.x);
  return Math.min(distance, 1 - distance);
}

/** A spatial hash whose cells are at least `spacing` wide, so a lookup reads only 3 by 3 cells. */
class ClusterGrid {
  readonly clusters: ProjectedCluster[] = [];
  private readonly cellsByRow = new Map<number, Map<number, ProjectedCluster[]>>();
  private readonly columnCount: number;

  constructor(private readonly spacing: number) {
    this.columnCount = Math.max(1, Math.floor(1 / spacing));
  }

  /** Adds `pin` to the nearest cluster within `spacing`, else starts a cluster at it. */
  addPin(pin: MapPin): void {
    const point = projectCoordinates(pin);
    const row = Math.floor(point.y * this.columnCount);
    const column = Math.floor(point.x * this.columnCount) % this.columnCount;
    const nearestCluster = this.findNearestCluster(point, row, column);
    if (nearestCluster) return void nearestCluster.pins.push(pin);

    const cluster: ProjectedCluster = {x: point.x, y: point.y, pins: [pin]};
    const cells = this.cellsByRow.get(row) ?? new Map<number, ProjectedCluster[]>();
    this.cellsByRow.set(row, cells.set(column, [...(cells.get(column) ?? []), cluster]));
    this.clusters.push(cluster);
  }

  private findNearestCluster(
    point: WorldPoint,
    row: number,
    column: number,
  ): ProjectedCluster | null {
    let nearestCluster: ProjectedCluster | null = null;
    let minSquaredDistance = this.spacing ** 2;
    for (let rowOffset = -1; rowOffset <= 1; rowOffset += 1) {
      const cells = this.cellsByRow.get(row + rowOffset);
      for (let columnOffset = -1; cells && columnOffset <= 1; columnOffset += 1) {
        const cell = cells.get((column + columnOffset + this.columnCount) % this.columnCount);
        if (!cell) continue;
        for (const cluster of cell) {
          const squaredDistance =
            getHorizontalDistance(cluster, point) ** 2 + (cluster.y - point.y) ** 2;
          if (squaredDistance >= minSquaredDistance) continue;
          nearestCluster = cluster;
          minSquaredDistance = squaredDistance;
        }
      }
    }
    return nearestCluster;
  }
}

/**
 * Partitions `pins` into clusters that are at least `spacing` apart, where 1 is the world's width.
 * The result does not depend on the order of `pins`, so a repeated search moves no marker.
 */
export function clusterPins(pins: readonly MapPin[], spacing: number): Cluster[] {
  const grid = new ClusterGrid(spacing);
  const sortedPins = [...pins].sort((first, second) => (first.id < second.id ? -1 : 1));
  for (const pin of sortedPins) grid.addPin(pin);
  return grid.clusters.map(cluster => cluster.pins);
}

/** Returns the clusters in and around `region`, widening their spacing until `MAX_CLUSTER_COUNT` holds. */
export function getVisibleClusters(
  pins: readonly MapPin[],
  region: MapRegion,
  {width, height}: MapSize,
): Cluster[] {
  const worldWidthPt = (width * 360) / region.lngDelta;
  const center = projectCoordinates(region);

  function isNearRegion(pin: MapPin, marginPt: number): boolean {
    const point = projectCoordinates(pin);
    return (
      getHorizontalDistance(point, center) * worldWidthPt <= width / 2 + marginPt &&
      Math.abs(point.y - center.y) * worldWidthPt <= height / 2 + marginPt
    );
  }

  // The wider margin completes the clusters at the edge of the overscan.
  const nearPins = pins.filter(pin => isNearRegion(pin, OVERSCAN_PT + 2 * MARKER_SPACING_PT));
  // Rounding to half zoom levels makes the clusters independent of the noise in `lngDelta`.
  for (let zoom = Math.round(2 * Math.log2(worldWidthPt)) / 2; ; zoom -= 0.5) {
    const clusters = clusterPins(nearPins, MARKER_SPACING_PT / 2 ** zoom).filter(([firstPin]) =>
      isNearRegion(firstPin, OVERSCAN_PT),
    );
    if (clusters.length <= MAX_CLUSTER_COUNT) return clusters;
  }
}
