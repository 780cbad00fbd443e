import {FixedOffsetZone, IANAZone} from 'luxon';

/** A plan, a city or a reverse geocode result. */
export interface TimeZoneSource {
  timeZone: string;
  /** Absent from data that an earlier version stored. */
  utcOffsetMin?: number | null;
}

/** Returns `timeZone`, or the server's fixed offset if the device's zone database lacks that name. */
export function getSupportedTimeZone({timeZone, utcOffsetMin}: TimeZoneSource): string {
  if (IANAZone.create(timeZone).isValid || FixedOffsetZone.parseSpecifier(timeZone))
    return timeZone;
  return typeof utcOffsetMin === 'number' ? FixedOffsetZone.instance(utcOffsetMin).name : 'system';
}
