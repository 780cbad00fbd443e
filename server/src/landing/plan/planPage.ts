import {hash} from 'node:crypto';
import {
  getChatShareUrl,
  getPlanDeepLink,
  getPlanShareUrl,
  idSchema,
  isPlanLive,
  MINUTE_MS,
  sequenceNumberSchema,
  type PlanDetail,
} from '@nowish/contract';
import type {FastifyInstance} from 'fastify';
import {ApiError} from '../../errors';
import {html, type Html} from '../../html';
import {findChatStates} from '../../modules/chat/chatStates';
import {getChatAccess, listMessages} from '../../modules/chat/service';
import {getPlanCalendar} from '../../modules/calendar/service';
import {listJoinRequests} from '../../modules/plans/joinRequests';
import {getVisiblePlan} from '../../modules/plans/planDetail';
import {renderCardPage, type PublicPage} from '../components';
import {renderActionForm, renderButton} from '../forms';
import {ignoreNotFound, isSignedIn, type MemberPageContext, type PageContext} from '../pageContext';
import {renderAccountLinks, type ReportTarget} from '../safetyControls';
import {authenticatePage, parsePageId, registerSessionPage, type PageRequest} from '../sessionPage';
import {renderSignInPage} from '../signInPages';
import {renderChat, type Chat} from './chatCard';
import {PLAN_ACTIONS} from './planActions';
import {
  renderAttendees,
  renderGroupOffer,
  renderJoinRequests,
  renderPlanCard,
} from './planOverview';
import {formatPitch} from './planText';
import {renderPlanTicket} from './planTicket';

const MESSAGE_COUNT = 40;
const JOIN_REQUEST_COUNT = 10;

/** Changes whenever the page would, so the script can poll it instead of the page. */
async function getPageVersion(
  {database, userId, now}: MemberPageContext,
  plan: PlanDetail,
): Promise<string> {
  const chat = plan.rsvpState === 'going' && (await getChatAccess(database, plan.id, userId));
  return hash('sha1', JSON.stringify([plan, chat, Math.floor(now.getTime() / MINUTE_MS)]));
}

async function getChat(context: MemberPageContext, planId: string): Promise<Chat> {
  const {database, userId, query} = context;
  const beforeSequenceNumber = sequenceNumberSchema.safeParse(Number(query.before)).data;
  const [page, [state]] = await Promise.all([
    listMessages(context, planId, {limit: MESSAGE_COUNT, beforeSequenceNumber}),
    findChatStates(database, [{planId, userIds: [userId]}]),
  ]);
  return {...page, lastReadSequenceNumber: state?.lastReadSequenceNumber ?? 0};
}

function getPlanTarget({t}: PageContext, planId: string): ReportTarget {
  return [`plan:${planId}`, t('page.report.plan')];
}

async function renderAttendeePage(
  context: MemberPageContext,
  plan: PlanDetail,
): Promise<PublicPage> {
  const {t, userId, query, values, now} = context;
  const chat = await getChat(context, plan.id);
  const requests =
    plan.joinRequestCount > 0
      ? (await listJoinRequests(context, plan.id, {limit: JOIN_REQUEST_COUNT})).items
      : [];
  const messageTargets = chat.items
    .filter(({senderId}) => senderId !== userId)
    .filter(
      ({id, sequenceNumber}) =>
        String(sequenceNumber) === query.message || values.target === `message:${id}`,
    )
    .map(({id}): ReportTarget => [`message:${id}`, t('page.report.message')]);
  const canLeave = plan.hostId !== userId && isPlanLive(plan, now.getTime());
  const content = html`<div id="overview" class="stack" data-live>
      ${renderPlanCard(context, plan)}${renderGroupOffer(context, plan)}
      ${renderJoinRequests(context, requests)}${renderAttendees(context, plan)}
    </div>
    ${renderChat(context, plan, chat)}
    ${renderAccountLinks(context, {
      reportTargets: [...messageTargets, getPlanTarget(context, plan.id)],
      // A sender may have left since.
      people: [...plan.attendees, ...chat.items.flatMap(({sender}) => sender ?? [])],
      leave: canLeave
        ? {title: t('planPage.leaveTitle'), message: t('planPage.leaveMessage')}
        : undefined,
    })}`;
  return {title: formatPitch(context, plan), content};
}

function renderOutsiderFooter(context: MemberPageContext, plan: PlanDetail): Html {
  const stopButton = renderButton(context.t('planPage.stopInvitations'), 'link');
  return html`${plan.accessLevel === 'full' && renderAttendees(context, plan)}
  ${plan.isInvited && !plan.groupId && renderActionForm(context, {intent: 'stopInvitations'}, stopButton)}
  ${renderAccountLinks(context, {reportTargets: [getPlanTarget(context, plan.id)], people: plan.attendees})}`;
}

async function renderPlanPage(context: PageContext, planId: string): Promise<PublicPage> {
  const {t, path, query} = context;
  if (!isSignedIn(context))
    return renderSignInPage(context, 'plan', query.step === 'chat' ? 'openChat' : undefined);
  const plan = await getVisiblePlan(context, planId).catch(ignoreNotFound);
  if (!plan) {
    const links = renderAccountLinks(context, {reportTargets: [getPlanTarget(context, planId)]});
    return {
      ...renderCardPage(t('planPage.unavailableTitle'), t('page.unavailableBody'), links),
      status: 404,
    };
  }
  // Read before the content, so that a change in between makes the script load the page again.
  const version = await getPageVersion(context, plan);
  const page =
    plan.rsvpState === 'going'
      ? await renderAttendeePage(context, plan)
      : renderPlanTicket(context, plan, {
          isInvited: plan.isInvited,
          footer: renderOutsiderFooter(context, plan),
        });
  const content = html`${page.content}
    <p
      id="version"
      class="toast"
      role="status"
      data-live
      data-version="${version}"
      data-url="${path}/version">
      ${t('page.requestFailed')}
    </p>`;
  return {
    ...page,
    content,
    isLive: plan.rsvpState === 'going' || plan.hasJoinRequest || plan.hasCapacityAlert,
  };
}

export function registerPlanPage(app: FastifyInstance): void {
  const getPath = (planId: string): string => getPlanShareUrl('', planId);
  registerSessionPage(app, {
    idSchema,
    getPath,
    getAppLink: getPlanDeepLink,
    render: renderPlanPage,
    actions: PLAN_ACTIONS,
  });

  app.get(`${getChatShareUrl('', ':id')}*`, ({params}: PageRequest, reply) =>
    reply.redirect(`${getPath(parsePageId({id: params.id}, idSchema))}?step=chat#unread`),
  );

  app.get(`${getPath(':id')}/version`, async ({params}: PageRequest, reply) => {
    const context = await authenticatePage(reply);
    if (!isSignedIn(context)) throw new ApiError('UNAUTHENTICATED');
    const plan = await getVisiblePlan(context, parsePageId(params, idSchema));
    return reply.header('cache-control', 'no-store').send(await getPageVersion(context, plan));
  });

  app.get(`${getPath(':id')}/calendar.ics`, async ({params}: PageRequest, reply) => {
    const planId = parsePageId(params, idSchema);
    const context = await authenticatePage(reply);
    if (!isSignedIn(context)) return reply.redirect(getPath(planId));
    const calendar = await getPlanCalendar(context, planId);
    return reply
      .type('text/calendar; charset=utf-8')
      .header('cache-control', 'no-store')
      .send(calendar);
  });
}
