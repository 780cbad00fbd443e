export {CATEGORY_EMOJI} from '@nowish/contract';
export * from './colors';
export * from './MaxFontScaleContext';
export * from './metrics';
export * from './ActiveThemeContext';
export * from './typography';
export * from './useThemedStyles';
