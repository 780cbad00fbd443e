import {faBan} from '@fortawesome/free-solid-svg-icons/faBan';
import type {UserName} from '@nowish/contract';
import {StyleSheet, View} from 'react-native';
import {usePagedQuery} from '../../hooks/usePagedQuery';
import {useSheet} from '../../hooks/useSheet';
import {useSheetCommand} from '../../hooks/useSheetCommand';
import {useAppDispatch} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {resyncRequested} from '../../store/lifecycleActions';
import {userReportOpened} from '../../store/report/slice';
import {api} from '../../store/requests/api';
import {SPACING} from '../../theme';
import Avatar from '../shared/Avatar';
import Button from '../shared/Button';
import ConfirmSheet from '../shared/ConfirmSheet';
import EmptyState from '../shared/EmptyState';
import ListRow from '../shared/ListRow';
import PagedList from '../shared/PagedList';
import Screen from '../shared/Screen';
import StackHeader from '../shared/StackHeader';

export default function BlockedPeopleScreen(): React.JSX.Element {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const query = usePagedQuery(api.listBlockedUsers, {});
  const {target: selectedUser, ...sheet} = useSheet<UserName>();
  const unblock = useSheetCommand(api.unblockUser, {
    scope: selectedUser?.id,
    isVisible: sheet.props.isVisible,
  });

  function handleUnblocked(): void {
    sheet.props.onClose();
    dispatch(resyncRequested());
  }

  return (
    <Screen header={<StackHeader title={t('settings.blockedPeople')} />}>
      <PagedList
        query={query}
        emptyState={
          <EmptyState
            icon={faBan}
            title={t('block.emptyTitle')}
            message={t('block.emptyMessage')}
          />
        }
        renderItem={user => (
          <ListRow
            title={user.displayName}
            leading={<Avatar user={{...user, photoUrl: null}} isMuted />}
            action={
              <View style={styles.actions}>
                <Button
                  label={t('report.action')}
                  aria-label={t('report.actionWithName', {name: user.displayName})}
                  variant="secondaryText"
                  size="small"
                  onPress={() => dispatch(userReportOpened(user))}
                />
                <Button
                  label={t('block.unblock')}
                  aria-label={t('block.unblockWithName', {name: user.displayName})}
                  variant="outlined"
                  size="small"
                  onPress={() => sheet.open(user)}
                />
              </View>
            }
          />
        )}
      />
      {selectedUser && (
        <ConfirmSheet
          {...sheet.props}
          title={t('block.unblockTitle', {name: selectedUser.displayName})}
          message={t('block.unblockMessage')}
          confirmLabel={t('block.unblock')}
          isBusy={unblock.isPending}
          failure={unblock.failure}
          onConfirm={() => unblock.run({userId: selectedUser.id}, {onSuccess: handleUnblocked})}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
  },
});
