import type {MapTile, TileCoordinates} from '../../map/tile';
import {PREVIEW_API_PATH} from '../urls';
import {getLabelFont} from './drawTile';

let labelFonts: Promise<unknown> | undefined;

/** Also waits for the fonts of the labels, because a canvas does not redraw when one loads. */
export async function fetchTile({z, x, y}: TileCoordinates): Promise<MapTile> {
  labelFonts ??= Promise.allSettled([
    document.fonts.load(getLabelFont('street')),
    document.fonts.load(getLabelFont('city')),
  ]);
  const [response] = await Promise.all([
    fetch(`${PREVIEW_API_PATH}/tiles/${z}/${x}/${y}`),
    labelFonts,
  ]);
  if (!response.ok) throw new Error(`Tile ${z}/${x}/${y} returned status ${response.status}`);
  return (await response.json()) as MapTile;
}
