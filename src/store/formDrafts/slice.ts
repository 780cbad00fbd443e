import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';
import {declareAccountSlice} from '../persistence/sliceDeclaration';

const formValuesSchema = z.record(z.string(), z.string().nullable());
export type FormValues = z.infer<typeof formValuesSchema>;

const formDraftSchema = z.object({defaultValues: formValuesSchema, values: formValuesSchema});
type FormDraft = z.infer<typeof formDraftSchema>;

const stateSchema = z.object({byKey: z.record(z.string(), formDraftSchema)});
const initialState: z.infer<typeof stateSchema> = {byKey: {}};

const slice = createSlice({
  name: 'formDrafts',
  initialState,
  reducers: {
    formDraftChanged({byKey}, {payload}: PayloadAction<{draftKey: string; draft: FormDraft}>) {
      byKey[payload.draftKey] = payload.draft;
    },
    formDraftDiscarded({byKey}, {payload: draftKey}: PayloadAction<string>) {
      delete byKey[draftKey];
    },
  },
});

export const {formDraftChanged, formDraftDiscarded} = slice.actions;
export default declareAccountSlice(slice, {version: 1, schema: stateSchema});
