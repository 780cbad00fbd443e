import {createReadStream} from 'node:fs';
import {buffer} from 'node:stream/consumers';
import {finished} from 'node:stream/promises';
import {OSMTransform} from 'osm-pbf-parser-node';

// A file starts with a 4-byte length and a BlobHeader whose first field is the type "OSMHeader".
const SIGNATURE = Buffer.from('\x0a\x09OSMHeader');
const SIGNATURE_OFFSET = 4;
// The format limits a block to 32 MiB. A corrupt length would make the parser buffer the whole file.
const MAX_BUFFERED_BYTES = 34 * 2 ** 20;
const SUPPORTED_FEATURES = ['OsmSchema-V0.6', 'DenseNodes'];

export type OsmTags = Partial<Record<string, string>>;
type OsmElementType = 'node' | 'way' | 'relation';

export type OsmElement = {id: number; tags?: OsmTags} & (
  | {type: 'node'; lat: number; lon: number}
  | {type: 'way'; refs: number[]}
  | {type: 'relation'; members: {type: OsmElementType; ref: number}[]}
);

interface OsmHeader {
  required_features: string[];
}

// OSMTransform throws from _transform instead of passing the error to its callback. Inside a
// pipeline that is an uncaught exception, so the chunks are written here, where it can be caught.
function parseChunk(parser: OSMTransform, chunk: Buffer): OsmElement[] {
  const elements: OsmElement[] = [];
  parser.write(chunk);
  for (let block: unknown = parser.read(); block !== null; block = parser.read()) {
    for (const item of block as (OsmElement | OsmHeader)[]) {
      if ('type' in item) elements.push(item);
      else assertSupportedFeatures(item);
    }
  }
  return elements;
}

function assertSupportedFeatures(header: OsmHeader): void {
  const feature = header.required_features.find(name => !SUPPORTED_FEATURES.includes(name));
  if (feature) throw new Error(`it requires the unsupported feature ${feature}`);
}

/** Yields the elements of `elementType`, with only `tagKeys`, that each chunk of the file completes. */
export async function* readOsmFile(
  filePath: string,
  elementType: OsmElementType,
  tagKeys: string[],
): AsyncGenerator<{elements: OsmElement[]; byteCount: number}> {
  await assertSignature(filePath);
  const parser = new OSMTransform({
    withTags: {node: false, way: false, relation: false, [elementType]: tagKeys},
  });
  let byteOffset = 0;
  let lastElementOffset = 0;
  try {
    for await (const chunk of createReadStream(filePath) as AsyncIterable<Buffer>) {
      byteOffset += chunk.length;
      const elements = parseChunk(parser, chunk);
      if (elements.length > 0) lastElementOffset = byteOffset;
      if (byteOffset - lastElementOffset > MAX_BUFFERED_BYTES) {
        throw new Error('a block exceeds the limit of 32 MiB');
      }
      yield {elements: elements.filter(({type}) => type === elementType), byteCount: chunk.length};
    }
  } catch (cause) {
    throw new Error(
      `${filePath} cannot be decoded before byte ${byteOffset}: ${(cause as Error).message}`,
      {cause},
    );
  }
  await finished(parser.end().resume()).catch((cause: unknown) => {
    throw new Error(`${filePath} is truncated: it ends inside a block, at byte ${byteOffset}`, {
      cause,
    });
  });
}

async function assertSignature(filePath: string): Promise<void> {
  const signature = await buffer(
    createReadStream(filePath, {
      start: SIGNATURE_OFFSET,
      end: SIGNATURE_OFFSET + SIGNATURE.length - 1,
    }),
  );
  if (!signature.equals(SIGNATURE)) {
    throw new Error(`${filePath} is not an OpenStreetMap PBF file (.osm.pbf)`);
  }
}
