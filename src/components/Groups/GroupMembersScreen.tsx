import {faUserMinus} from '@fortawesome/free-solid-svg-icons/faUserMinus';
import type {UserSummary} from '@nowish/contract';
import {usePagedQuery} from '../../hooks/usePagedQuery';
import {useSheet} from '../../hooks/useSheet';
import {useSheetCommand} from '../../hooks/useSheetCommand';
import {useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {useCurrentUser} from '../../hooks/useUsers';
import type {ScreenProps} from '../../navigation/routes';
import {removeGroupMember} from '../../store/groups/requests';
import {selectGroup} from '../../store/groups/selectors';
import {api} from '../../store/requests/api';
import PersonRow from '../People/PersonRow';
import Button from '../shared/Button';
import ConfirmSheet from '../shared/ConfirmSheet';
import PagedList from '../shared/PagedList';
import Screen from '../shared/Screen';
import StackHeader from '../shared/StackHeader';
import GroupUnavailable from './GroupUnavailable';

export default function GroupMembersScreen({
  route,
}: ScreenProps<'GroupMembers'>): React.JSX.Element {
  const {t} = useTranslation();
  const {groupId} = route.params;
  const userId = useCurrentUser().id;
  const ownerId = useAppSelector(state => selectGroup(state, groupId)?.ownerId);
  const query = usePagedQuery(api.listGroupMembers, {groupId});
  const {target: selectedMember, ...sheet} = useSheet<UserSummary>();
  const removal = useSheetCommand(removeGroupMember, {
    scope: selectedMember?.id,
    isVisible: sheet.props.isVisible,
  });

  const renderMember = (member: UserSummary): React.JSX.Element => (
    <PersonRow
      person={member}
      subtitle={[
        member.id === userId && t('common.you'),
        member.id === ownerId && t('groups.owner'),
      ]
        .filter(Boolean)
        .join(' · ')}
      action={
        userId === ownerId &&
        member.id !== userId && (
          <Button
            label={t('groups.remove')}
            aria-label={t('groups.removeWithName', {name: member.displayName})}
            variant="outlined"
            size="small"
            onPress={() => sheet.open(member)}
          />
        )
      }
    />
  );

  return (
    <Screen header={<StackHeader title={t('groups.members')} />}>
      {query.failure?.code === 'NOT_FOUND' ? (
        <GroupUnavailable groupId={groupId} />
      ) : (
        <PagedList query={query} emptyState={null} renderItem={renderMember} />
      )}
      {selectedMember && (
        <ConfirmSheet
          {...sheet.props}
          icon={faUserMinus}
          title={t('groups.removeTitle', {name: selectedMember.displayName})}
          message={t('groups.removeMessage')}
          confirmLabel={t('groups.remove')}
          isDestructive
          isBusy={removal.isPending}
          failure={removal.failure}
          onConfirm={() =>
            removal.run({groupId, userId: selectedMember.id}, {onSuccess: sheet.props.onClose})
          }
        />
      )}
    </Screen>
  );
}
