import {use} from 'react';
import {ReducedMotionContext} from '../theme/ReducedMotionContext';

export function useReducedMotion(): boolean {
  return use(ReducedMotionContext);
}
