import {createContext, useContext} from 'react';
import type {PlatformServices} from './PlatformServices';

export const PlatformContext = createContext<PlatformServices | null>(null);

export function usePlatform(): PlatformServices {
  const platform = useContext(PlatformContext);
  if (!platform) throw new Error('usePlatform requires a PlatformContext provider');
  return platform;
}
