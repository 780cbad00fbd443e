import ngeohash from 'ngeohash';
import {coordinatesSchema, type Coordinates} from '../schemas/common';
import {findCoordinates} from './coordinateText';

export type PastedPlace =
  | ({status: 'located'; name: string | null} & Coordinates)
  /** The link holds a name or an address to search for, and no point. */
  | {status: 'named'; name: string}
  | {status: 'shortLink' | 'unreadableLink' | 'outOfRange'};

/** A link's texts that may hold its point and its name, the marked point before the map's centre. */
interface LinkContent {
  points: (string | undefined)[];
  names: (string | undefined)[];
}

const LINK_PATTERN =
  /(?:https?:\/\/|\bgeo:|\b(?:[\w-]+\.)*(?:google|goo|apple|openstreetmap|osm|waze)\.[a-z.]+\/)[^\s<>«»“”]+/gi;
const SHORT_LINK_PATTERN =
  /\b(goo\.gl|g\.co|g\.page|share\.google|maps\.apple(\.com)?\/p|(osm|openstreetmap)\.org\/go)\//i;
const LINK_POINT_PATTERN =
  /^(?:loc:|ll\.|.*@)?\s*(-?\d+(?:\.\d+)?)\s*,\s*(-?\d+(?:\.\d+)?)\s*(?:$|[,;(])/;

// React Native's URL class is incomplete, so links are read with patterns.
function readMatch(link: string, pattern: RegExp): string | undefined {
  const text = pattern.exec(link)?.slice(1).join().replace(/\+/g, ' ');
  try {
    return text && decodeURIComponent(text);
  } catch {
    return text;
  }
}

function readParameters(link: string, ...names: string[]): (string | undefined)[] {
  return names.map(name => readMatch(link, new RegExp(`[?&;]${name}=([^&#]+)`)));
}

function readGoogleLink(link: string): LinkContent {
  const targets = [
    ...readParameters(link, 'destination', 'daddr', 'query', 'q'),
    readMatch(link, /\/maps\/(?:place|search)\/([^/?@]+)/),
    readMatch(link, /\/maps\/dir\/(?:[^/?@]*\/)+(?!data=)([^/?@]+)/),
  ];
  // `data` lists the places that were opened earlier first, and a route's points longitude first.
  const markedPoint = readMatch(link, /.*!3d(-?[\d.]+)!4d(-?[\d.]+)/);
  const routeEnd = readMatch(link, /.*!2m2!1d(-?[\d.]+)!2d(-?[\d.]+)/)
    ?.split(',')
    .reverse()
    .join();
  // The centre of a search for a name is only where the sender's map was.
  const isSearch = targets.some(Boolean) && !link.includes('/maps/place/');
  const centers = [readMatch(link, /\/@([^/]+)/), ...readParameters(link, 'll', 'center')];
  return {
    points: [markedPoint, ...targets, routeEnd, ...(isSearch ? [] : centers)],
    names: targets,
  };
}

function readAppleLink(link: string): LinkContent {
  return {
    points: readParameters(link, 'coordinate', 'destination', 'daddr', 'q', 'll', 'center'),
    names: readParameters(link, 'name', 'q', 'query', 'address', 'destination', 'daddr'),
  };
}

function readOpenStreetMapLink(link: string): LinkContent {
  const [route, query] = readParameters(link, 'route', 'query');
  const marker = readParameters(link, 'mlat', 'mlon').join();
  const center = readMatch(link, /map=[\d.]+\/(-?[\d.]+)\/(-?[\d.]+)/);
  return {points: [marker, route?.split(';').pop(), query, center], names: [query]};
}

function readWazeLink(link: string): LinkContent {
  const geohash = readMatch(link, /\/ul\/h([0-9b-hjkmnp-z]{7,12})\b/);
  const cell = geohash && ngeohash.decode(geohash);
  return {
    points: [
      ...readParameters(link, 'to', 'll', 'latlng'),
      cell && `${cell.latitude},${cell.longitude}`,
    ],
    names: readParameters(link, 'q'),
  };
}

function readGeoUri(link: string): LinkContent {
  const names = readParameters(link, 'q');
  return {points: [...names, readMatch(link, /^geo:([^?]+)/i)], names};
}

const LINK_READERS: [RegExp, (link: string) => LinkContent][] = [
  [/^geo:/i, readGeoUri],
  [/\bmaps\.google\.|\bgoogle\.[a-z.]+\/maps/i, readGoogleLink],
  [/\bmaps\.apple\.com\//i, readAppleLink],
  [/\b(openstreetmap|osm)\.org\//i, readOpenStreetMapLink],
  [/\bwaze\.com\//i, readWazeLink],
];

function parseLinkPoint(text = ''): Coordinates[] {
  const [, lat, lng] = LINK_POINT_PATTERN.exec(text) ?? [];
  const point = lat
    ? coordinatesSchema.safeParse({lat: Number(lat), lng: Number(lng)}).data
    : findCoordinates(text);
  // "geo:0,0?q=…" stands for no point.
  return point && (point.lat !== 0 || point.lng !== 0) ? [point] : [];
}

/** A point can carry a label: "38.7,-9.1(Name)" or "Name@38.7,-9.1". */
function parseLinkName(text = ''): string[] {
  const label = /\((.+)\)?$/.exec(text)?.[1]?.replace(/\)$/, '') ?? /^(.+)@/.exec(text)?.[1];
  const name = (parseLinkPoint(text).length > 0 ? label : text)?.trim();
  return name && !name.startsWith('place_id:') ? [name] : [];
}

function parseLink(link: string): PastedPlace {
  if (SHORT_LINK_PATTERN.test(link)) return {status: 'shortLink'};
  const content = LINK_READERS.find(([pattern]) => pattern.test(link))?.[1](link);
  const [point] = content?.points.flatMap(parseLinkPoint) ?? [];
  const [name = null] = content?.names.flatMap(parseLinkName) ?? [];
  if (point) return {status: 'located', name, ...point};
  return name ? {status: 'named', name} : {status: 'unreadableLink'};
}

/** Reads a maps link or coordinates anywhere in `text`. Returns null for ordinary search text. */
export function parsePastedPlace(text: string): PastedPlace | null {
  const linkedPlaces = (text.match(LINK_PATTERN) ?? []).map(link =>
    parseLink(link.replace(/[.,;!?)\]"]+$/, '')),
  );
  const linkedPlace =
    linkedPlaces.find(({status}) => status === 'located') ??
    linkedPlaces.find(({status}) => status !== 'unreadableLink') ??
    linkedPlaces[0];
  if (linkedPlace?.status === 'located') return linkedPlace;
  const point = findCoordinates(text.replace(LINK_PATTERN, ' '));
  if (point) return {status: 'located', name: null, ...point};
  return linkedPlace ?? (point === null ? {status: 'outOfRange'} : null);
}
