import {createHash} from 'node:crypto';
import type {Database} from '../../db/database';
import {toSearchText} from '../../search/spellings';
import {deletePlaces, upsertPlaces, type PlaceRecord} from './upsertPlaces';

const ID_PREFIX = 'operator:';
const ID_LENGTH = 12;

/** Returns the id, which is the same for a repeated call. */
export async function addPlace(
  database: Database,
  place: Omit<PlaceRecord, 'id'>,
): Promise<string> {
  const identity = [toSearchText(place.name), place.lat, place.lng].join();
  const id = ID_PREFIX + createHash('sha256').update(identity).digest('hex').slice(0, ID_LENGTH);
  await upsertPlaces(database, [{...place, id}]);
  return id;
}

/** Removes any place by its id, or an added one by its name, and returns the name. */
export async function removePlace(database: Database, idOrName: string): Promise<string> {
  const places = await database
    .selectFrom('places')
    .select(['id', 'name', 'lat', 'lng'])
    .where(eb => eb.or([eb('id', '=', idOrName), eb('id', 'like', `${ID_PREFIX}%`)]))
    .execute();
  const matches = places.filter(
    ({id, name}) => id === idOrName || toSearchText(name) === toSearchText(idOrName),
  );
  const [place] = matches;
  if (!place) throw new Error(`No place has the id, and no added place the name, "${idOrName}"`);
  if (matches.length > 1) {
    const lines = matches.map(({id, lat, lng}) => `  ${id} at ${lat}, ${lng}`);
    throw new Error([`Several places are named "${idOrName}". Pass one id:`, ...lines].join('\n'));
  }
  await deletePlaces(database, [place.id]);
  return place.name;
}
