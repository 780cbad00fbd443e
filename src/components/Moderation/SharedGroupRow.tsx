import type {Group} from '@nowish/contract';
import {useCommand} from '../../hooks/useCommand';
import {useTranslation} from '../../hooks/useTranslation';
import {leaveGroup} from '../../store/groups/requests';
import GroupRow from '../Groups/GroupRow';
import Button from '../shared/Button';
import FailureNotice from '../shared/FailureNotice';

interface SharedGroupRowProps {
  group: Group;
}

export default function SharedGroupRow({group}: SharedGroupRowProps): React.JSX.Element {
  const {t} = useTranslation();
  const leave = useCommand(leaveGroup, {scope: group.id, failureDisplay: 'inline'});
  const leaveSharedGroup = (): void => leave.run({groupId: group.id});
  return (
    <>
      <GroupRow
        group={group}
        action={
          <Button
            label={t('block.leave')}
            aria-label={t('groups.leave')}
            variant="outlined"
            size="small"
            isBusy={leave.isPending}
            onPress={leaveSharedGroup}
          />
        }
      />
      <FailureNotice failure={leave.failure} onRetry={leaveSharedGroup} />
    </>
  );
}
