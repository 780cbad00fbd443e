import {GridLayer, type Coords, type DoneCallback, type LeafletEventHandlerFn} from 'leaflet';
import {MAX_ZOOM, TILE_SIZE_PX, type MapTile} from '../../map/tile';
import {drawTile} from './drawTile';
import {fetchTile} from './fetchTile';
import type {MapPalette} from './palettes';

/** Draws each tile at its displayed size, so that it is sharp at a fractional zoom too. */
export class CanvasTileLayer extends GridLayer {
  private readonly tilesByCanvas = new Map<HTMLCanvasElement, MapTile>();

  constructor(private readonly palette: MapPalette) {
    super({maxZoom: MAX_ZOOM, updateWhenZooming: false, updateWhenIdle: false});
    this.on('tileunload', ({tile}) =>
      this.tilesByCanvas.delete(tile as unknown as HTMLCanvasElement),
    );
  }

  override getEvents(): Record<string, LeafletEventHandlerFn> {
    return {
      ...super.getEvents?.(),
      zoomend: () => this.tilesByCanvas.forEach((tile, canvas) => this.paintTile(canvas, tile)),
    };
  }

  protected override createTile(coords: Coords, done: DoneCallback): HTMLElement {
    const canvas = document.createElement('canvas');
    canvas.dataset.zoom = String(coords.z);
    fetchTile(coords).then(
      tile => {
        // Leaflet detaches a tile that left the viewport while it was loading.
        if (!canvas.isConnected) return;
        this.tilesByCanvas.set(canvas, tile);
        this.paintTile(canvas, tile);
        done(undefined, canvas);
      },
      (error: Error) => canvas.isConnected && done(error, canvas),
    );
    return canvas;
  }

  private paintTile(canvas: HTMLCanvasElement, tile: MapTile): void {
    const zoom = this._map.getZoom();
    const zoomOffset = zoom - Number(canvas.dataset.zoom);
    // A tile of another zoom level is about to be replaced.
    if (Math.abs(zoomOffset) > 1) return;
    drawTile(canvas, tile, {palette: this.palette, zoom, sizePx: TILE_SIZE_PX * 2 ** zoomOffset});
  }
}
