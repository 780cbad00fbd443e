import {createAction, createSlice, isAnyOf} from '@reduxjs/toolkit';
import {z} from 'zod';
import {declareAccountSlice} from '../persistence/sliceDeclaration';
import {fetchNotificationPermission, requestNotificationPermission} from '../settings/requests';
import {api} from '../requests/api';

/** Shows the system's permission prompt, unless this account has already seen it. */
export const notificationPermissionNeeded = createAction('notifications/permissionNeeded');

const slice = createSlice({
  name: 'notifications',
  initialState: {unreadCount: 0, hasPermission: false, hasRequestedPermission: false},
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(api.listNotifications.succeeded, (state, {payload}) => {
        state.unreadCount = payload.result.unreadCount;
      })
      .addCase(requestNotificationPermission.succeeded, state => {
        state.hasRequestedPermission = true;
      })
      .addMatcher(
        isAnyOf(fetchNotificationPermission.succeeded, requestNotificationPermission.succeeded),
        (state, {payload}) => {
          state.hasPermission = payload.result;
        },
      ),
});

export default declareAccountSlice(slice, {
  version: 1,
  schema: z.object({unreadCount: z.number(), hasRequestedPermission: z.boolean()}),
});
