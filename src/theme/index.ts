export * from './categoryEmoji';
export * from './colors';
export * from './metrics';
export * from './ThemeContext';
export * from './typography';
export * from './useThemedStyles';
