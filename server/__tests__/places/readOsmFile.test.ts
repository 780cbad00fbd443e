import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {readOsmFile, type OsmElement} from '../../src/modules/places/osm/readOsmFile';
import {createNode, encodeOsmFile} from './osmFixture';

it('yields the relations of a mixed block in chunks of at most 250', async () => {
  const relations = Array.from({length: 600}, (_value, index): OsmElement => ({
    type: 'relation',
    id: index + 1,
    members: [{type: 'node', ref: 1}],
    tags: {name: `Route ${index}`},
  }));
  const directory = await mkdtemp(path.join(tmpdir(), 'nowish-osm-'));
  const filePath = path.join(directory, 'routes.osm.pbf');
  await writeFile(filePath, encodeOsmFile([[createNode(1, 0, 0), ...relations]]));

  const chunks: OsmElement[][] = [];
  for await (const {elements} of readOsmFile(filePath, 'relation')) chunks.push(elements);
  await rm(directory, {recursive: true});

  expect(chunks.flat()).toMatchObject(relations);
  expect(Math.max(...chunks.map(chunk => chunk.length))).toBe(250);
});
