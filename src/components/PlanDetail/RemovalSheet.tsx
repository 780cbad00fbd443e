import {faUserMinus} from '@fortawesome/free-solid-svg-icons/faUserMinus';
import type {UserSummary} from '@nowish/contract';
import {usePlan} from '../../hooks/usePlan';
import type {SheetVisibility} from '../../hooks/useSheet';
import {useSheetCommand} from '../../hooks/useSheetCommand';
import {useTranslation} from '../../hooks/useTranslation';
import {removeParticipant, type ParticipantRelation} from '../../store/planDetail/requests';
import AppText from '../shared/AppText';
import ConfirmSheet from '../shared/ConfirmSheet';

interface RemovalSheetProps extends SheetVisibility {
  planId: string;
  user: UserSummary | undefined;
  relation: ParticipantRelation;
}

/** Confirms that the host removes an attendee or an invitee, or declines a request. */
export default function RemovalSheet({
  planId,
  user,
  relation,
  isVisible,
  onClose,
}: RemovalSheetProps): React.JSX.Element | null {
  const {t} = useTranslation();
  const removal = useSheetCommand(removeParticipant, {scope: user?.id, isVisible});
  const hasGroup = Boolean(usePlan(planId)?.groupId);
  if (!user) return null;
  return (
    <ConfirmSheet
      isDestructive
      icon={faUserMinus}
      title={t(`removal.${relation}.title`, {name: user.displayName})}
      message={t(`removal.${relation}.message`)}
      confirmLabel={t(relation === 'requester' ? 'joinRequest.decline' : 'attendees.remove')}
      isVisible={isVisible}
      isBusy={removal.isPending}
      failure={removal.failure}
      onClose={onClose}
      onConfirm={() => removal.run({relation, planId, userId: user.id}, {onSuccess: onClose})}>
      {relation === 'invitee' && hasGroup && <AppText>{t('removal.groupHint')}</AppText>}
    </ConfirmSheet>
  );
}
