import {useTheme, type Theme} from './ActiveThemeContext';

type StyleFactory<Styles> = (theme: Theme) => Styles;

const lightStyleCache = new WeakMap<StyleFactory<unknown>, unknown>();
const darkStyleCache = new WeakMap<StyleFactory<unknown>, unknown>();

/** Calls the module-level `createStyles` once per theme; all component instances share the result. */
export function useThemedStyles<Styles>(createStyles: StyleFactory<Styles>): Styles {
  const theme = useTheme();
  const cache = theme.colorScheme === 'dark' ? darkStyleCache : lightStyleCache;
  if (!cache.has(createStyles)) cache.set(createStyles, createStyles(theme));
  return cache.get(createStyles) as Styles;
}
