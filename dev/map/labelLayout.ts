import KDBush from 'kdbush';
import {getPointDistance, interpolatePoint, type WorldPoint} from './projection';
import {
  LABEL_FONT_SIZES_PX,
  TILE_EXTENT,
  TILE_SIZE_PX,
  type LabelType,
  type TileLabel,
} from './tile';

export interface LabelSource {
  type: LabelType;
  text: string;
  /** Also the priority: of two overlapping labels, the one with the lower value is shown. */
  minZoom: number;
  start: WorldPoint;
  /** When present, the label repeats along the straight line from `start`. */
  end?: WorldPoint;
}

/** A possible position of a label, in pixels from the world's north-west corner. */
interface Candidate extends TileLabel {
  width: number;
}

// Tiles are displayed at down to 71% of their size while text keeps its size, so these are generous.
const CHARACTER_WIDTH_EM = {upperCase: 0.95, mixedCase: 0.65};
const LABEL_GAP_PX = 30;
const REPEAT_GAP_PX = 260;
const CANDIDATE_SPACING_PX = 90;
// How far a label may extend past the ends of its line, in total.
const OVERHANG_PX = 30;
const SEARCH_RADIUS_PX = 300;

function createCandidates({type, text, start, end}: LabelSource, worldSizePx: number): Candidate[] {
  const characterWidth = CHARACTER_WIDTH_EM[type === 'suburb' ? 'upperCase' : 'mixedCase'];
  const width = text.length * characterWidth * LABEL_FONT_SIZES_PX[type];
  const createCandidate = ({x, y}: WorldPoint, angle: number): Candidate => {
    return {type, text, width, angle, x: x * worldSizePx, y: y * worldSizePx};
  };
  if (!end) return [createCandidate(start, 0)];

  const lengthPx = getPointDistance(start, end) * worldSizePx;
  if (lengthPx === 0) return [];
  const count = Math.max(0, Math.ceil((lengthPx - width + OVERHANG_PX) / CANDIDATE_SPACING_PX));
  const angle = Math.atan((end.y - start.y) / (end.x - start.x));
  return Array.from({length: count}, (_, index) => {
    const offsetPx = (index - (count - 1) / 2) * CANDIDATE_SPACING_PX;
    return createCandidate(interpolatePoint(start, end, 0.5 + offsetPx / lengthPx), angle);
  });
}

function sampleBaseline({x, y, angle, width}: Candidate): WorldPoint[] {
  const segmentCount = Math.ceil((2 * width) / LABEL_GAP_PX);
  return Array.from({length: segmentCount + 1}, (_, index) => {
    const offsetPx = (index / segmentCount - 0.5) * width;
    return {x: x + offsetPx * Math.cos(angle), y: y + offsetPx * Math.sin(angle)};
  });
}

function hasConflict(first: Candidate, second: Candidate): boolean {
  const distancePx = getPointDistance(first, second);
  if (first.text === second.text && distancePx < REPEAT_GAP_PX) return true;
  if (distancePx > (first.width + second.width) / 2 + LABEL_GAP_PX) return false;
  const secondPoints = sampleBaseline(second);
  return sampleBaseline(first).some(point =>
    secondPoints.some(secondPoint => getPointDistance(point, secondPoint) < LABEL_GAP_PX),
  );
}

/** Places the labels of one zoom level on demand. Adjacent tiles agree on the labels they share. */
export class LabelLayout {
  /** In order of priority. */
  private readonly candidates: Candidate[];
  private readonly spatialIndex: KDBush;
  private readonly visibilityByIndex = new Map<number, boolean>();

  /** `sources` is sorted by `minZoom`. */
  constructor(sources: LabelSource[], zoom: number) {
    this.candidates = sources
      .filter(source => source.minZoom <= zoom)
      .flatMap(source => createCandidates(source, TILE_SIZE_PX * 2 ** zoom));
    this.spatialIndex = new KDBush(this.candidates.length);
    for (const {x, y} of this.candidates) this.spatialIndex.add(x, y);
    this.spatialIndex.finish();
  }

  getTileLabels(tileX: number, tileY: number): TileLabel[] {
    const center = {x: (tileX + 0.5) * TILE_SIZE_PX, y: (tileY + 0.5) * TILE_SIZE_PX};
    return this.findCandidates(center, TILE_SIZE_PX / 2 + SEARCH_RADIUS_PX)
      .filter(([index, candidate]) => this.isVisible(index, candidate))
      .map(([, {type, text, angle, x, y}]) => ({
        type,
        text,
        angle,
        x: Math.round((x / TILE_SIZE_PX - tileX) * TILE_EXTENT),
        y: Math.round((y / TILE_SIZE_PX - tileY) * TILE_EXTENT),
      }));
  }

  private findCandidates({x, y}: WorldPoint, radiusPx: number): [number, Candidate][] {
    return this.spatialIndex
      .within(x, y, radiusPx)
      .map(index => [index, this.candidates[index] as Candidate]);
  }

  private isVisible(index: number, candidate: Candidate): boolean {
    const isVisible =
      this.visibilityByIndex.get(index) ??
      !this.findCandidates(candidate, SEARCH_RADIUS_PX).some(
        ([otherIndex, other]) =>
          otherIndex < index && hasConflict(candidate, other) && this.isVisible(otherIndex, other),
      );
    this.visibilityByIndex.set(index, isVisible);
    return isVisible;
  }
}
