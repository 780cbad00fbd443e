import {KM_PER_LATITUDE_DEGREE, toRadians} from '@nowish/contract';
import type {MapCircle, MapRegion} from '../../../src/platform/MapView';
import type {Size} from '../../../src/utils/clustering';
import {projectCoordinates, type WorldPoint} from '../../map/projection';
import {MAX_ZOOM, TILE_SIZE_PX, type TileCoordinates} from '../../map/tile';
import {drawTile} from './drawTile';
import {fetchTile} from './fetchTile';
import type {MapPalette} from './palettes';

export interface MapScene {
  region: MapRegion;
  circles: readonly MapCircle[] | undefined;
  palette: MapPalette;
}

interface Viewport extends Size {
  /** The fractional zoom. */
  zoom: number;
  worldSizePx: number;
  /** The top left corner, in CSS pixels from that of the world. */
  origin: WorldPoint;
}

const EQUATOR_LENGTH_M = 360 * KM_PER_LATITUDE_DEGREE * 1000;

/** Returns the smallest viewport of `size` that contains `region`. */
function getViewport(region: MapRegion, {width, height}: Size): Viewport {
  const center = projectCoordinates(region);
  const worldSizePx = Math.min(
    (360 * width) / region.lngDelta,
    (360 * height * Math.cos(toRadians(region.lat))) / region.latDelta,
    TILE_SIZE_PX * 2 ** MAX_ZOOM,
  );
  const origin = {x: center.x * worldSizePx - width / 2, y: center.y * worldSizePx - height / 2};
  return {width, height, zoom: Math.log2(worldSizePx / TILE_SIZE_PX), worldSizePx, origin};
}

/** An `x` is not wrapped at the antimeridian. */
function listTiles({width, height, zoom, worldSizePx, origin}: Viewport): TileCoordinates[] {
  const z = Math.round(zoom);
  const sizePx = worldSizePx / 2 ** z;
  const tiles: TileCoordinates[] = [];
  for (let y = Math.floor(origin.y / sizePx); y * sizePx < origin.y + height; y++) {
    for (let x = Math.floor(origin.x / sizePx); x * sizePx < origin.x + width; x++)
      tiles.push({z, x, y});
  }
  return tiles;
}

/** Returns a function that draws the tile in device pixels. */
async function loadTile(
  {z, x, y}: TileCoordinates,
  {zoom, worldSizePx, origin}: Viewport,
  palette: MapPalette,
): Promise<(context: CanvasRenderingContext2D) => void> {
  const tileCount = 2 ** z;
  const tile = await fetchTile({z, x: (x + tileCount) % tileCount, y});
  return context => {
    const sizePx = worldSizePx / tileCount;
    const canvas = document.createElement('canvas');
    drawTile(canvas, tile, {palette, zoom, sizePx});
    // Whole pixels that overlap leave no seam between adjacent tiles.
    const left = Math.floor((x * sizePx - origin.x) * devicePixelRatio);
    const top = Math.floor((y * sizePx - origin.y) * devicePixelRatio);
    const deviceSizePx = Math.ceil(sizePx * devicePixelRatio);
    context.drawImage(canvas, left, top, deviceSizePx, deviceSizePx);
  };
}

function drawCircle(
  context: CanvasRenderingContext2D,
  circle: MapCircle,
  {worldSizePx, origin}: Viewport,
): void {
  const {x, y} = projectCoordinates(circle);
  const radiusPx =
    (circle.radiusM * worldSizePx) / (EQUATOR_LENGTH_M * Math.cos(toRadians(circle.lat)));
  context.beginPath();
  context.arc(x * worldSizePx - origin.x, y * worldSizePx - origin.y, radiusPx, 0, 2 * Math.PI);
  context.fillStyle = circle.fillColor;
  context.strokeStyle = circle.strokeColor;
  context.fill();
  context.stroke();
}

/** Draws `scene` once its tiles have loaded or failed, unless `signal` is aborted by then. */
export async function drawRegion(
  canvas: HTMLCanvasElement,
  size: Size,
  {region, circles = [], palette}: MapScene,
  signal: AbortSignal,
): Promise<void> {
  const viewport = getViewport(region, size);
  const results = await Promise.allSettled(
    listTiles(viewport).map(coordinates => loadTile(coordinates, viewport, palette)),
  );
  const context = canvas.getContext('2d');
  if (signal.aborted || !context) return;
  canvas.width = Math.round(size.width * devicePixelRatio);
  canvas.height = Math.round(size.height * devicePixelRatio);
  for (const result of results) if (result.status === 'fulfilled') result.value(context);
  context.scale(devicePixelRatio, devicePixelRatio);
  for (const circle of circles) drawCircle(context, circle, viewport);
}
