import type {IconDefinition} from '@fortawesome/free-solid-svg-icons';
import {faMartiniGlass} from '@fortawesome/free-solid-svg-icons/faMartiniGlass';
import {faStar} from '@fortawesome/free-solid-svg-icons/faStar';
import {html, type Html} from '../html';

const ICON_SIZE = 20;

/** Renders an icon in the current colour. `x` and `y` position it inside another SVG. */
export function renderIcon({icon: [width, height, , , path]}: IconDefinition, x = 0, y = 0): Html {
  return html`<svg
    aria-hidden="true"
    x="${x}"
    y="${y}"
    width="${ICON_SIZE}"
    height="${ICON_SIZE}"
    viewBox="0 0 ${width} ${height}"
    overflow="visible">
    <path fill="currentColor" d="${String(path)}" />
  </svg>`;
}

/** The mark of assets/logo.svg, which a deployed server cannot read. */
export const LOGO_SVG = html`<svg
  xmlns="http://www.w3.org/2000/svg"
  viewBox="0 0 96 96"
  aria-hidden="true">
  <rect width="96" height="96" rx="24" fill="#2ECC71" />
  <path
    fill="#FFFFFF"
    d="M48 12a29 29 0 0 0-29 29c0 17.5 17.6 34.7 26.4 43a3.8 3.8 0 0 0 5.2 0C59.4 75.7 77 58.5 77 41a29 29 0 0 0-29-29Z" />
  <circle cx="48" cy="41" r="21" fill="#2ECC71" />
  <path
    d="M48 28v13.5l9.5 6"
    fill="none"
    stroke="#FFFFFF"
    stroke-width="6"
    stroke-linecap="round"
    stroke-linejoin="round" />
</svg>`;

/** A fictional street map, coloured by the stylesheet's variables. */
export const MAP_SVG = html`<svg viewBox="0 0 480 440">
  <rect width="480" height="440" fill="var(--map-land)" />
  <g transform="rotate(-14 240 220)" fill="none" stroke="var(--map-street)">
    <path
      fill="var(--map-park)"
      stroke="none"
      d="M330 110h170v150H330zM20 160h100v50H20zM170 10h110v50H170z" />
    <path
      stroke-width="5"
      d="M-80-40h640M-80 10h640M-80 60h640M-80 160h410M-80 210h410M-80 310h640M-80 360h640M-80 460h640M-30-80v600M20-80v600M70-80v600M170-80v600M225-80v600M280-80v600M385-80v190M440-80v190M385 260v260M440 260v260M500-80v600" />
    <path stroke-width="10" d="M-80 110h640M-80 260h640M-80 410h640M120-80v600M330-80v600" />
    <ellipse cx="415" cy="185" rx="52" ry="42" stroke-width="3" />
  </g>
  <path
    d="M-10 190C110 170 250 110 400-10"
    fill="none"
    stroke="var(--map-avenue)"
    stroke-width="12" />
  <path
    d="M230 460c40-70 110-50 160-90s70-50 110-50v140z"
    fill="var(--map-water)"
    stroke="var(--map-avenue)"
    stroke-width="10" />
  <circle cx="110" cy="250" r="24" fill="#1A73E8" opacity=".2" />
  <g stroke="#FFFFFF" stroke-width="3">
    <circle cx="110" cy="250" r="9" fill="#1A73E8" />
    <circle cx="435" cy="140" r="22" fill="#1B1F23" />
    <circle cx="56" cy="176" r="22" fill="#1B1F23" />
    <circle cx="410" cy="304" r="22" fill="#2ECC71" />
  </g>
  <g color="#FFFFFF">${renderIcon(faMartiniGlass, 425, 130)}${renderIcon(faStar, 46, 166)}</g>
  <text x="410" y="311" fill="#1B1F23" font-size="20" font-weight="700" text-anchor="middle">
    4
  </text>
</svg>`;
