import {open, type FileHandle} from 'node:fs/promises';
import {inflateSync} from 'node:zlib';
import {OSMTransform, parse} from 'osm-pbf-parser-node';
import Pbf from 'pbf';
import {splitIntoChunks} from '../../../collections';

// A file starts with a 4-byte length and a BlobHeader whose first field is the type "OSMHeader".
const LENGTH_BYTES = 4;
const SIGNATURE = Buffer.from('\x0a\x09OSMHeader');
const MAX_BLOCK_BYTES = 32 * 2 ** 20;
// A block has 8,000 elements, and that many route relations decode to over 100 MB of objects.
const ELEMENTS_PER_CHUNK = 250;
const SUPPORTED_FEATURES = ['OsmSchema-V0.6', 'DenseNodes'];

// Field numbers of fileformat.proto and osmformat.proto.
const FIELDS = {blobSize: 3, rawData: 1, zlibData: 3, requiredFeature: 4, primitiveGroup: 2};
const ELEMENT_FIELDS = {node: [1, 2], way: [3], relation: [4]};
const UNSUPPORTED_COMPRESSIONS: Record<number, string> = {
  4: 'LZMA',
  5: 'bzip2',
  6: 'LZ4',
  7: 'Zstandard',
};

export type OsmTags = Partial<Record<string, string>>;
type OsmElementType = 'node' | 'way' | 'relation';

export type OsmElement = {id: number; tags?: OsmTags} & (
  | {type: 'node'; lat: number; lon: number}
  | {type: 'way'; refs: number[]}
  | {type: 'relation'; members: {type: OsmElementType; ref: number}[]}
);

/** Calls `readField` for each field of a message, and skips the value unless it reads it. */
function readMessage(bytes: Uint8Array, readField: (fieldNumber: number, pbf: Pbf) => void): void {
  const pbf = new Pbf(bytes);
  pbf.readFields(fieldNumber => readField(fieldNumber, pbf));
}

async function readBytes(file: FileHandle, byteCount: number): Promise<Buffer> {
  if (byteCount > MAX_BLOCK_BYTES) throw new Error('a block exceeds the limit of 32 MiB');
  const {buffer, bytesRead} = await file.read(Buffer.alloc(byteCount), 0, byteCount);
  if (bytesRead < byteCount) throw new Error('the file is truncated');
  return buffer;
}

// The parser's own stream rejects uncompressed blocks, so it is given the decompressed ones.
function decompressBlob(blob: Buffer): Buffer {
  let content = Buffer.alloc(0);
  readMessage(blob, (fieldNumber, pbf) => {
    if (fieldNumber === FIELDS.rawData) content = Buffer.from(pbf.readBytes());
    if (fieldNumber === FIELDS.zlibData)
      content = inflateSync(pbf.readBytes(), {maxOutputLength: MAX_BLOCK_BYTES});
    if (fieldNumber in UNSUPPORTED_COMPRESSIONS) {
      throw new Error(
        `its blocks use ${UNSUPPORTED_COMPRESSIONS[fieldNumber]} compression. Convert it with: ` +
          'osmium cat <file> -f pbf,pbf_compression=zlib -o converted.osm.pbf',
      );
    }
  });
  return content;
}

async function readBlock(file: FileHandle): Promise<{content: Buffer; byteCount: number}> {
  const header = await readBytes(file, (await readBytes(file, LENGTH_BYTES)).readUInt32BE());
  let blobSize = 0;
  readMessage(header, (fieldNumber, pbf) => {
    if (fieldNumber === FIELDS.blobSize) blobSize = pbf.readVarint();
  });
  const content = decompressBlob(await readBytes(file, blobSize));
  return {content, byteCount: LENGTH_BYTES + header.length + blobSize};
}

function assertSupportedFeatures(headerBlock: Buffer): void {
  readMessage(headerBlock, (fieldNumber, pbf) => {
    const feature = fieldNumber === FIELDS.requiredFeature && pbf.readString();
    if (feature && !SUPPORTED_FEATURES.includes(feature))
      throw new Error(`it requires the unsupported feature ${feature}`);
  });
}

/** Returns each field of a message in its encoded form, which includes its tag. */
function splitFields(message: Uint8Array): {fieldNumber: number; bytes: Uint8Array}[] {
  const fields = [];
  for (const pbf = new Pbf(message); pbf.pos < pbf.length;) {
    const startOffset = pbf.pos;
    const tag = pbf.readVarint();
    pbf.skip(tag);
    fields.push({fieldNumber: tag >> 3, bytes: message.subarray(startOffset, pbf.pos)});
  }
  return fields;
}

/** Re-encodes a data block as smaller ones that hold only its elements of `elementType`. */
function* splitBlock(block: Buffer, elementType: OsmElementType): Generator<Buffer> {
  const sharedFields = splitFields(block)
    .filter(({fieldNumber}) => fieldNumber !== FIELDS.primitiveGroup)
    .map(({bytes}) => bytes);
  const groups: Uint8Array[] = [];
  readMessage(block, (fieldNumber, pbf) => {
    if (fieldNumber === FIELDS.primitiveGroup) groups.push(pbf.readBytes());
  });
  const elementFields = groups
    .flatMap(splitFields)
    .filter(({fieldNumber}) => ELEMENT_FIELDS[elementType].includes(fieldNumber));
  for (const chunk of splitIntoChunks(elementFields, ELEMENTS_PER_CHUNK)) {
    const pbf = new Pbf();
    for (const {bytes} of chunk) pbf.writeBytesField(FIELDS.primitiveGroup, bytes);
    yield Buffer.concat([...sharedFields, pbf.finish()]);
  }
}

/** Yields the elements of `elementType` in chunks, each with the count of bytes read so far. */
export async function* readOsmFile(
  filePath: string,
  elementType: OsmElementType,
): AsyncGenerator<{elements: OsmElement[]; byteOffset: number}> {
  const parserOptions = new OSMTransform();
  const file = await open(filePath);
  let byteOffset = 0;
  try {
    const signature = Buffer.alloc(SIGNATURE.length);
    await file.read(signature, 0, signature.length, LENGTH_BYTES);
    if (!signature.equals(SIGNATURE))
      throw new Error('it is not an OpenStreetMap PBF file (.osm.pbf)');
    const {size} = await file.stat();
    while (byteOffset < size) {
      const {content, byteCount} = await readBlock(file);
      if (byteOffset === 0) assertSupportedFeatures(content);
      for (const block of byteOffset === 0 ? [] : splitBlock(content, elementType))
        yield {elements: parse(block, parserOptions) as OsmElement[], byteOffset};
      byteOffset += byteCount;
      yield {elements: [], byteOffset};
    }
  } catch (cause) {
    throw new Error(
      `${filePath} cannot be decoded at byte ${byteOffset}: ${(cause as Error).message}`,
      {cause},
    );
  } finally {
    await file.close();
  }
}
