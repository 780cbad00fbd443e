import {faBan} from '@fortawesome/free-solid-svg-icons/faBan';
import {faFlag} from '@fortawesome/free-solid-svg-icons/faFlag';
import {faUserGroup} from '@fortawesome/free-solid-svg-icons/faUserGroup';
import type {UserName} from '@nowish/contract';
import {usePagedQuery} from '../../hooks/usePagedQuery';
import {useSheet} from '../../hooks/useSheet';
import {useAppDispatch} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {useCurrentUser} from '../../hooks/useUsers';
import {userReportOpened} from '../../store/report/slice';
import {api} from '../../store/requests/api';
import BlockSheet from '../Moderation/BlockSheet';
import EmptyState from '../shared/EmptyState';
import OptionsSheet from '../shared/OptionsSheet';
import PagedList from '../shared/PagedList';
import Screen from '../shared/Screen';
import StackHeader from '../shared/StackHeader';
import RecentPersonRow from './RecentPersonRow';

/** Rows open no profile: the list includes people who blocked the user, which a failure would reveal. */
export default function RecentPeopleScreen(): React.JSX.Element {
  const {t} = useTranslation();
  const {blockedIds} = useCurrentUser();
  const query = usePagedQuery(api.listRecentPeople, {});
  const {target: selectedUser, ...menu} = useSheet<UserName>();
  const dispatch = useAppDispatch();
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
          <RecentPersonRow
            person={user}
            isBlocked={blockedIds.includes(user.id)}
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
                onSelect: () => dispatch(userReportOpened(selectedUser)),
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

          <BlockSheet {...blockSheet.props} user={selectedUser} />
        </>
      )}
    </Screen>
  );
}
