import {
  isNotificationListed,
  LIMITS,
  notificationSchema,
  type Notification,
  type NotificationChanges,
} from '@nowish/contract';
import {createAction, createSlice, isAnyOf, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';
import {linkOpened} from '../navigation/slice';
import {declareAccountSlice} from '../persistence/sliceDeclaration';
import {api} from '../requests/api';
import {fetchNotificationPermission, requestNotificationPermission} from '../settings/requests';
import {getReadKey, parseReadKey} from './readKeys';
import {fetchNotifications} from './requests';

const storedNotificationSchema = notificationSchema.extend({isPresented: z.boolean()});
export type StoredNotification = z.infer<typeof storedNotificationSchema>;

/** `unscheduled`: the device has no permission, so only the open app can present the reminder. */
const reminderStatusesSchema = z.record(
  z.string(),
  z.enum(['scheduled', 'unscheduled', 'presented']),
);
export type ReminderStatuses = z.infer<typeof reminderStatusesSchema>;

const storedStateSchema = z.object({
  /** The listed notifications and the active chat messages, newest first. Null before the first fetch. */
  items: z.array(storedNotificationSchema).nullable().catch(null),
  unreadCount: z.number(),
  /** What the user has read here, until the server knows of it. */
  readKeys: z.array(z.string()).default([]),
  reminderStatuses: reminderStatusesSchema.default({}),
  /** The push token that the server holds for this session. */
  pushToken: z.string().nullable().default(null),
  hasRequestedPermission: z.boolean(),
  hasOfferedExactAlarms: z.boolean().default(false),
});

interface NotificationsState extends z.infer<typeof storedStateSchema> {
  nextCursor: string | null;
  hasPermission: boolean;
  /** Counts the events received. */
  changeNumber: number;
  changeNumbersByCollapseId: Record<string, number>;
}

const initialState: NotificationsState = {
  ...storedStateSchema.parse({items: null, unreadCount: 0, hasRequestedPermission: false}),
  nextCursor: null,
  hasPermission: false,
  changeNumber: 0,
  changeNumbersByCollapseId: {},
};

/** Shows the system's permission prompt, unless this account has already seen it. */
export const notificationPermissionNeeded = createAction('notifications/permissionNeeded');

/** Stores `received`, and those of the held items that it does not replace and `isKept` accepts. */
function mergeItems(
  state: NotificationsState,
  received: Notification[],
  isKept: (item: Notification) => boolean,
): void {
  const heldItems = state.items ?? [];
  const presentedIds = new Set(heldItems.filter(item => item.isPresented).map(item => item.id));
  const items = [
    ...heldItems.filter(isKept),
    ...received.map(item => ({...item, isPresented: presentedIds.has(item.id)})),
  ];
  state.items = [...new Map(items.map(item => [item.collapseId, item])).values()].sort(
    (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
}

function addReadKeys(state: NotificationsState, readKeys: string[]): void {
  state.readKeys = [...state.readKeys, ...readKeys].slice(-LIMITS.pageSize.max);
}

function findItems(state: NotificationsState, ids: string[] = []): StoredNotification[] {
  return state.items?.filter(item => ids.includes(item.id)) ?? [];
}

const slice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    notificationsChanged(state, {payload}: PayloadAction<NotificationChanges>) {
      const {items, removedCollapseIds, unreadCount} = payload;
      mergeItems(state, items, item => !removedCollapseIds.includes(item.collapseId));
      state.unreadCount = unreadCount;
      state.changeNumber += 1;
      for (const collapseId of [...items.map(item => item.collapseId), ...removedCollapseIds])
        state.changeNumbersByCollapseId[collapseId] = state.changeNumber;
    },
    notificationsViewed(state, {payload: ids}: PayloadAction<string[]>) {
      addReadKeys(state, findItems(state, ids).map(getReadKey));
    },
    notificationsPresented(state, {payload: ids}: PayloadAction<string[]>) {
      for (const item of findItems(state, ids)) item.isPresented = true;
    },
    notificationsAcknowledged(state, {payload: ids}: PayloadAction<string[]>) {
      for (const item of findItems(state, ids)) item.isAcknowledged = true;
    },
    remindersReconciled(state, {payload}: PayloadAction<ReminderStatuses>) {
      state.reminderStatuses = payload;
    },
    exactAlarmsOffered(state) {
      state.hasOfferedExactAlarms = true;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(fetchNotifications.succeeded, (state, {payload: {args, result}}) => {
        const isNewer = ({collapseId}: Notification): boolean =>
          (state.changeNumbersByCollapseId[collapseId] ?? 0) > args.changeNumber;
        const received = [...result.items, ...(result.activeItems ?? [])];
        mergeItems(
          state,
          received.filter(item => !isNewer(item)),
          item => args.cursor !== undefined || isNewer(item),
        );
        state.nextCursor = result.nextCursor;
        if (state.changeNumber === args.changeNumber) state.unreadCount = result.unreadCount;
      })
      .addCase(linkOpened, (state, {payload: url}) => {
        const readKey = parseReadKey(url);
        if (readKey) addReadKeys(state, [readKey]);
      })
      .addCase(api.markNotificationsRead.succeeded, (state, {payload: {args}}) => {
        for (const item of findItems(state, args.notificationIds)) {
          if (!item.isRead && isNotificationListed(item)) state.unreadCount -= 1;
          Object.assign(item, {isRead: true, isActive: false});
          state.readKeys = state.readKeys.filter(readKey => readKey !== getReadKey(item));
        }
      })
      .addCase(api.setPushToken.succeeded, (state, {payload: {args}}) => {
        state.pushToken = args.token;
      })
      .addCase(api.verifyAuth.succeeded, state => {
        state.pushToken = null;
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

export const {
  notificationsChanged,
  notificationsViewed,
  notificationsPresented,
  notificationsAcknowledged,
  remindersReconciled,
  exactAlarmsOffered,
} = slice.actions;

export default declareAccountSlice(slice, {
  version: 1,
  schema: storedStateSchema,
  trim: state => ({
    ...state,
    items:
      state.items?.filter((item, index) => item.isActive || index < LIMITS.pageSize.default) ??
      null,
  }),
});
