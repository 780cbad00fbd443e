import {faRightFromBracket} from '@fortawesome/free-solid-svg-icons/faRightFromBracket';
import type {Group} from '@nowish/contract';
import {useRef} from 'react';
import type {SheetVisibility} from '../../hooks/useSheet';
import {useSheetCommand} from '../../hooks/useSheetCommand';
import {useTranslation} from '../../hooks/useTranslation';
import {useCurrentUser} from '../../hooks/useUsers';
import {leaveGroup} from '../../store/groups/requests';
import ConfirmSheet from '../shared/ConfirmSheet';
import {useGroupName} from './useGroupName';

interface LeaveGroupSheetProps extends SheetVisibility {
  group: Group;
  /** Called once the sheet is off screen, so it may navigate. */
  onDismissed: (hasLeft: boolean) => void;
}

export default function LeaveGroupSheet({
  group,
  onDismissed,
  ...visibility
}: LeaveGroupSheetProps): React.JSX.Element {
  const {t} = useTranslation();
  const role = useCurrentUser().id === group.ownerId ? 'owner' : 'member';
  const leave = useSheetCommand(leaveGroup, {scope: group.id, isVisible: visibility.isVisible});
  const hasLeft = useRef(false);

  function handleSuccess(): void {
    hasLeft.current = true;
    visibility.onClose();
  }

  return (
    <ConfirmSheet
      {...visibility}
      icon={faRightFromBracket}
      title={t('groups.leaveTitle', {name: useGroupName(group.name)})}
      message={t(`groups.leaveMessage.${group.memberCount === 1 ? 'last' : role}`)}
      confirmLabel={t('groups.leave')}
      isDestructive
      isBusy={leave.isPending}
      failure={leave.failure}
      onConfirm={() => leave.run({groupId: group.id}, {onSuccess: handleSuccess})}
      onDismissed={() => onDismissed(hasLeft.current)}
    />
  );
}
