import {
  LABEL_FONT_SIZES_PX,
  TILE_EXTENT,
  type LabelType,
  type LayerName,
  type MapTile,
  type TileLabel,
} from '../../map/tile';
import type {MapPalette} from './palettes';

export interface TileStyle {
  palette: MapPalette;
  /** The map's fractional zoom. */
  zoom: number;
  /** The displayed length of the tile's edge, in CSS pixels. */
  sizePx: number;
}

const AREA_LAYERS = ['sand', 'park', 'pitch', 'water', 'building'] as const;
const ROAD_LAYERS = ['street', 'collector', 'avenue', 'highway'] as const;
const REFERENCE_ZOOM = 15;
/** In CSS pixels at `REFERENCE_ZOOM`. */
const LINE_WIDTHS = {
  land: 16,
  stream: 2.5,
  path: 1,
  street: 3.2,
  collector: 4.6,
  avenue: 6,
  highway: 6.5,
};
const WIDTH_FACTOR_PER_ZOOM = 1.6;
const MAX_LINE_WIDTH_PX = 40;
const CASING_WIDTH_PX = 1.2;
const GRID_CELL_COUNT = 4;
const HALO_WIDTH_PX = 3;

export function getLabelFont(type: LabelType): string {
  return `${type === 'street' ? 400 : 600} ${LABEL_FONT_SIZES_PX[type]}px Inter, sans-serif`;
}

function createPath(tile: MapTile, layer: LayerName): Path2D {
  const path = new Path2D();
  for (const ring of tile.layers[layer] ?? []) {
    ring.forEach(([x, y], index) => (index === 0 ? path.moveTo(x, y) : path.lineTo(x, y)));
  }
  return path;
}

/** A grid makes movement visible where there is no street data. */
function createGridPath(): Path2D {
  const path = new Path2D();
  for (let index = 0; index < GRID_CELL_COUNT; index++) {
    const offset = ((index + 0.5) * TILE_EXTENT) / GRID_CELL_COUNT;
    path.addPath(new Path2D(`M${offset} 0V${TILE_EXTENT}M0 ${offset}H${TILE_EXTENT}`));
  }
  return path;
}

function drawLayers(
  context: CanvasRenderingContext2D,
  tile: MapTile,
  {palette, zoom, sizePx}: TileStyle,
): void {
  const getWidthPx = (layer: keyof typeof LINE_WIDTHS): number =>
    Math.min(
      MAX_LINE_WIDTH_PX,
      LINE_WIDTHS[layer] * WIDTH_FACTOR_PER_ZOOM ** (zoom - REFERENCE_ZOOM),
    );
  const fillLayer = (layer: LayerName): void => {
    context.fillStyle = palette.layers[layer];
    context.fill(createPath(tile, layer));
  };
  const strokePath = (path: Path2D, color: string, widthPx: number): void => {
    context.strokeStyle = color;
    context.lineWidth = (widthPx * TILE_EXTENT) / sizePx;
    context.stroke(path);
  };
  const strokeLayer = (layer: keyof typeof LINE_WIDTHS): void =>
    strokePath(createPath(tile, layer), palette.layers[layer], getWidthPx(layer));

  context.fillStyle = palette.layers.sea;
  context.fillRect(0, 0, 2 * TILE_EXTENT, 2 * TILE_EXTENT);
  fillLayer('country');
  strokePath(createPath(tile, 'country'), palette.border, 0.6);
  strokePath(createGridPath(), palette.grid, 1);
  fillLayer('sea');
  fillLayer('land');
  strokeLayer('land');
  AREA_LAYERS.forEach(fillLayer);
  strokeLayer('stream');
  strokeLayer('path');
  for (const layer of ROAD_LAYERS.filter(layer => getWidthPx(layer) > 2 * CASING_WIDTH_PX)) {
    const color = layer === 'highway' ? palette.highwayCasing : palette.roadCasing;
    strokePath(createPath(tile, layer), color, getWidthPx(layer) + CASING_WIDTH_PX);
  }
  ROAD_LAYERS.forEach(strokeLayer);
}

function drawLabel(
  context: CanvasRenderingContext2D,
  label: TileLabel,
  {palette, sizePx}: TileStyle,
): void {
  context.save();
  context.translate(label.x, label.y);
  context.rotate(label.angle);
  context.scale(TILE_EXTENT / sizePx, TILE_EXTENT / sizePx);
  context.font = getLabelFont(label.type);
  context.letterSpacing = label.type === 'suburb' ? '1px' : '0px';
  context.textAlign = 'center';
  context.textBaseline = 'middle';
  context.lineWidth = HALO_WIDTH_PX;
  context.strokeStyle = palette.halo;
  context.strokeText(label.text, 0, 0);
  context.fillStyle = palette.labels[label.type];
  context.fillText(label.text, 0, 0);
  context.restore();
}

export function drawTile(canvas: HTMLCanvasElement, tile: MapTile, style: TileStyle): void {
  canvas.width = canvas.height = Math.round(style.sizePx * devicePixelRatio);
  const context = canvas.getContext('2d');
  if (!context) return;
  context.scale(canvas.width / TILE_EXTENT, canvas.height / TILE_EXTENT);
  context.lineCap = context.lineJoin = 'round';
  drawLayers(context, tile, style);
  for (const label of tile.labels) drawLabel(context, label, style);
}
