import {HOUR_MS, LANGUAGES, type Coordinates} from '@nowish/contract';
import {sql, type RawBuilder} from 'kysely';
import {isUserActive} from '../../access/visibility';
import type {OperationContext} from '../../context';
import type {Database} from '../../db/database';
import {encodeGeohash} from '../../db/geography';
import {getTranslator} from '../../i18n';
import type {Job} from '../../jobs/jobQueue';
import {buildChordKm, isWithinChord} from './earthPoint';
import {deletePlaces, upsertPlaces} from './upsertPlaces';

const MIN_HOST_COUNT = 3;
// Pins with one name that are this close mark the same place.
const SAME_PLACE_RADIUS_KM = 0.1;
const SAME_PLACE_LATITUDE_DEGREES = 0.001;
const RECENT_CHANGE_MS = HOUR_MS;
// Bounds one run. A plan is eligible for the sample of 60 runs after each change.
const MAX_CANDIDATE_COUNT = 100;
const CANDIDATE_POSITION = {lat: sql<number>`candidate.lat`, lng: sql<number>`candidate.lng`};

interface MeetingPointRow extends Coordinates {
  placeKey: string;
  name: string;
  sourcePlanIds: string[];
}

/** The names that the app gives a pin which its host did not name, as LIKE patterns. */
const GENERATED_NAME_PATTERNS = LANGUAGES.map(getTranslator).flatMap(t => [
  t('generatedPlace.near', {name: '%'}),
  t('generatedPlace.unnamed'),
]);

/** True when the `plans` row counts towards its place. Erasure and moderation empty the name. */
const IS_SOURCE_PLAN = sql<boolean>`(
  not plans.is_approximate and plans.audience = 'public'
  and plans.place_name <> '' and plans.cancelled_at is null
  and exists (select from users where id = plans.host_id and ${isUserActive()})
  and exists (select from rsvps where plan_id = plans.id and user_id <> plans.host_id and state = 'going')
)`;

function hasCandidateName(column: string): RawBuilder<boolean> {
  return sql`to_place_key(${sql.ref(column)}) = candidate.place_key`;
}

/** Selects each of `candidates` that enough hosts have used. A namesake waits for the next run. */
function buildMeetingPoints(candidates: RawBuilder<unknown>): RawBuilder<MeetingPointRow> {
  return sql`
    select distinct on (place_key) place_key, source.* from (${candidates}) candidate, lateral (
      select array_agg(id) as source_plan_ids, mode() within group (order by place_name) as name,
        avg(lat) as lat, percentile_disc(0.5) within group (order by lng) as lng
      from (
        select distinct on (host_id) id, place_name, lat, lng from plans
        where ${hasCandidateName('placeName')} and ${IS_SOURCE_PLAN}
          and lat between candidate.lat - ${SAME_PLACE_LATITUDE_DEGREES}
            and candidate.lat + ${SAME_PLACE_LATITUDE_DEGREES}
          and ${buildChordKm(CANDIDATE_POSITION)} <= ${SAME_PLACE_RADIUS_KM}
        order by host_id, id limit ${MIN_HOST_COUNT}
      ) plan
      having count(*) = ${MIN_HOST_COUNT}
    ) source`;
}

async function saveMeetingPoints(database: Database, rows: MeetingPointRow[]): Promise<void> {
  await upsertPlaces(
    database,
    rows.map(({placeKey, ...place}) => ({
      ...place,
      id: `plans:${encodeGeohash(place)}/${placeKey}`,
      placeType: 'meetingPoint',
    })),
  );
}

/** Withdraws each meeting point that lost a source plan, and derives it again from the others. */
async function reviseMeetingPoints(database: Database): Promise<void> {
  const {rows: stalePlaces} = await sql<{id: string}>`
    select id from places
    where source_plan_ids is not null and (
      select count(*) from plans
      where id = any(source_plan_ids) and ${IS_SOURCE_PLAN}
        and to_place_key(place_name) = to_place_key(places.name)
        and ${buildChordKm({lat: sql`places.lat`, lng: sql`places.lng`})} <= ${3 * SAME_PLACE_RADIUS_KM}
    ) < ${MIN_HOST_COUNT}
  `.execute(database);
  for (const {id} of stalePlaces) {
    const {rows} = await buildMeetingPoints(
      sql`select to_place_key(name) as place_key, lat, lng from places where id = ${id}`,
    ).execute(database);
    await deletePlaces(database, [id]);
    await saveMeetingPoints(database, rows);
  }
}

/** Makes searchable the named, exact places that three hosts used for public plans that others joined. */
async function indexMeetingPoints({database, now}: OperationContext): Promise<void> {
  await reviseMeetingPoints(database);
  const {rows} = await buildMeetingPoints(sql`
    select * from (
      select distinct to_place_key(place_name) as place_key, lat, lng from (
        select * from plans
        where is_live and updated_at > ${new Date(now.getTime() - RECENT_CHANGE_MS)}
          and not is_approximate and going_count > 1
        order by random() limit ${MAX_CANDIDATE_COUNT}
      ) plans
      where ${IS_SOURCE_PLAN} and not place_name like any(${GENERATED_NAME_PATTERNS})
    ) candidate
    where not exists (
      select from places
      where ${isWithinChord(CANDIDATE_POSITION, 3 * SAME_PLACE_RADIUS_KM)} and ${hasCandidateName('name')}
      offset 0
    )`).execute(database);
  await saveMeetingPoints(database, rows);
}

export const placeJobs: Job[] = [
  {name: 'index-meeting-points', cron: '* * * * *', run: indexMeetingPoints},
];
