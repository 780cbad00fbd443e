import sharp from 'sharp';
import {drawBarScene, drawCoffeeScene, drawJazzScene} from './indoorScenes';
import {drawFootballScene, drawSunsetScene, drawTennisScene} from './outdoorScenes';
import {CANVAS_SIZE} from './svg';

const SCENES = {
  bar: drawBarScene,
  coffee: drawCoffeeScene,
  football: drawFootballScene,
  jazz: drawJazzScene,
  sunset: drawSunsetScene,
  tennis: drawTennisScene,
};

export type IllustrationName = keyof typeof SCENES;

/** Returns the illustration as a JPEG. */
export function renderIllustration(name: IllustrationName): Promise<Buffer> {
  const {width, height} = CANVAS_SIZE;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    ${SCENES[name]().join('')}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({quality: 95, chromaSubsampling: '4:4:4'}).toBuffer();
}
