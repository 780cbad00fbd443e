import {createSlice, nanoid, type PayloadAction} from '@reduxjs/toolkit';
import {declareTransientSlice} from '../persistence/sliceDeclaration';

export interface NoticeContent {
  message: string;
  actionLabel?: string;
}

interface Notice extends NoticeContent {
  id: string;
}

const initialState: {current: Notice | null} = {current: null};

const slice = createSlice({
  name: 'notices',
  initialState,
  reducers: {
    noticeShown: {
      prepare: (content: NoticeContent) => ({payload: {...content, id: nanoid()}}),
      reducer(state, {payload}: PayloadAction<Notice>) {
        state.current = payload;
      },
    },
    noticeActionPressed: () => initialState,
    noticeDismissed: () => initialState,
  },
});

export const {noticeShown, noticeActionPressed, noticeDismissed} = slice.actions;
export default declareTransientSlice(slice);
