/** Every product limit. Counters, schemas and translated messages all read these values. */
export const LIMITS = {
  displayName: {min: 2, max: 30},
  bio: {min: 0, max: 160},
  pitch: {min: 10, max: 140},
  placeName: {min: 1, max: 100},
  messageText: {min: 0, max: 1000},
  reportReason: {min: 1, max: 1000},
  peopleQuery: {min: 2, max: 100},
  placeQuery: {min: 0, max: 100},
  emailMaxLength: 254,
  minimumAge: 18,
  signInCode: {length: 6, validityMinutes: 10, resendDelaySeconds: 30},
  start: {maxPastMinutes: 5, maxFutureDays: 7},
  durationMin: {min: 30, max: 360, default: 120},
  capacity: {min: 2, max: 50},
  hostedPlanCount: 3,
  radiusKm: {default: 10, max: 100},
  filterRadiusKm: {min: 2, max: 50},
  pageSize: {default: 50, max: 200},
  pinCount: 5000,
  planIdBatchSize: 100,
  attendeeCount: {list: 5, detail: 50},
  chatWritableHoursAfterEnd: 24,
  arrivalStatusLeadMinutes: 60,
  reminderLeadMinutes: 15,
  nearbyAlert: {dailyCount: 3, quietStartHour: 22, quietEndHour: 8},
  photo: {
    maxEdgePx: 1600,
    maxCompressedBytes: 1_000_000,
    maxUploadBytes: 1_048_576,
    maxMegapixels: 50,
  },
  recentPeopleDays: 30,
  notificationRetentionDays: 30,
  erasure: {delayDays: 14, deadlineDays: 30},
} as const;

export interface Range {
  min: number;
  max: number;
}
