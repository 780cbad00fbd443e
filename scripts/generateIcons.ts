// Renders the app icons, the notification icon and the launch images from assets/logo.svg.
import {mkdir} from 'node:fs/promises';
import path from 'node:path';
import sharp, {type Color, type Sharp} from 'sharp';

const LOGO_PATH = 'assets/logo.svg';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Nowish/Images.xcassets';

const TILE_COLOR = {r: 0x2e, g: 0xcc, b: 0x71};
const RENDER_DPI = 288;
const IOS_ICON_PX = 1024;
const LAUNCH_LOGO_DP = 96;
const ANDROID_SCALES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

function renderLogo(sizePx: number): Promise<Buffer> {
  return sharp(LOGO_PATH, {density: RENDER_DPI}).resize(sizePx).png().toBuffer();
}

/** Renders the white parts of the logo in `color`, on a transparent background. */
async function renderMark(sizePx: number, color: Color = 'white'): Promise<Buffer> {
  const opaqueLogo = sharp(await renderLogo(sizePx)).flatten({background: TILE_COLOR});
  const redChannel = await opaqueLogo.extractChannel('red').raw().toBuffer();
  const alphaChannel = Buffer.from(
    redChannel.map(red => Math.max(0, (255 * (red - TILE_COLOR.r)) / (255 - TILE_COLOR.r))),
  );
  const size = {width: sizePx, height: sizePx};
  return sharp({create: {...size, channels: 3, background: color}})
    .joinChannel(alphaChannel, {raw: {...size, channels: 1}})
    .png()
    .toBuffer();
}

async function writeImage(filePath: string, image: Sharp): Promise<void> {
  await mkdir(path.dirname(filePath), {recursive: true});
  await image.png({compressionLevel: 9}).toFile(filePath);
}

// Launchers show the central 72 dp of an adaptive icon, and the splash screen the central 192 dp.
const ANDROID_IMAGES = [
  {type: 'mipmap', name: 'ic_launcher', render: renderLogo, contentDp: 44, canvasDp: 48},
  {
    type: 'mipmap',
    name: 'ic_launcher_foreground',
    render: renderMark,
    contentDp: 60,
    canvasDp: 108,
  },
  {type: 'drawable', name: 'ic_notification', render: renderMark, contentDp: 24, canvasDp: 24},
  {
    type: 'drawable',
    name: 'launch_logo',
    render: renderLogo,
    contentDp: LAUNCH_LOGO_DP,
    canvasDp: 288,
  },
];

async function generateAndroidImages(): Promise<void> {
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    for (const {type, name, render, contentDp, canvasDp} of ANDROID_IMAGES) {
      const margin = ((canvasDp - contentDp) * scale) / 2;
      const margins = {top: margin, right: margin, bottom: margin, left: margin};
      await writeImage(
        `${ANDROID_RESOURCES}/${type}-${density}/${name}.png`,
        sharp(await render(contentDp * scale)).extend({...margins, background: 'transparent'}),
      );
    }
  }
}

async function generateIosImages(): Promise<void> {
  const mark = await renderMark(IOS_ICON_PX);
  // The App Store rejects a default icon that has an alpha channel.
  const images = {
    'AppIcon.appiconset/icon': sharp(mark).flatten({background: TILE_COLOR}),
    'AppIcon.appiconset/icon-dark': sharp(await renderMark(IOS_ICON_PX, TILE_COLOR)),
    'AppIcon.appiconset/icon-tinted': sharp(mark).flatten({background: 'black'}),
    'LaunchLogo.imageset/logo@2x': sharp(await renderLogo(2 * LAUNCH_LOGO_DP)),
    'LaunchLogo.imageset/logo@3x': sharp(await renderLogo(3 * LAUNCH_LOGO_DP)),
  };
  for (const [name, image] of Object.entries(images)) {
    await writeImage(`${IOS_ASSETS}/${name}.png`, image);
  }
}

void Promise.all([generateAndroidImages(), generateIosImages()]);
