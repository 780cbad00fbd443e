import type {ColorScheme} from '../../../src/types/ColorScheme';
import type {LabelType, LayerName} from '../../map/tile';

export interface MapPalette {
  layers: Record<LayerName, string>;
  labels: Record<LabelType, string>;
  roadCasing: string;
  highwayCasing: string;
  border: string;
  grid: string;
  halo: string;
}

export const MAP_PALETTES: Record<ColorScheme, MapPalette> = {
  light: {
    layers: {
      country: '#F1F0EB',
      sea: '#B5D9F2',
      land: '#F1F0EB',
      sand: '#F6ECCB',
      park: '#CFE9CE',
      pitch: '#B4DDB9',
      water: '#B5D9F2',
      stream: '#B5D9F2',
      building: '#E5E3DC',
      path: '#FBFBF8',
      street: '#FFFFFF',
      collector: '#FFFFFF',
      avenue: '#FFFFFF',
      highway: '#FDEDB7',
    },
    labels: {
      city: '#2F353C',
      town: '#4A525B',
      suburb: '#666E78',
      park: '#1C7D45',
      street: '#666E78',
      venue: '#A4551B',
    },
    roadCasing: '#E0DED7',
    highwayCasing: '#EDD48D',
    border: '#C4C9CE',
    grid: '#1B1F230D',
    halo: '#FFFFFFE6',
  },
  dark: {
    layers: {
      country: '#242A31',
      sea: '#131C28',
      land: '#242A31',
      sand: '#38372F',
      park: '#213A2E',
      pitch: '#264936',
      water: '#131C28',
      stream: '#18273A',
      building: '#2C333B',
      path: '#313942',
      street: '#39424C',
      collector: '#404A55',
      avenue: '#48535F',
      highway: '#5C6672',
    },
    labels: {
      city: '#E8E8E8',
      town: '#C5CBD2',
      suburb: '#AEB6C0',
      park: '#7FCB9A',
      street: '#A7B0BA',
      venue: '#E0AE7E',
    },
    roadCasing: '#1E2329',
    highwayCasing: '#1E2329',
    border: '#46505B',
    grid: '#FFFFFF0A',
    halo: '#1B2026E6',
  },
};
