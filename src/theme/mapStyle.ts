import type {ColorScheme} from '../types/ColorScheme';

/** One rule of a Google Maps JSON style. A later rule overrides an earlier one. */
interface MapStyleRule {
  featureType: string;
  elementType: string;
  stylers: object[];
}

function createColorRule(featureType: string, elementType: string, color: string): MapStyleRule {
  return {featureType, elementType, stylers: [{color}]};
}

// Google's place icons are round and coloured, so users would mistake them for plan pins.
const HIDDEN_PLACE_ICONS: MapStyleRule = {
  featureType: 'poi',
  elementType: 'labels.icon',
  stylers: [{visibility: 'off'}],
};

export const MAP_STYLES: Record<ColorScheme, MapStyleRule[]> = {
  light: [HIDDEN_PLACE_ICONS],
  dark: [
    HIDDEN_PLACE_ICONS,
    createColorRule('all', 'geometry', '#1E1E1E'),
    createColorRule('all', 'labels.text.fill', '#A0A0A0'),
    createColorRule('all', 'labels.text.stroke', '#121212'),
    createColorRule('administrative', 'geometry.stroke', '#4A4A4A'),
    createColorRule('landscape.man_made', 'geometry.stroke', '#333333'),
    createColorRule('poi.park', 'geometry', '#1B2F23'),
    createColorRule('road', 'geometry', '#333333'),
    createColorRule('road.highway', 'geometry', '#4A4A4A'),
    createColorRule('transit', 'geometry', '#2B2B2B'),
    createColorRule('water', 'geometry', '#0F1F2E'),
  ],
};
