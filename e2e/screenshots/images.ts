import {mkdir} from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../docs/screenshots');

// In the pixels of a screenshot, two per point.
const SCREEN = {width: 780, height: 1688, radius: 92};
const BEZEL_WIDTH = 18;
const FRAME_WIDTH = SCREEN.width + 2 * BEZEL_WIDTH;
const FRAME_HEIGHT = SCREEN.height + 2 * BEZEL_WIDTH;
const FRAME_GAP = 56;

/** Writes `image` to docs/screenshots as a 256-colour PNG that is `width` pixels wide. */
export async function writeImage(baseName: string, image: Buffer, width: number) {
  await mkdir(OUTPUT_DIRECTORY, {recursive: true});
  await sharp(image)
    .resize({width})
    .png({palette: true, dither: 0.4, compressionLevel: 9})
    .toFile(path.join(OUTPUT_DIRECTORY, `${baseName}.png`));
}

async function renderFrame(screenshot: Buffer) {
  const {width, height, radius} = SCREEN;
  const mask = `<svg width="${width}" height="${height}"><rect width="100%" height="100%" rx="${radius}"/></svg>`;
  const bezel = `<svg width="${FRAME_WIDTH}" height="${FRAME_HEIGHT}">
    <rect x="2" y="2" width="${FRAME_WIDTH - 4}" height="${FRAME_HEIGHT - 4}" rx="${radius + BEZEL_WIDTH - 2}"
      fill="#0B0D0F" stroke="#59616B" stroke-width="4"/>
  </svg>`;
  const input = await sharp(screenshot)
    .composite([{input: Buffer.from(mask), blend: 'dest-in'}])
    .toBuffer();
  return sharp(Buffer.from(bezel)).composite([{input}]).png().toBuffer();
}

/** Returns `screenshots` side by side in phone frames, on a transparent background. */
export async function renderOverview(screenshots: Buffer[]) {
  const frames = await Promise.all(screenshots.map(renderFrame));
  const stride = FRAME_WIDTH + FRAME_GAP;
  const width = frames.length * stride - FRAME_GAP;
  return sharp({create: {width, height: FRAME_HEIGHT, channels: 4, background: '#0000'}})
    .composite(frames.map((input, index) => ({input, left: index * stride, top: 0})))
    .png()
    .toBuffer();
}
