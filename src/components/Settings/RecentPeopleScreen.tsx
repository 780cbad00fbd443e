import {faBan} from '@fortawesome/free-solid-svg-icons/faBan';
import {faFlag} from '@fortawesome/free-solid-svg-icons/faFlag';
import {faUserGroup} from '@fortawesome/free-solid-svg-icons/faUserGroup';
import type {UserName} from '@nowish/contract';
import {useTranslation} from 'react-i18next';
import {usePagedQuery} from '../../hooks/usePagedQuery';
import {useSheet} from '../../hooks/useSheet';
import {useCurrentUser} from '../../hooks/useUsers';
import {api} from '../../store/requests/api';
import BlockSheet from '../Moderation/BlockSheet';
import ReportFormSheet from '../Moderation/ReportFormSheet';
import Avatar from '../shared/Avatar';
import EmptyState from '../shared/EmptyState';
import ListRow from '../shared/ListRow';
import OptionsSheet from '../shared/OptionsSheet';
import PagedList from '../shared/PagedList';
import Screen from '../shared/Screen';
import StackHeader from '../shared/StackHeader';

/** Rows open no profile: the list includes people who blocked the user, which a failure would reveal. */
export default function RecentPeopleScreen(): React.JSX.Element {
  const {t} = useTranslation();
  const {blockedIds} = useCurrentUser();
  const query = usePagedQuery(api.listRecentPeople, {});
  const {target: selectedUser, ...menu} = useSheet<UserName>();
  const reportForm = useSheet();
  const blockSheet = useSheet();
  return (
    <Screen header={<StackHeader title={t('settings.recentPeopleTitle')} />}>
      <PagedList
        query={query}
        emptyState={
          <EmptyState
            icon={faUserGroup}
            title={t('settings.recentPeopleEmptyTitle')}
            message={t('settings.recentPeopleEmptyMessage')}
          />
        }
        renderItem={user => (
          <ListRow
            title={user.displayName}
            leading={<Avatar user={{...user, photoUrl: null}} />}
            value={blockedIds.includes(user.id) ? t('block.blocked') : undefined}
            onPress={() => menu.open(user)}
          />
        )}
      />
      {selectedUser && (
        <>
          <OptionsSheet
            {...menu.props}
            title={selectedUser.displayName}
            options={[
              {
                label: t('report.action'),
                icon: faFlag,
                isDestructive: true,
                onSelect: reportForm.open,
              },
              {
                label: t('block.action'),
                icon: faBan,
                isDestructive: true,
                isDisabled: blockedIds.includes(selectedUser.id),
                onSelect: blockSheet.open,
              },
            ]}
          />
          <ReportFormSheet
            {...reportForm.props}
            targetType="user"
            targetId={selectedUser.id}
            user={selectedUser}
          />
          <BlockSheet {...blockSheet.props} user={selectedUser} />
        </>
      )}
    </Screen>
  );
}
