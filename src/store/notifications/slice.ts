import {createSlice} from '@reduxjs/toolkit';
import {declareTransientSlice} from '../persistence/sliceDeclaration';

export default declareTransientSlice(
  createSlice({name: 'notifications', initialState: {}, reducers: {}}),
);
