import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import type {Group} from '@nowish/contract';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useQuery} from '../../hooks/useQuery';
import {useSheet} from '../../hooks/useSheet';
import {useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import type {ScreenProps} from '../../navigation/routes';
import {selectIsOffline} from '../../store/connectivity/selectors';
import {selectGroup} from '../../store/groups/selectors';
import {api} from '../../store/requests/api';
import {SPACING} from '../../theme';
import AppText from '../shared/AppText';
import Button from '../shared/Button';
import QueryStatus from '../shared/QueryStatus';
import Screen from '../shared/Screen';
import StackHeader from '../shared/StackHeader';
import GroupAvatar from './GroupAvatar';
import GroupMembers from './GroupMembers';
import GroupMenu from './GroupMenu';
import GroupPlans from './GroupPlans';
import GroupSettings from './GroupSettings';
import GroupUnavailable from './GroupUnavailable';
import LeaveGroupSheet from './LeaveGroupSheet';
import {useGroupName} from './useGroupName';

export default function GroupScreen({navigation, route}: ScreenProps<'Group'>): React.JSX.Element {
  const {t} = useTranslation();
  const {groupId} = route.params;
  const query = useQuery(api.getGroup, {groupId});
  const isOffline = useAppSelector(selectIsOffline);
  const leaveSheet = useSheet();
  // Leaving deletes the stored group. This copy stays on screen until the sheet has closed.
  const [groupToLeave, setGroupToLeave] = useState<Group>();
  const group = useAppSelector(state => selectGroup(state, groupId)) ?? groupToLeave;
  const name = useGroupName(group?.name);

  function confirmLeave(): void {
    setGroupToLeave(group);
    leaveSheet.open();
  }

  if (!group) {
    return (
      <Screen isScrollable header={<StackHeader />}>
        {query.result || query.failure?.code === 'NOT_FOUND' ? (
          <GroupUnavailable groupId={groupId} />
        ) : (
          <QueryStatus query={query} />
        )}
      </Screen>
    );
  }
  return (
    <Screen
      isScrollable
      isPadded
      header={<StackHeader actions={<GroupMenu group={group} />} />}
      footer={
        <Button
          label={t('groups.post')}
          icon={faPlus}
          isDisabled={isOffline}
          onPress={() => navigation.navigate('PlanForm', {groupId})}
        />
      }>
      <View style={styles.heading}>
        <GroupAvatar group={group} size={64} />
        <View style={styles.titles}>
          <AppText role="heading" variant="heading">
            {name}
          </AppText>
          <AppText variant="secondary">
            {`${t('groups.memberCount', {count: group.memberCount})} · ${t('groups.privacy')}`}
          </AppText>
        </View>
      </View>
      <GroupPlans groupId={groupId} />
      <GroupMembers group={group} />
      <GroupSettings group={group} onLeave={confirmLeave} />
      <LeaveGroupSheet
        {...leaveSheet.props}
        group={group}
        onDismissed={hasLeft => (hasLeft ? navigation.goBack() : setGroupToLeave(undefined))}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: {flexDirection: 'row', alignItems: 'center', gap: 14, marginBottom: SPACING.xs},
  titles: {flex: 1, gap: 2},
});
