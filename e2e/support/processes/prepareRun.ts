// Usage: prepareRun.ts <template database URL> <preview output directory>
import {buildPreview} from '../../../dev/launcher/previewPages';
import {loadStreetData} from '../../../dev/map/mapData';
import {createDatabase} from '../../../server/src/db/database';
import {migrateDatabase} from '../../../server/src/db/migrate';
import {createPool} from '../../../server/src/db/pool';
import {upsertPlaces} from '../../../server/src/modules/places/upsertPlaces';

const [databaseUrl, previewDirectory] = process.argv.slice(2);

await Promise.all([buildPreview(previewDirectory), migrateDatabase(databaseUrl)]);
const pool = createPool(databaseUrl);
await upsertPlaces(createDatabase(pool), loadStreetData().venues);
await pool.end();
