import {
  latLngBounds,
  map as createMap,
  point,
  type LatLng,
  type LatLngExpression,
  type Layer,
  type Map as LeafletMap,
  type Point,
} from 'leaflet';
import type {MapRegion, MapViewProps} from '../../../src/platform/MapView';
import type {Unsubscribe} from '../../../src/platform/Unsubscribe';
import {MAX_ZOOM} from '../../map/tile';

type ControllerProps = Pick<MapViewProps, 'bottomInset' | 'onRegionChange' | 'onPress'>;

const MIN_ZOOM = 2;
const ZOOM_GESTURE_EVENTS = ['wheel', 'dblclick', 'keydown', 'touchmove'];

/** Translates between Leaflet's viewport and the regions of the `MapView` interface. */
export class MapController {
  private readonly map: LeafletMap;
  private readonly resizeObserver = new ResizeObserver(() => this.handleResize());
  /** The region to show once the container has a size. An inactive screen has none. */
  private pendingRegion: MapRegion | null;
  private isGesture = false;
  /** True from the start of a drag until the end of its inertia. */
  private isDragging = false;
  /** Fast Refresh reruns effects with the previous controller before it renders the next one. */
  private isDestroyed = false;

  constructor(
    private readonly container: HTMLElement,
    initialRegion: MapRegion,
    private readonly getProps: () => ControllerProps,
  ) {
    this.pendingRegion = initialRegion;
    this.map = createMap(container, {
      attributionControl: false,
      zoomControl: false,
      trackResize: false,
      fadeAnimation: false,
      worldCopyJump: true,
      zoomSnap: 0,
      minZoom: MIN_ZOOM,
      maxZoom: MAX_ZOOM,
    });
    const markGesture = (): void => {
      this.isGesture = true;
    };
    this.map.on('drag', markGesture).on('dragstart', () => (this.isDragging = true));
    for (const eventName of ZOOM_GESTURE_EVENTS) {
      container.addEventListener(eventName, markGesture, {capture: true, passive: true});
    }
    this.map.on('moveend', () => {
      this.isDragging = false;
      getProps().onRegionChange?.(this.getRegion(), {isGesture: this.isGesture});
    });
    this.map.on('click', event => {
      const {lat, lng} = event.latlng.wrap();
      getProps().onPress?.({lat, lng});
    });
    this.resizeObserver.observe(container);
  }

  animateToRegion(region: MapRegion, durationMs: number): void {
    if (this.pendingRegion || !this.hasSize()) this.pendingRegion = region;
    else this.moveToRegion(region, durationMs);
  }

  /** Returns the function that removes `layer`. */
  addLayer(layer: Layer): Unsubscribe {
    if (!this.isDestroyed) this.map.addLayer(layer);
    return () => void this.map.removeLayer(layer);
  }

  /** Calls `listener` as soon as the map has a centre, and after each movement. */
  watchCenter(listener: (center: LatLng) => void): Unsubscribe {
    const reportCenter = (): void => listener(this.map.getCenter());
    if (!this.isDestroyed) this.map.whenReady(reportCenter).on('moveend', reportCenter);
    return () => void this.map.off('load moveend', reportCenter);
  }

  destroy(): void {
    this.isDestroyed = true;
    this.resizeObserver.disconnect();
    this.map.off('moveend').remove();
  }

  private hasSize(): boolean {
    return this.container.clientWidth > 0 && this.container.clientHeight > 0;
  }

  private getInset(): Point {
    return point(0, Math.min(this.getProps().bottomInset ?? 0, this.map.getSize().y - 1));
  }

  private offsetCoordinates(coordinates: LatLngExpression, offsetPx: Point, zoom: number): LatLng {
    return this.map.unproject(this.map.project(coordinates, zoom).add(offsetPx), zoom);
  }

  private getRegion(): MapRegion {
    const size = this.map.getSize().subtract(this.getInset());
    const {lat, lng} = this.offsetCoordinates(
      this.map.getCenter(),
      this.getInset().divideBy(-2),
      this.map.getZoom(),
    ).wrap();
    const bounds = latLngBounds(
      this.map.containerPointToLatLng([0, 0]),
      this.map.containerPointToLatLng(size),
    );
    return {
      lat,
      lng,
      latDelta: bounds.getNorth() - bounds.getSouth(),
      lngDelta: bounds.getEast() - bounds.getWest(),
    };
  }

  private moveToRegion({lat, lng, latDelta, lngDelta}: MapRegion, durationMs: number): void {
    this.isGesture = false;
    const zoom = this.map.getBoundsZoom(
      latLngBounds(
        [lat - latDelta / 2, lng - lngDelta / 2],
        [lat + latDelta / 2, lng + lngDelta / 2],
      ),
      false,
      this.getInset(),
    );
    const center = this.offsetCoordinates([lat, lng], this.getInset().divideBy(2), zoom);
    this.map.flyTo(center, zoom, {animate: durationMs > 0, duration: durationMs / 1000});
  }

  private handleResize(): void {
    if (!this.hasSize()) return;
    const {pendingRegion, isDragging} = this;
    this.pendingRegion = null;
    this.isGesture = isDragging;
    // Fires `moveend`, although a drag continues.
    this.map.invalidateSize();
    this.isDragging = isDragging;
    if (pendingRegion) this.moveToRegion(pendingRegion, 0);
  }
}
