import {createContext, use} from 'react';
import type Formatter from '../utils/Formatter';

export const FormatterContext = createContext<Formatter | null>(null);

export function useFormatter(): Formatter {
  const formatter = use(FormatterContext);
  if (!formatter) throw new Error('useFormatter requires a FormatterProvider ancestor');
  return formatter;
}
