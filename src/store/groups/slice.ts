import {groupSchema, type Group} from '@nowish/contract';
import {createSlice, isAnyOf} from '@reduxjs/toolkit';
import {z} from 'zod';
import {declareAccountSlice} from '../persistence/sliceDeclaration';
import {api} from '../requests/api';
import {createGroup, leaveGroup} from './requests';

const stateSchema = z.object({byId: z.record(z.string(), groupSchema)});
type GroupsState = z.infer<typeof stateSchema>;
const initialState: GroupsState = {byId: {}};

function getNewerGroup({byId}: GroupsState, group: Group): Group {
  const storedGroup = byId[group.id];
  return storedGroup && storedGroup.version > group.version ? storedGroup : group;
}

const slice = createSlice({
  name: 'groups',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      // One page holds all of a user's groups.
      .addCase(api.listOwnGroups.succeeded, (state, {payload: {result}}) => {
        state.byId = Object.fromEntries(
          result.items.map(group => [group.id, getNewerGroup(state, group)]),
        );
      })
      .addCase(api.acceptInvitation.succeeded, (state, {payload: {result}}) => {
        if (result.group) state.byId[result.group.id] = getNewerGroup(state, result.group);
      })
      .addCase(leaveGroup.succeeded, (state, {payload: {args}}) => {
        delete state.byId[args.groupId];
      })
      .addCase(api.getGroup.failed, (state, {payload: {args, failure}}) => {
        if (failure.code === 'NOT_FOUND') delete state.byId[args.groupId];
      })
      .addMatcher(
        isAnyOf(
          api.getGroup.succeeded,
          createGroup.succeeded,
          api.joinGroup.succeeded,
          api.renameGroup.succeeded,
          api.updateOwnGroup.succeeded,
        ),
        (state, {payload: {result}}) => {
          state.byId[result.id] = getNewerGroup(state, result);
        },
      ),
});

export default declareAccountSlice(slice, {version: 1, schema: stateSchema});
