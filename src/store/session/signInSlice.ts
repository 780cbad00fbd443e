import {LIMITS} from '@nowish/contract';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';
import {declareDeviceSlice} from '../persistence/sliceDeclaration';
import {api} from '../requests/api';

const signInSchema = z.object({
  /** The server's explanation of a deletion or suspension, until the next sign-in. */
  accountClosedMessage: z.string().nullable(),
  /** Proofs of this device's earlier sign-ins, newest first. They grant no access. */
  deviceTokens: z.array(z.string()),
});

const initialState: z.infer<typeof signInSchema> = {accountClosedMessage: null, deviceTokens: []};

const slice = createSlice({
  name: 'signIn',
  initialState,
  reducers: {
    accountClosed(state, {payload: message}: PayloadAction<string>) {
      state.accountClosedMessage = message;
    },
  },
  extraReducers: builder =>
    builder.addCase(api.verifyAuth.succeeded, (state, {payload: {result}}) => {
      state.accountClosedMessage = null;
      if (result.deviceToken) state.deviceTokens.unshift(result.deviceToken);
      state.deviceTokens.splice(LIMITS.signInCode.deviceTokenCount);
    }),
});

export const {accountClosed} = slice.actions;
export default declareDeviceSlice(slice, {version: 1, schema: signInSchema});
