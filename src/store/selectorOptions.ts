import {lruMemoize} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';

/** `createSelector` options that retain the previous result while the new one is shallowly equal. */
export const STABLE_RESULT_OPTIONS = {
  memoize: lruMemoize,
  memoizeOptions: {resultEqualityCheck: shallowEqual},
};
