import {SECOND_MS} from '@nowish/contract';
import type decodeHeic from 'heic-decode';
import {Piscina} from 'piscina';
import sharp from 'sharp';

// A worker's WebAssembly memory never shrinks, so an idle worker is terminated.
const WORKER_IDLE_TIMEOUT_MS = 30 * SECOND_MS;
const BOX_HEADER_BYTES = 8;

export interface HeicDecoder {
  /** Returns an upright JPEG of maximum quality that carries `iccProfile`. */
  convertToJpeg(heic: Buffer, iccProfile: Buffer | undefined): Promise<Buffer>;
  close(): Promise<void>;
}

/** libheif decodes a truncated file without an error, so the sizes of the ISO BMFF boxes are checked. */
function assertCompleteBoxes(heic: Buffer): void {
  for (let offset = 0; offset + BOX_HEADER_BYTES <= heic.length;) {
    const declaredSize = heic.readUInt32BE(offset);
    // Size 0 extends to the end of the file; size 1 announces a 64-bit size.
    if (declaredSize === 0) return;
    const boxType = heic.toString('latin1', offset + 4, offset + BOX_HEADER_BYTES);
    const size =
      declaredSize === 1 ? Number(heic.readBigUInt64BE(offset + BOX_HEADER_BYTES)) : declaredSize;
    offset += Math.max(size, BOX_HEADER_BYTES);
    if (boxType === 'mdat' && offset > heic.length) {
      throw new Error(`HEIC mdat box ends at byte ${offset} of a ${heic.length}-byte file`);
    }
  }
}

/** Inserts an APP2 segment, because sharp can convert pixels to a profile but cannot assign one. */
function assignIccProfile(jpeg: Buffer, iccProfile: Buffer): Buffer {
  const header = Buffer.from('\xff\xe2\0\0ICC_PROFILE\0\x01\x01', 'latin1');
  header.writeUInt16BE(header.length - 2 + iccProfile.length, 2);
  return Buffer.concat([jpeg.subarray(0, 2), header, iccProfile, jpeg.subarray(2)]);
}

/** sharp has no HEVC codec, and heic-decode blocks its thread, so it runs in a worker. */
export function createHeicDecoder(): HeicDecoder {
  const pool = new Piscina<{buffer: Uint8Array}, Awaited<ReturnType<typeof decodeHeic>>>({
    filename: new URL('heicWorker.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: 2,
    idleTimeout: WORKER_IDLE_TIMEOUT_MS,
  });
  return {
    async convertToJpeg(heic, iccProfile) {
      assertCompleteBoxes(heic);
      const {data, width, height} = await pool.run({buffer: heic});
      const jpeg = await sharp(Buffer.from(data.buffer), {raw: {width, height, channels: 4}})
        .flatten({background: 'white'})
        .jpeg({quality: 100, optimiseCoding: false})
        .toBuffer();
      return iccProfile ? assignIccProfile(jpeg, iccProfile) : jpeg;
    },
    close: () => pool.destroy(),
  };
}
