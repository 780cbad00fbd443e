import {CATEGORY_EMOJI, isolateText} from '@nowish/contract';
import {useFormatter} from '../../hooks/useFormatter';
import {useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {selectCurrentMinuteMs} from '../../store/device/selectors';
import type {InvitationPreview} from '../../store/navigation/requests';
import AppText from '../shared/AppText';

export default function InvitationHeading({plan, group}: InvitationPreview): React.JSX.Element {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const nowMs = useAppSelector(selectCurrentMinuteMs);

  function getSummary(): string {
    if (!plan) return t('welcome.invitation.members', {count: group?.memberCount ?? 0});
    if (plan.status === 'ended' || plan.status === 'cancelled') return t('errors.PLAN_CLOSED');
    return t('welcome.invitation.summary', {
      start: formatter.formatPlanStart(plan, nowMs),
      name: isolateText(plan.hostName),
    });
  }

  return (
    <>
      <AppText variant="row" color="accentText" isCentered>
        {t('welcome.invitation.title')}
      </AppText>
      <AppText role="heading" variant="heading" isCentered>
        {plan ? `${isolateText(plan.pitch)} ${CATEGORY_EMOJI[plan.category]}` : group?.name}
      </AppText>
      <AppText color="secondary" isCentered>
        {getSummary()}
      </AppText>
    </>
  );
}
