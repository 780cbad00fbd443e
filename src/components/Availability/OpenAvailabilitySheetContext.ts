import {createContext} from 'react';

/** Opens Explore's one "I'm free" sheet, which outlives the button that opened it. */
export const OpenAvailabilitySheetContext = createContext(() => {});
