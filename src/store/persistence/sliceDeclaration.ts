import type {Reducer} from '@reduxjs/toolkit';
import type {z} from 'zod';

export interface Persistence<State> {
  /** The version of the stored format. Changing the format needs a new version and a `migrate`. */
  version: number;
  /** Validates stored data. Its keys are the state's fields that are stored. */
  schema: z.ZodObject & z.ZodType<Partial<State>>;
  /** Reduces the state to the part that is worth storing. */
  trim?(state: State): Partial<State>;
  /** Converts data of an earlier version. Without it, such data is discarded, which suits only a cache. */
  migrate?(data: unknown, storedVersion: number): unknown;
}

interface NamedReducer<Name extends string, State> {
  name: Name;
  reducer: Reducer<State>;
}

export interface SliceDeclaration<Name extends string = string, State = object> {
  reducerPath: Name;
  reducer: Reducer<State>;
  scope: 'transient' | 'account' | 'device';
  persistence?: Persistence<State>;
}

/** Never stored, and reset at sign-out. */
export function declareTransientSlice<Name extends string, State>({
  name,
  reducer,
}: NamedReducer<Name, State>): SliceDeclaration<Name, State> {
  return {reducerPath: name, reducer, scope: 'transient'};
}

/** Stored, retained across an expired session, and reset at sign-out or when another user signs in. */
export function declareAccountSlice<Name extends string, State>(
  slice: NamedReducer<Name, State>,
  persistence: Persistence<NoInfer<State>>,
): SliceDeclaration<Name, State> {
  return {...declareTransientSlice(slice), scope: 'account', persistence};
}

/** Independent of the account. */
export function declareDeviceSlice<Name extends string, State>(
  slice: NamedReducer<Name, State>,
  persistence?: Persistence<NoInfer<State>>,
): SliceDeclaration<Name, State> {
  return {...declareTransientSlice(slice), scope: 'device', persistence};
}
