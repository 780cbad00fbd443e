import {getPlanEndMs, getPlanShareUrl} from '@nowish/contract';
import {ICalCalendar, ICalEventStatus} from 'ical-generator';
import type {RequestContext} from '../../context';
import {ApiError} from '../../errors';
import {getTranslator} from '../../i18n';
import {findVisiblePlan} from './queries';

/** The UID is the plan id, so importing a later SEQUENCE updates the event that a calendar has. */
export async function getPlanCalendar(
  {config, database, language, userId}: RequestContext,
  planId: string,
): Promise<string> {
  const plan = await findVisiblePlan(database, planId, userId);
  if (!plan) throw new ApiError('NOT_FOUND');
  const t = getTranslator(language);
  const url = getPlanShareUrl(config.publicUrl, planId);
  const calendar = new ICalCalendar({prodId: {company: 'Nowish', product: 'Nowish'}});
  calendar.createEvent({
    id: planId,
    sequence: plan.calendarSequence,
    stamp: plan.updatedAt,
    start: plan.startAt,
    end: new Date(getPlanEndMs(plan)),
    summary: plan.pitch || t('calendar.untitledPlan'),
    description: t('calendar.description', {url}),
    // Erasure empties the place name.
    location: plan.placeName ? {title: plan.placeName, geo: {lat: plan.lat, lon: plan.lng}} : null,
    status: plan.cancelledAt ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
    url,
  });
  return calendar.toString();
}
