import {faLinkSlash} from '@fortawesome/free-solid-svg-icons/faLinkSlash';
import {faTriangleExclamation} from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import {useEffect} from 'react';
import {useIsScreenVisible} from '../../hooks/useIsScreenVisible';
import {useQuery} from '../../hooks/useQuery';
import {useTranslation} from '../../hooks/useTranslation';
import type {ScreenProps} from '../../navigation/routes';
import {api} from '../../store/requests/api';
import {RADII} from '../../theme';
import {isRetryableFailure} from '../../utils/retry';
import EmptyState from '../shared/EmptyState';
import Placeholder from '../shared/Placeholder';
import PlaceholderGroup from '../shared/PlaceholderGroup';
import Screen from '../shared/Screen';
import StackHeader from '../shared/StackHeader';
import GroupInvitation from './GroupInvitation';
import PlanInvitation from './PlanInvitation';

export default function InvitationScreen({
  route,
  navigation,
}: ScreenProps<'Invitation'>): React.JSX.Element {
  const {t} = useTranslation();
  const {token} = route.params;
  const isScreenVisible = useIsScreenVisible();
  const {result, failure, isFetching, refetch} = useQuery(api.getInvitation, {token});
  const isRevoked = failure !== undefined && !isRetryableFailure(failure);
  const {plan, group} = (!isRevoked && result) || {};
  const planId =
    plan?.rsvpState === 'going' || plan?.hasJoinRequest || plan?.hasCapacityAlert
      ? plan.id
      : undefined;
  const groupId = group?.id;

  // The viewer has accepted before, which a cached result does not prove.
  useEffect(() => {
    if (isFetching || !isScreenVisible) return;
    if (planId) navigation.replace('PlanDetail', {planId});
    if (groupId) navigation.replace('Group', {groupId});
  }, [groupId, isFetching, isScreenVisible, navigation, planId]);

  if (plan && !planId)
    return <PlanInvitation key={token} token={token} plan={plan} onStale={refetch} />;
  if (group && !groupId) return <GroupInvitation token={token} group={group} onStale={refetch} />;

  function renderStatus(): React.JSX.Element {
    if (!failure)
      return (
        <PlaceholderGroup>
          <Placeholder height={340} radius={RADII.card} />
        </PlaceholderGroup>
      );
    return isRevoked ? (
      <EmptyState
        icon={faLinkSlash}
        tone="muted"
        title={t('invitation.revokedTitle')}
        message={t('invitation.revokedMessage')}
        action={{label: t('planDetail.findOtherPlans'), onPress: () => navigation.popToTop()}}
      />
    ) : (
      <EmptyState
        icon={faTriangleExclamation}
        tone="muted"
        title={t('invitation.loadFailed')}
        message={failure.message}
        action={{label: t('common.retry'), onPress: refetch}}
      />
    );
  }

  return (
    <Screen isScrollable isPadded header={<StackHeader />}>
      {renderStatus()}
    </Screen>
  );
}
