import {
  isolateText,
  reportCreationSchema,
  userParamsSchema,
  type UserSummary,
} from '@nowish/contract';
import {html, type Html, type HtmlValue} from '../html';
import {blockUser} from '../modules/moderation/blocks';
import {createReport} from '../modules/moderation/reports';
import {renderLink} from './components';
import {
  renderActionForm,
  renderButton,
  renderField,
  renderHiddenFields,
  renderSelect,
  renderSheet,
} from './forms';
import {parseForm, type MemberPageContext} from './pageContext';
import type {PageAction} from './sessionPage';

/** The value is `<targetType>:<targetId>`. An `invitationToken` can stand for the id. */
export type ReportTarget = [value: string, label: string];

interface AccountLinks {
  /** What can be reported besides `people`. */
  reportTargets?: ReportTarget[];
  people?: UserSummary[];
  invitationToken?: string;
  leave?: {title: string; message: string};
}

export const SAFETY_ACTIONS: Record<string, PageAction> = {
  async report(context) {
    const [targetType, targetId] = context.values.target?.split(':') ?? [];
    const values = {...context.values, targetType, targetId};
    await createReport(context, parseForm({...context, values}, reportCreationSchema));
    return `${context.path}?notice=reported`;
  },
  async block(context) {
    await blockUser(context, parseForm(context, userParamsSchema).userId);
    return `${context.path}?notice=blocked`;
  },
};

/** Leave, Report, Block and Sign out, each where it applies, with their sheets. */
export function renderAccountLinks(
  context: MemberPageContext,
  {reportTargets = [], people = [], invitationToken, leave}: AccountLinks,
): Html {
  const {t, userId, values} = context;
  const namesById = new Map(people.map(({id, displayName}) => [id, isolateText(displayName)]));
  const others = [...namesById].filter(([id]) => id !== userId);
  const targets = [
    ...reportTargets,
    ...others.map(([id, name]): ReportTarget => [`user:${id}`, name]),
  ];

  function renderSheetLink(
    intent: 'leave' | 'report' | 'block',
    title: string,
    ...children: HtmlValue[]
  ): HtmlValue {
    const button = renderButton(t(`page.${intent}.confirm`), 'button destructive');
    return [
      renderLink(`#${intent}`, t(`page.${intent}.link`), 'link'),
      renderSheet(context, intent, title, children, button),
    ];
  }

  return html`<div id="account-links" class="links" data-live>
    ${leave && renderSheetLink('leave', leave.title, html`<p class="secondary">${leave.message}</p>`)}
    ${
      targets.length > 0 &&
      renderSheetLink(
        'report',
        t('page.report.title'),
        renderHiddenFields({invitationToken}),
        renderSelect({name: 'target', label: t('page.report.target')}, targets, values.target),
        renderField(context, {
          name: 'reason',
          label: t('page.report.reason'),
          isMultiline: true,
          attributes: html`rows="4" dir="auto" required`,
        }),
        html`<p class="footnote">${t('page.report.hint')}</p>`,
      )
    }
    ${
      others.length > 0 &&
      renderSheetLink(
        'block',
        t('page.block.title'),
        renderSelect({name: 'userId', label: t('page.block.target')}, others, values.userId),
        html`<p class="secondary">${t('page.block.message')}</p>`,
      )
    }
    ${renderActionForm(context, {intent: 'signOut'}, renderButton(t('page.signOut'), 'link'))}
  </div>`;
}
