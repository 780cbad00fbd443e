// Usage: prepareDatabase.ts <database URL>
import {importDemoPlaces} from '../../../dev/map/mapData';
import {createDatabase} from '../../../server/src/db/database';
import {migrateDatabase} from '../../../server/src/migrateDatabase';
import {createPool} from '../../../server/src/db/pool';

const [databaseUrl] = process.argv.slice(2);

await migrateDatabase(databaseUrl);
const pool = createPool(databaseUrl);
await importDemoPlaces(createDatabase(pool));
await pool.end();
