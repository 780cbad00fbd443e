import {
  hasRemainingCapacity,
  isArrivalWindowOpen,
  isOverCapacity,
  isPlanLive,
  type PlanDetail,
  type PlanUpdate,
  type SystemEvent,
} from '@nowish/contract';
import type {RequestContext} from '../../context';
import type {Transaction} from '../../db/database';
import {createFieldError} from '../../errors';
import {publishEvent} from '../../events/publishEvent';
import {insertSystemMessage} from '../messages/systemMessages';
import {clearArrivalStatuses} from './attendanceQueries';
import {assertPlanHost, assertPlanLive, runPlanAction} from './planAction';
import {assertStartAllowed, claimCover, getPlaceColumns} from './planInput';
import type {PlanRow} from '../../db/planRow';
import {NEXT_CALENDAR_SEQUENCE, savePlanChange} from './queries';
import {notifyAttendees, notifySeatFreed} from './transitions';

interface PlanEdit {
  previous: PlanRow;
  edited: PlanRow;
}

function hasChanged({previous, edited}: PlanEdit, ...columnNames: (keyof PlanRow)[]): boolean {
  return columnNames.some(name => previous[name]?.valueOf() !== edited[name]?.valueOf());
}

/** Checks only what changed, so that the pitch of a plan whose start is past can still be fixed. */
function assertEditAllowed(edit: PlanEdit, now: Date): void {
  if (hasChanged(edit, 'startAt')) assertStartAllowed(edit.edited.startAt, now);
  if (isOverCapacity(edit.edited)) {
    throw createFieldError('capacity', 'validation.capacityBelowGoingCount');
  }
}

function getSystemEvents(edit: PlanEdit): SystemEvent[] {
  const {startAt, durationMin, placeName} = edit.edited;
  const events: SystemEvent[] = [];
  if (hasChanged(edit, 'startAt', 'durationMin')) {
    events.push({type: 'time_changed', params: {startAt: startAt.toISOString(), durationMin}});
  }
  if (hasChanged(edit, 'placeName', 'lat', 'lng', 'isApproximate')) {
    events.push({type: 'place_changed', params: {placeName}});
  }
  if (hasChanged(edit, 'pitch', 'category', 'capacity', 'coverMediaId')) {
    events.push({type: 'details_changed', params: {}});
  }
  return events;
}

async function publishEdit(
  transaction: Transaction,
  edit: PlanEdit,
  events: SystemEvent[],
  now: Date,
): Promise<void> {
  const {previous, edited} = edit;
  for (const event of events) await insertSystemMessage(transaction, edited.id, event, now);
  if (events.some(event => event.type !== 'details_changed')) {
    await notifyAttendees(transaction, edited, 'plan_updated', now);
  }
  if (hasRemainingCapacity(edited) && isPlanLive(edited, now.getTime())) {
    await notifySeatFreed(transaction, previous, now);
  }
  await publishEvent(transaction, {
    type: 'plan_changed',
    planId: edited.id,
    previousGeohash: hasChanged(edit, 'geohash') ? previous.geohash : undefined,
  });
}

export function updatePlan(
  context: RequestContext,
  planId: string,
  {place, startAt, coverUrl, ...fields}: PlanUpdate,
): Promise<PlanDetail> {
  const {userId, now} = context;
  return runPlanAction(context, planId, async (transaction, {plan}) => {
    assertPlanHost(plan, userId);
    assertPlanLive(plan, now);
    const columns: Partial<PlanRow> = {...fields, ...(place && getPlaceColumns(place))};
    if (startAt !== undefined) columns.startAt = new Date(startAt);
    if (coverUrl !== undefined)
      columns.coverMediaId = await claimCover(transaction, context, coverUrl);

    const edit = {previous: plan, edited: {...plan, ...columns}};
    assertEditAllowed(edit, now);
    const events = getSystemEvents(edit);
    if (events.length === 0) return;

    // isLive: the sweep may have cleared it while an edit that extends the plan waited for the lock.
    await savePlanChange(
      transaction,
      planId,
      {...columns, isLive: true, calendarSequence: NEXT_CALENDAR_SEQUENCE},
      now,
    );
    if (!isArrivalWindowOpen(edit.edited, now.getTime()))
      await clearArrivalStatuses(transaction, planId);
    await publishEdit(transaction, edit, events, now);
  });
}
