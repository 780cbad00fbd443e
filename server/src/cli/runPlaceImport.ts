import path from 'node:path';
import {Presets, SingleBar} from 'cli-progress';
import type {Database} from '../db/database';
import {importPlaces} from '../modules/places/osm/importPlaces';

export async function runPlaceImport(database: Database, filePath: string): Promise<void> {
  // npm runs a workspace script in the workspace, and passes the caller's directory as INIT_CWD.
  const absolutePath = path.resolve(process.env.INIT_CWD ?? '', filePath);
  const progressBar = new SingleBar(
    {format: '{bar} {percentage}% {phase}', noTTYOutput: true},
    Presets.shades_classic,
  );
  progressBar.start(1, 0, {phase: 'reading'});
  const {importedCount, skippedCount} = await importPlaces(
    database,
    absolutePath,
    ({phase, completedCount, totalCount}) => {
      progressBar.update(completedCount / totalCount, {phase});
    },
  ).finally(() => progressBar.stop());

  console.log(`Venues added or updated: ${importedCount}`);
  if (skippedCount > 0)
    console.log(`Venues skipped, with no position in the file: ${skippedCount}`);
}
