// Usage: prepareDatabase.ts <database URL>
import {loadStreetData} from '../../../dev/map/mapData';
import {createDatabase} from '../../../server/src/db/database';
import {migrateDatabase} from '../../../server/src/migrateDatabase';
import {createPool} from '../../../server/src/db/pool';
import {upsertPlaces} from '../../../server/src/modules/places/upsertPlaces';

const [databaseUrl] = process.argv.slice(2);

await migrateDatabase(databaseUrl);
const pool = createPool(databaseUrl);
await upsertPlaces(createDatabase(pool), loadStreetData().venues);
await pool.end();
