import {reportCreationSchema, userNameSchema, type UserName} from '@nowish/contract';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';
import {declareAccountSlice} from '../persistence/sliceDeclaration';

const reportTargetSchema = reportCreationSchema.omit({reason: true}).extend({
  /** The reported user or the content's author, whom the sheet offers to block afterwards. */
  user: userNameSchema.nullable(),
});
export type ReportTarget = z.infer<typeof reportTargetSchema>;

const stateSchema = z.object({
  /** Outlives `reportClosed`, so that the sheet keeps its content and the typed reason. */
  target: reportTargetSchema.nullable(),
  isOpen: z.boolean(),
});
const initialState: z.infer<typeof stateSchema> = {target: null, isOpen: false};

const slice = createSlice({
  name: 'report',
  initialState,
  reducers: {
    reportOpened: (_state, {payload}: PayloadAction<ReportTarget>) => ({
      target: payload,
      isOpen: true,
    }),
    reportClosed(state) {
      state.isOpen = false;
    },
  },
});

export const {reportOpened, reportClosed} = slice.actions;

export function userReportOpened({id, displayName}: UserName): PayloadAction<ReportTarget> {
  return reportOpened({targetType: 'user', targetId: id, user: {id, displayName}});
}

export default declareAccountSlice(slice, {version: 1, schema: stateSchema});
