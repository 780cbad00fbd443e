import path from 'node:path';
import {placeNameSchema, placeTypeSchema, parsePastedPlace, type PlaceType} from '@nowish/contract';
import {Presets, SingleBar} from 'cli-progress';
import {Option, type Command} from 'commander';
import type {Database} from '../db/database';
import {addPlace, removePlace} from '../modules/places/operatorPlaces';
import {importPlaces} from '../modules/places/osm/importPlaces';

type DatabaseRunner = (callback: (database: Database) => Promise<void>) => Promise<void>;

const ADDED_PLACE_TYPES = placeTypeSchema.exclude(['address', 'meetingPoint', 'town']).options;

async function runPlaceImport(database: Database, filePath: string): Promise<void> {
  // npm runs a workspace script in the workspace, and passes the caller's directory as INIT_CWD.
  const absolutePath = path.resolve(process.env.INIT_CWD ?? '', filePath);
  const progressBar = new SingleBar(
    {format: '{bar} {percentage}% {phase}', noTTYOutput: true},
    Presets.shades_classic,
  );
  progressBar.start(1, 0, {phase: 'reading'});
  const counts = await importPlaces(database, absolutePath, (phase, completedCount, totalCount) => {
    progressBar.update(completedCount / totalCount, {phase});
  }).finally(() => progressBar.stop());
  console.log(
    `Added or updated: ${counts.places} places, ${counts.streets} streets, ${counts.addresses} addresses`,
  );
}

async function runAddPlace(
  database: Database,
  typedName: string,
  {at, type}: {at: string; type: PlaceType},
): Promise<void> {
  const {data: name} = placeNameSchema.safeParse(typedName);
  if (!name) throw new Error(`name must have 1 to 100 characters, received "${typedName}"`);
  const pastedPlace = parsePastedPlace(at);
  if (pastedPlace?.status !== 'located')
    throw new Error(`--at must be coordinates or a full maps link, received "${at}"`);
  const {lat, lng} = pastedPlace;
  const id = await addPlace(database, {name, lat, lng, placeType: type});
  console.log(`Added ${name} at ${lat}, ${lng}, with the id ${id}`);
}

export function registerPlaceCommands(program: Command, runWithDatabase: DatabaseRunner): void {
  program
    .command('import-places')
    .description('add or update places, streets and addresses from an OpenStreetMap extract')
    .argument('<file>', 'path of an .osm.pbf file')
    .action((filePath: string) => runWithDatabase(database => runPlaceImport(database, filePath)));

  program
    .command('add-place')
    .description('add a place to the search')
    .argument('<name>', 'name of the place')
    .requiredOption('--at <position>', 'coordinates, such as "60.17, 24.94", or a maps link')
    .addOption(new Option('--type <type>').choices(ADDED_PLACE_TYPES).default('landmark'))
    .action((name: string, options: {at: string; type: PlaceType}) =>
      runWithDatabase(database => runAddPlace(database, name, options)),
    );

  program
    .command('remove-place')
    .description('remove a place from the search')
    .argument('<place>', 'id of any place, or name of an added one')
    .action((idOrName: string) =>
      runWithDatabase(async database =>
        console.log(`Removed ${await removePlace(database, idOrName)}`),
      ),
    );
}
