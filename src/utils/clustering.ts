import type {Coordinates} from '@nowish/contract';
import type {MapRegion} from '../platform/MapView';
import {projectCoordinates, type WorldPoint} from './mercator';

interface Pin extends Coordinates {
  id: string;
}

/** A cluster is drawn at its first pin. */
export type Cluster<Item> = [Item, ...Item[]];

export interface Size {
  width: number;
  height: number;
}

interface ProjectedCluster<Item> extends WorldPoint {
  pins: Cluster<Item>;
}

/** Bounds the markers that a large map mounts. */
export const MAX_CLUSTER_COUNT = 60;
/** Markers this far outside the map are mounted, so that a short pan reveals them at once. */
const OVERSCAN_PT = 80;
const ZOOM_STEP = 1 / 8;

/** Measures the shorter way around the world. */
function getHorizontalDistance(first: WorldPoint, second: WorldPoint): number {
  const distance = Math.abs(first.x - second.x);
  return Math.min(distance, 1 - distance);
}

/** A spatial hash whose cells are at least as large as a marker, so a lookup reads only 3 by 3 cells. */
class ClusterGrid<Item extends Pin> {
  readonly clusters: ProjectedCluster<Item>[] = [];
  private readonly cellsByRow = new Map<number, Map<number, ProjectedCluster<Item>[]>>();
  private readonly columnCount: number;

  constructor(private readonly markerSize: Size) {
    this.columnCount = Math.max(1, Math.floor(1 / markerSize.width));
  }

  /** Adds `pin` to the nearest cluster whose marker its own would overlap, else starts a cluster at it. */
  addPin(pin: Item): void {
    const point = projectCoordinates(pin);
    const row = Math.floor(point.y / this.markerSize.height);
    const column = Math.floor(point.x * this.columnCount) % this.columnCount;
    const nearestCluster = this.findNearestCluster(point, row, column);
    if (nearestCluster) return void nearestCluster.pins.push(pin);

    const cluster: ProjectedCluster<Item> = {x: point.x, y: point.y, pins: [pin]};
    const cells = this.cellsByRow.get(row) ?? new Map<number, ProjectedCluster<Item>[]>();
    this.cellsByRow.set(row, cells.set(column, [...(cells.get(column) ?? []), cluster]));
    this.clusters.push(cluster);
  }

  private findNearestCluster(
    point: WorldPoint,
    row: number,
    column: number,
  ): ProjectedCluster<Item> | null {
    const {width, height} = this.markerSize;
    let nearestCluster: ProjectedCluster<Item> | null = null;
    // In marker sizes: two markers overlap when their distance is below 1.
    let minDistance = 1;
    for (let rowOffset = -1; rowOffset <= 1; rowOffset += 1) {
      const cells = this.cellsByRow.get(row + rowOffset);
      for (let columnOffset = -1; cells && columnOffset <= 1; columnOffset += 1) {
        const cell = cells.get((column + columnOffset + this.columnCount) % this.columnCount);
        if (!cell) continue;
        for (const cluster of cell) {
          const distance = Math.max(
            getHorizontalDistance(cluster, point) / width,
            Math.abs(cluster.y - point.y) / height,
          );
          if (distance >= minDistance) continue;
          nearestCluster = cluster;
          minDistance = distance;
        }
      }
    }
    return nearestCluster;
  }
}

/**
 * Partitions `pins` into clusters whose markers do not overlap. In `markerSize`, 1 is the world's
 * width. The result does not depend on the order of `pins`, so a repeated search moves no marker.
 */
export function clusterPins<Item extends Pin>(
  pins: readonly Item[],
  markerSize: Size,
): Cluster<Item>[] {
  const grid = new ClusterGrid<Item>(markerSize);
  const sortedPins = [...pins].sort((first, second) => (first.id < second.id ? -1 : 1));
  for (const pin of sortedPins) grid.addPin(pin);
  return grid.clusters.map(cluster => cluster.pins);
}

/** Returns the clusters in and around `region`, widening their spacing until `MAX_CLUSTER_COUNT` holds. */
export function getVisibleClusters<Item extends Pin>(
  pins: readonly Item[],
  region: MapRegion,
  mapSize: Size,
  markerSize: Size,
): Cluster<Item>[] {
  const worldWidthPt = (mapSize.width * 360) / region.lngDelta;
  const center = projectCoordinates(region);

  function isNearRegion(pin: Item, marginPt: number): boolean {
    const point = projectCoordinates(pin);
    return (
      getHorizontalDistance(point, center) * worldWidthPt <= mapSize.width / 2 + marginPt &&
      Math.abs(point.y - center.y) * worldWidthPt <= mapSize.height / 2 + marginPt
    );
  }

  // The wider margin completes the clusters at the edge of the overscan.
  const nearPins = pins.filter(pin => isNearRegion(pin, OVERSCAN_PT + markerSize.width));
  // Whole steps make the clusters independent of the noise in `lngDelta`.
  for (let step = Math.floor(Math.log2(worldWidthPt) / ZOOM_STEP); ; step -= 2) {
    const scale = 2 ** (step * ZOOM_STEP);
    const clusters = clusterPins(nearPins, {
      width: markerSize.width / scale,
      height: markerSize.height / scale,
    }).filter(([firstPin]) => isNearRegion(firstPin, OVERSCAN_PT));
    if (clusters.length <= MAX_CLUSTER_COUNT) return clusters;
  }
}
