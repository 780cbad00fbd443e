import {isPlanLive, type PlanDetail, type PlanUpdate} from '@nowish/contract';
import type {UpdateObject} from 'kysely';
import type {RequestContext} from '../../context';
import type {Transaction} from '../../db/database';
import {encodeGeohash} from '../../db/geography';
import type {PlanRow} from '../../db/planRow';
import type {Tables} from '../../db/tables';
import type {PlanEvent} from '../../db/tables/chat';
import {createFieldError} from '../../errors';
import {publishEvent} from '../../events/publishEvent';
import {insertSystemMessage} from '../messages/systemMessages';
import {createNotifications} from '../notifications/createNotifications';
import {publishAccessLoss} from './accessLoss';
import {clearArrivalStatuses, findAttendeeIds} from './attendanceQueries';
import {assertPlanHost, assertPlanLive, runPlanAction} from './planAction';
import {
  assertCountsAllowed,
  assertListedTextAllowed,
  assertStartAllowed,
  claimCover,
  findAreaName,
  getMinimumWarningTime,
  getPlaceColumns,
} from './planInput';
import {NEXT_CALENDAR_SEQUENCE, savePlanChange} from './queries';
import {notifyCountChange, saveSeatChange} from './seats';

const PLACE_COLUMN_NAMES = ['placeName', 'lat', 'lng', 'isApproximate'] as const;
const DETAIL_COLUMN_NAMES = [
  'pitch',
  'details',
  'category',
  'audience',
  'capacity',
  'minimumCount',
  'maxGuestCount',
  'isWeekly',
  'coverMediaId',
] as const;

type EditedColumns = Partial<Omit<PlanRow, 'searchLat' | 'searchLng'>>;

interface PlanEdit {
  previous: PlanRow;
  edited: PlanRow;
}

function hasChanged({previous, edited}: PlanEdit, ...columnNames: (keyof PlanRow)[]): boolean {
  return columnNames.some(name => previous[name]?.valueOf() !== edited[name]?.valueOf());
}

/** Checks only what changed, so that the pitch of a plan whose start is past can still be fixed. */
async function assertEditAllowed(
  transaction: Transaction,
  context: RequestContext,
  edit: PlanEdit,
): Promise<void> {
  const {edited} = edit;
  for (const columnName of ['groupId', 'previousPlanId'] as const) {
    if (hasChanged(edit, columnName))
      throw createFieldError(columnName, 'validation.fixedAfterPosting');
  }
  if (hasChanged(edit, 'startAt')) assertStartAllowed(edited.startAt, context.now);
  if (!isPlanLive(edited, context.now.getTime()))
    throw createFieldError('durationMin', 'validation.endInPast');
  assertCountsAllowed(edited);
  if (hasChanged(edit, 'audience') && edited.audience === 'public' && edited.wasJoined)
    throw createFieldError('audience', 'validation.audienceHasAttendees');
  if (hasChanged(edit, 'audience', 'pitch', 'details', 'placeName'))
    await assertListedTextAllowed(transaction, context, edited);
}

function getPlanEvents(edit: PlanEdit): PlanEvent[] {
  const {startAt, durationMin, placeName} = edit.edited;
  const events: PlanEvent[] = [];
  if (hasChanged(edit, 'startAt', 'durationMin')) {
    events.push({type: 'time_changed', params: {startAt: startAt.toISOString(), durationMin}});
  }
  if (hasChanged(edit, ...PLACE_COLUMN_NAMES))
    events.push({type: 'place_changed', params: {placeName}});
  if (hasChanged(edit, ...DETAIL_COLUMN_NAMES)) events.push({type: 'details_changed', params: {}});
  return events;
}

async function getDerivedColumns(
  transaction: Transaction,
  edit: PlanEdit,
  now: Date,
): Promise<UpdateObject<Tables, 'plans'>> {
  const {edited} = edit;
  return {
    // The sweep may have cleared it while an edit that extends the plan waited for the lock.
    isLive: true,
    calendarSequence: NEXT_CALENDAR_SEQUENCE,
    ...(hasChanged(edit, 'audience', 'geohash') && {
      areaName: await findAreaName(transaction, edited),
    }),
    ...(hasChanged(edit, 'startAt', 'minimumCount') && {
      minimumWarningAt: getMinimumWarningTime(edited, now),
    }),
    ...(hasChanged(edit, 'startAt', 'timeZone') && {seriesStartAt: null}),
  };
}

async function saveEdit(
  transaction: Transaction,
  previous: PlanRow,
  columns: EditedColumns,
  now: Date,
): Promise<void> {
  const planId = previous.id;
  const edited = {...previous, ...columns};
  const edit = {previous, edited};
  const events = getPlanEvents(edit);
  if (events.length === 0) return;

  await savePlanChange(
    transaction,
    planId,
    {...columns, ...(await getDerivedColumns(transaction, edit, now))},
    now,
  );
  await publishEvent(transaction, {
    type: 'plan_changed',
    planId,
    ...(hasChanged(edit, 'audience') && {previousAudience: previous.audience}),
    ...(hasChanged(edit, 'audience', 'geohash') && {
      previousGeohash: encodeGeohash({lat: previous.searchLat, lng: previous.searchLng}),
    }),
  });
  if (hasChanged(edit, 'audience')) await publishAccessLoss(transaction, planId, [], now);
  if (hasChanged(edit, 'startAt', ...PLACE_COLUMN_NAMES))
    await clearArrivalStatuses(transaction, planId);

  for (const event of events) await insertSystemMessage(transaction, planId, event, now);
  if (events.some(event => event.type !== 'details_changed')) {
    const attendeeIds = await findAttendeeIds(transaction, planId);
    const recipientIds = attendeeIds.filter(userId => userId !== edited.hostId);
    await createNotifications(transaction, {type: 'plan_updated', planId, recipientIds, now});
  }
}

export function updatePlan(
  context: RequestContext,
  planId: string,
  {place, startAt, coverUrl, guestCount, ...fields}: PlanUpdate,
): Promise<PlanDetail> {
  const {userId, now} = context;
  return runPlanAction(context, planId, async (transaction, access) => {
    const {plan} = access;
    assertPlanHost(plan, userId);
    assertPlanLive(plan, now);
    const columns: EditedColumns = {...fields, ...(place && getPlaceColumns(place))};
    if (startAt !== undefined) columns.startAt = new Date(startAt);
    if (coverUrl !== undefined)
      columns.coverMediaId = await claimCover(transaction, context, coverUrl);
    const addedGuestCount = (guestCount ?? access.guestCount) - access.guestCount;
    const edited = {...plan, ...columns, goingCount: plan.goingCount + addedGuestCount};
    await assertEditAllowed(transaction, context, {previous: plan, edited});

    // In this order, the count is within the capacity after each statement.
    const seatChange = {userId, previousState: 'going', state: 'going', guestCount} as const;
    if (addedGuestCount < 0) await saveSeatChange(transaction, plan, seatChange, now);
    await saveEdit(transaction, plan, columns, now);
    if (addedGuestCount > 0) await saveSeatChange(transaction, plan, seatChange, now);
    await notifyCountChange(transaction, plan, edited, now);
  });
}
