import {deflateSync} from 'node:zlib';
import Pbf from 'pbf';
import type {OsmElement} from '../../src/modules/places/osm/readOsmFile';

// Field numbers are those of fileformat.proto and osmformat.proto.
const MEMBER_TYPES = ['node', 'way', 'relation'];
const GROUP_FIELD_NUMBERS = {node: 1, way: 3, relation: 4};
const BLOB_FIELD_NUMBERS = {none: 1, zlib: 3, lz4: 6};

/** An `lz4` block is only marked as such. */
type Compression = keyof typeof BLOB_FIELD_NUMBERS;

function encodeMessage(writeFields: (pbf: Pbf) => void) {
  const pbf = new Pbf();
  writeFields(pbf);
  return Buffer.from(pbf.finish());
}

function encodeBlock(type: string, content: Buffer, compression: Compression) {
  const blob = encodeMessage(pbf => {
    pbf.writeVarintField(2, content.length);
    pbf.writeBytesField(
      BLOB_FIELD_NUMBERS[compression],
      compression === 'zlib' ? deflateSync(content) : content,
    );
  });
  const header = encodeMessage(pbf => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  const headerLength = Buffer.alloc(4);
  headerLength.writeUInt32BE(header.length);
  return Buffer.concat([headerLength, header, blob]);
}

function toDeltas(ids: number[]) {
  return ids.map((id, index) => id - (ids[index - 1] ?? 0));
}

function encodeElement(element: OsmElement, strings: string[]) {
  const addString = (value: string) => strings.push(value) - 1;
  return encodeMessage(pbf => {
    if (element.type === 'node') {
      pbf.writeSVarintField(1, element.id);
      pbf.writeSVarintField(8, Math.round(element.lat * 1e7));
      pbf.writeSVarintField(9, Math.round(element.lon * 1e7));
    } else if (element.type === 'way') {
      pbf.writeVarintField(1, element.id);
      pbf.writePackedSVarint(8, toDeltas(element.refs));
    } else {
      pbf.writeVarintField(1, element.id);
      pbf.writePackedVarint(
        8,
        element.members.map(() => 0),
      );
      pbf.writePackedSVarint(9, toDeltas(element.members.map(({ref}) => ref)));
      pbf.writePackedVarint(
        10,
        element.members.map(({type}) => MEMBER_TYPES.indexOf(type)),
      );
    }
    pbf.writePackedVarint(2, Object.keys(element.tags ?? {}).map(addString));
    pbf.writePackedVarint(3, Object.values(element.tags ?? {}).map(addString));
  });
}

function encodeDataBlock(elements: OsmElement[]) {
  const strings = [''];
  const groups = elements.map(element =>
    encodeMessage(pbf =>
      pbf.writeBytesField(GROUP_FIELD_NUMBERS[element.type], encodeElement(element, strings)),
    ),
  );
  const stringTable = encodeMessage(pbf =>
    strings.forEach(value => pbf.writeStringField(1, value)),
  );
  return encodeMessage(pbf => {
    pbf.writeBytesField(1, stringTable);
    groups.forEach(group => pbf.writeBytesField(2, group));
  });
}

/** Encodes an OSM PBF file with one data block per item of `blocks`. */
export function encodeOsmFile(
  blocks: OsmElement[][],
  {requiredFeature = 'OsmSchema-V0.6', compression = 'zlib' as Compression} = {},
) {
  const header = encodeMessage(pbf => pbf.writeStringField(4, requiredFeature));
  return Buffer.concat([
    encodeBlock('OSMHeader', header, compression),
    ...blocks.map(block => encodeBlock('OSMData', encodeDataBlock(block), compression)),
  ]);
}

export function createNode(
  id: number,
  lat: number,
  lon: number,
  tags?: OsmElement['tags'],
): OsmElement {
  return {type: 'node', id, lat, lon, tags};
}
