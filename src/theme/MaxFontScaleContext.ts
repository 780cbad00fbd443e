import {createContext} from 'react';

/** Limits bars and map cards, which cannot scroll and would otherwise cover the content. */
export const PINNED_MAX_FONT_SCALE = 1.3;

/** The largest font scale of the enclosed `AppText` elements. */
export const MaxFontScaleContext = createContext<number | undefined>(undefined);
