import type {AvailabilityCounts} from '@nowish/contract';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {declareTransientSlice} from '../persistence/sliceDeclaration';

const initialState: {counts: AvailabilityCounts | null} = {counts: null};

const slice = createSlice({
  name: 'availability',
  initialState,
  reducers: {
    availabilityCountsReceived(state, {payload}: PayloadAction<AvailabilityCounts>) {
      state.counts = payload;
    },
  },
});

export const {availabilityCountsReceived} = slice.actions;
export default declareTransientSlice(slice);
