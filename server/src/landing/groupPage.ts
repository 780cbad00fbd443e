import {faBellSlash} from '@fortawesome/free-solid-svg-icons/faBellSlash';
import {
  CATEGORY_EMOJI,
  getGroupDeepLink,
  getGroupShareUrl,
  getPlanShareUrl,
  idSchema,
  LIMITS,
  queryBooleanSchema,
  type Group,
  type Plan,
} from '@nowish/contract';
import type {FastifyInstance} from 'fastify';
import {z} from 'zod';
import {html, type Html} from '../html';
import {
  getGroup,
  leaveGroup,
  listGroupMembers,
  listGroupPlans,
  setGroupMuted,
} from '../modules/groups/service';
import {
  renderAvatar,
  renderCardPage,
  renderOmittedCount,
  renderPerson,
  renderRow,
  type PublicPage,
} from './components';
import {renderActionForm, renderButton} from './forms';
import {ignoreNotFound, isSignedIn, parseForm, type PageContext} from './pageContext';
import {formatPitch, formatSpots, formatStart, renderPlanPills} from './plan/planText';
import {renderAccountLinks, SAFETY_ACTIONS} from './safetyControls';
import {registerSessionPage} from './sessionPage';
import {renderSignInPage} from './signInPages';

const PAGE_QUERY = {limit: LIMITS.pageSize.default};

function renderPlanLink(context: PageContext, plan: Plan): Html {
  const {t} = context;
  const counts = [t('planPage.going', {count: plan.goingCount}), formatSpots(context, plan)];
  return html`<a class="card plan-link" href="${getPlanShareUrl('', plan.id)}">
    <h3>${CATEGORY_EMOJI[plan.category]} <bdi>${formatPitch(context, plan)}</bdi></h3>
    <small><b>${formatStart(context, plan)}</b> · <bdi>${plan.place.name}</bdi></small>
    <div class="pills">
      <small>${counts.filter(Boolean).join(' · ')}</small>
      ${renderPlanPills(context, plan)}
      ${
        plan.rsvpState === 'going'
          ? html`<span class="button outlined small">${t('groupPage.going')}</span>`
          : html`<span class="button small">${t('groupPage.view')}</span>`
      }
    </div>
  </a>`;
}

function renderMuteRow(context: PageContext, {isMuted}: Group): Html {
  const {t} = context;
  const button = renderButton(
    t(isMuted ? 'groupPage.unmute' : 'groupPage.mute'),
    'button outlined small',
  );
  return renderRow(
    faBellSlash,
    t('groupPage.newPlans'),
    t(isMuted ? 'groupPage.muted' : 'groupPage.notMuted'),
    renderActionForm(context, {intent: 'mute', isMuted: String(!isMuted)}, button),
  );
}

async function renderGroupPage(context: PageContext, groupId: string): Promise<PublicPage> {
  const {t} = context;
  if (!isSignedIn(context)) return renderSignInPage(context, 'group');
  const group = await getGroup(context, groupId).catch(ignoreNotFound);
  if (!group) {
    const links = renderAccountLinks(context, {});
    return {
      ...renderCardPage(t('groupPage.unavailableTitle'), t('page.unavailableBody'), links),
      status: 404,
    };
  }
  const [plans, members] = await Promise.all([
    listGroupPlans(context, groupId, PAGE_QUERY),
    listGroupMembers(context, groupId, PAGE_QUERY),
  ]);
  const title = group.name || t('groupPage.untitled');
  const content = html`<div class="group-title">
      ${renderAvatar({id: groupId, displayName: title, photoUrl: null}, 'large square')}
      <div>
        <h1><bdi>${title}</bdi></h1>
        <small>${t('groupPage.summary', {count: group.memberCount})}</small>
      </div>
    </div>
    <h2 class="section-label">${t('groupPage.plans')}</h2>
    ${plans.items.map(plan => renderPlanLink(context, plan))}
    ${plans.items.length === 0 && html`<p class="card padded secondary">${t('groupPage.noPlans')}</p>`}
    <h2 class="section-label">${t('groupPage.members')}</h2>
    <ul class="card people">
      ${members.items.map(member => renderPerson(context, member, member.id === group.ownerId && t('groupPage.owner')))}
      ${members.nextCursor && renderOmittedCount(context, group.memberCount - members.items.length)}
    </ul>
    <div class="card">${renderMuteRow(context, group)}</div>
    ${renderAccountLinks(context, {
      reportTargets: [[`group:${groupId}`, t('page.report.group')]],
      people: members.items,
      leave: {title: t('groupPage.leaveTitle'), message: t('groupPage.leaveMessage')},
    })}`;
  return {title, content};
}

export function registerGroupPage(app: FastifyInstance): void {
  registerSessionPage(app, {
    idSchema,
    getPath: groupId => getGroupShareUrl('', groupId),
    getAppLink: getGroupDeepLink,
    render: renderGroupPage,
    actions: {
      ...SAFETY_ACTIONS,
      mute: (context, groupId) =>
        setGroupMuted(
          context,
          groupId,
          parseForm(context, z.object({isMuted: queryBooleanSchema})).isMuted,
        ),
      async leave(context, groupId) {
        await leaveGroup(context, groupId).catch(ignoreNotFound);
        return `${context.path}?notice=leftGroup`;
      },
    },
  });
}
