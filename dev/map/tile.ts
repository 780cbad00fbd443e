// The tile format that the dev server writes and the preview draws.

export const TILE_SIZE_PX = 256;
/** The number of coordinate units along a tile's edge. */
export const TILE_EXTENT = 4096;
export const MAX_ZOOM = 19;

/** The lowest zoom of each layer, in drawing order. */
export const LAYER_MIN_ZOOMS = {
  country: 0,
  sea: 10,
  land: 10,
  sand: 11,
  park: 11,
  pitch: 13,
  water: 10,
  stream: 12,
  building: 16,
  path: 15,
  street: 13,
  collector: 12,
  avenue: 10,
  highway: 10,
} as const;
export type LayerName = keyof typeof LAYER_MIN_ZOOMS;

export const LABEL_FONT_SIZES_PX = {
  city: 14,
  town: 12,
  suburb: 10,
  park: 11,
  street: 10,
  venue: 10,
};
export type LabelType = keyof typeof LABEL_FONT_SIZES_PX;

export interface TileLabel {
  type: LabelType;
  text: string;
  x: number;
  y: number;
  /** Clockwise, in radians. */
  angle: number;
}

export interface MapTile {
  /** The lines or polygon rings of each layer. */
  layers: Partial<Record<LayerName, [x: number, y: number][][]>>;
  labels: TileLabel[];
}

export interface TileCoordinates {
  z: number;
  x: number;
  y: number;
}
