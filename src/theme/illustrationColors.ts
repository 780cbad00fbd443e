export const ILLUSTRATION_COLORS = {
  light: {
    land: '#F0EFEA',
    street: '#FFFFFF',
    avenue: '#FBE7B2',
    park: '#D3EDD5',
    pitch: '#B7E1BC',
    water: '#C5E3F6',
  },
  dark: {
    land: '#23282E',
    street: '#343B44',
    avenue: '#4E4A3C',
    park: '#1F3A2B',
    pitch: '#275037',
    water: '#16293A',
  },
} as const;
