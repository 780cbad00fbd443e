export * from './categoryEmoji';
export * from './colors';
export * from './MaxFontScaleContext';
export * from './metrics';
export * from './ThemeContext';
export * from './typography';
export * from './useThemedStyles';
