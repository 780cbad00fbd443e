import {createContext} from 'react';

export const ReducedMotionContext = createContext(false);
