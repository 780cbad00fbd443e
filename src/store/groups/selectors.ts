import type {Group} from '@nowish/contract';
import {createSelector} from '@reduxjs/toolkit';
import type {RootState} from '../rootReducer';

export function selectGroup(state: RootState, groupId: string): Group | undefined {
  return state.groups.byId[groupId];
}

export const selectOwnGroups = createSelector(
  [(state: RootState) => state.groups.byId],
  groupsById =>
    Object.values(groupsById).sort((first, second) => first.name.localeCompare(second.name)),
);
