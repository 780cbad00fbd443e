import type {Coordinates} from '@nowish/contract';
import lookUpTimeZone from '@photostructure/tz-lookup';

/** Returns the IANA time zone of any point on Earth. At sea it is an `Etc/GMT` zone. */
export function getTimeZone({lat, lng}: Coordinates): string {
  return lookUpTimeZone(lat, lng);
}
