import {languageSchema} from '@nowish/contract';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';
import {THEME_PREFERENCES} from '../../types/ColorScheme';
import {declareDeviceSlice} from '../persistence/sliceDeclaration';

const preferencesSchema = z.object({
  theme: z.enum(THEME_PREFERENCES),
  language: z.union([z.literal('system'), languageSchema]),
});
export type Preferences = z.infer<typeof preferencesSchema>;

const initialState: Preferences = {theme: 'system', language: 'system'};

const slice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (state, {payload}: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const {preferencesChanged} = slice.actions;
export default declareDeviceSlice(slice, {version: 1, schema: preferencesSchema});
