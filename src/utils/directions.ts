import type {Coordinates} from '@nowish/contract';

export interface DirectionsLink {
  appId: 'appleMaps' | 'googleMaps' | 'defaultApp' | 'waze' | 'browser';
  url: string;
}

// Fixed notation, because maps apps do not parse an exponent such as 1e-7.
function formatDegrees(degrees: number): string {
  return degrees.toFixed(6);
}

/** The links hold no place name, because a maps app would search for it instead of using the coordinates. */
export function getMapsAppLinks({lat, lng}: Coordinates): DirectionsLink[] {
  const destination = `${formatDegrees(lat)},${formatDegrees(lng)}`;
  return [
    {appId: 'appleMaps', url: `maps://?daddr=${destination}`},
    {appId: 'googleMaps', url: `comgooglemaps://?daddr=${destination}`},
    {appId: 'defaultApp', url: `geo:${destination}?q=${destination}`},
    {appId: 'waze', url: `waze://?ll=${destination}&navigate=yes`},
  ];
}

/** Returns a link to a marker that opens in any browser. */
export function getWebMapUrl({lat, lng}: Coordinates): string {
  return `https://www.openstreetmap.org/?mlat=${formatDegrees(lat)}&mlon=${formatDegrees(lng)}&zoom=17`;
}
