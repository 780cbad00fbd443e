import {
  DAY_MS,
  getMissingCount,
  getPlanEndMs,
  getPlanStartMs,
  isPlanLive,
  MINUTE_MS,
  type Plan,
} from '@nowish/contract';
import {DateTime} from 'luxon';
import {html, type HtmlValue} from '../../html';
import {LOCALES} from '../../i18n';
import type {PageContext} from '../pageContext';

const MAX_COUNTDOWN_MINUTES = 99;

type Zoned = Pick<Plan, 'timeZone'>;

function toDateTime({language}: PageContext, {timeZone}: Zoned, instantMs: number): DateTime {
  return DateTime.fromMillis(instantMs, {zone: timeZone, locale: LOCALES[language]});
}

function getDayOffset(context: PageContext, plan: Zoned, instantMs: number): number {
  const today = toDateTime(context, plan, context.now.getTime()).startOf('day');
  return Math.round(toDateTime(context, plan, instantMs).startOf('day').diff(today, 'days').days);
}

export function formatTime(context: PageContext, plan: Zoned, instantMs: number): string {
  const {hourCycle} = context;
  return toDateTime(context, plan, instantMs).toLocaleString({timeStyle: 'short', hourCycle});
}

/** "Sat, Jan 9" */
export function formatDate(context: PageContext, plan: Zoned, instantMs: number): string {
  return toDateTime(context, plan, instantMs).toLocaleString({
    weekday: 'short',
    day: 'numeric',
    month: 'short',
  });
}

/** "Yesterday", "Today", "Tomorrow" or the date, in the plan's time zone. */
export function formatDay(context: PageContext, plan: Zoned, instantMs: number): string {
  const day = ['yesterday', 'today', 'tomorrow'][getDayOffset(context, plan, instantMs) + 1];
  return day ? context.t(`planPage.days.${day}`) : formatDate(context, plan, instantMs);
}

/** "Today, 19:30" */
export function formatStart(context: PageContext, plan: Plan): string {
  const startMs = getPlanStartMs(plan);
  return `${formatDay(context, plan, startMs)}, ${formatTime(context, plan, startMs)}`;
}

export function formatTimeRange(context: PageContext, plan: Plan): string {
  return [getPlanStartMs(plan), getPlanEndMs(plan)]
    .map(instantMs => formatTime(context, plan, instantMs))
    .join('–');
}

/** "Starts in 40 min", or the status from the start onwards. */
export function formatCountdown(context: PageContext, plan: Plan): string {
  const {t, now} = context;
  if (plan.status !== 'open' && plan.status !== 'full') return t(`planPage.status.${plan.status}`);
  const startMs = getPlanStartMs(plan);
  const remainingMs = startMs - now.getTime();
  const minutes = Math.max(1, Math.round(remainingMs / MINUTE_MS));
  if (minutes <= MAX_COUNTDOWN_MINUTES) return t('planPage.startsInMinutes', {minutes});
  const dayCount = remainingMs > DAY_MS ? getDayOffset(context, plan, startMs) : 0;
  return dayCount > 0
    ? t('planPage.startsInDays', {count: dayCount})
    : t('planPage.startsInHours', {hours: Math.round(minutes / 60)});
}

export function formatPitch({t}: PageContext, {pitch}: Plan): string {
  return pitch || t('calendar.untitledPlan');
}

/** Returns undefined for a plan that has no capacity or is over. */
export function formatSpots({t, now}: PageContext, plan: Plan): string | undefined {
  if (plan.capacity === null || !isPlanLive(plan, now.getTime())) return undefined;
  const count = plan.capacity - plan.goingCount;
  return count > 0 ? t('planPage.spotsLeft', {count}) : t('planPage.full');
}

/** "2 more needed" or "It's on", and "Every week". */
export function renderPlanPills({t, now}: PageContext, plan: Plan): HtmlValue {
  const count = getMissingCount(plan);
  return (
    isPlanLive(plan, now.getTime()) && [
      count === 0 && html`<span class="pill">${t('planPage.minimumReached')}</span>`,
      Boolean(count) &&
        html`<span class="pill warning">${t('planPage.moreNeeded', {count})}</span>`,
      plan.isWeekly && html`<span class="pill muted">${t('planPage.weekly')}</span>`,
    ]
  );
}
