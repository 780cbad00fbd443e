import {faFutbol} from '@fortawesome/free-solid-svg-icons/faFutbol';
import {faMartiniGlass} from '@fortawesome/free-solid-svg-icons/faMartiniGlass';
import {faMugHot} from '@fortawesome/free-solid-svg-icons/faMugHot';
import {faStar} from '@fortawesome/free-solid-svg-icons/faStar';
import {CATEGORIES, type Category} from '@nowish/contract';
import type {FastifyInstance} from 'fastify';
import sharp from 'sharp';
import {html, type Html} from '../html';
import {renderIcon} from './graphics';

const SCENES = {
  coffee: {icon: faMugHot, sky: ['#F6A45C', '#FFE7BF'], skyline: ['#E39A63', '#7A4A35']},
  nightlife: {icon: faMartiniGlass, sky: ['#241C5C', '#C2549B'], skyline: ['#5C3585', '#1B1540']},
  sports: {icon: faFutbol, sky: ['#55B4EE', '#D8F3E4'], skyline: ['#82C4BC', '#1E6B4C']},
  other: {icon: faStar, sky: ['#F5867D', '#FFDD96'], skyline: ['#D67F82', '#5B4452']},
};

/** The cover of a plan without a photo: the category's pin over a skyline, at Open Graph's size. */
export function renderCoverArt(category: Category): Html {
  const {icon, sky, skyline} = SCENES[category];
  return html`<svg
    xmlns="http://www.w3.org/2000/svg"
    viewBox="0 0 1200 630"
    preserveAspectRatio="xMidYMax slice"
    aria-hidden="true">
    <linearGradient id="sky" x2="0" y2="1">
      <stop stop-color="${sky[0]}" />
      <stop offset=".85" stop-color="${sky[1]}" />
    </linearGradient>
    <path fill="url(#sky)" d="M0 0h1200v630H0z" />
    <g fill="#fff" fill-opacity=".14">
      <circle cx="600" cy="255" r="165" />
      <circle cx="600" cy="255" r="250" />
      <rect x="110" y="232" width="190" height="30" rx="15" />
      <rect x="170" y="208" width="170" height="30" rx="15" />
      <rect x="900" y="226" width="200" height="30" rx="15" />
    </g>
    <path
      fill="${skyline[0]}"
      d="M0 630V400h70v-50h80v70h50V330h26l14-52 14 52h26v110h70v-60h84v80h332v-66h76v40h56v-94a42 42 0 0 1 84 0v70h54v-50h90v60h74v210z" />
    <path
      fill="${skyline[1]}"
      d="M0 630V470h44a36 36 0 1 1 60 0h46v-34h96v50h84a30 30 0 1 1 50 6v20h430v-34h80v-30h84v40h50a38 38 0 1 1 64-6h112v148z" />
    <path
      fill="#fff"
      d="M600 150a105 105 0 0 0-105 105c0 63 64 126 96 156a13 13 0 0 0 18 0c32-30 96-93 96-156a105 105 0 0 0-105-105z" />
    <g color="${skyline[1]}" transform="translate(548 203) scale(5.2)">${renderIcon(icon)}</g>
  </svg>`;
}

export function getCoverArtPath(category: Category): string {
  return `/covers/${category}.png`;
}

/** Messengers do not show an SVG as a link's image. */
export function registerCoverArtRoutes(app: FastifyInstance): void {
  for (const category of CATEGORIES) {
    let png: Promise<Buffer> | undefined;
    app.get(getCoverArtPath(category), async (_request, reply) => {
      png ??= sharp(Buffer.from(renderCoverArt(category).markup))
        .png()
        .toBuffer();
      return reply
        .type('image/png')
        .headers({
          'cache-control': 'public, max-age=86400',
          'cross-origin-resource-policy': 'cross-origin',
        })
        .send(await png);
    });
  }
}
