import {faUserPlus} from '@fortawesome/free-solid-svg-icons/faUserPlus';
import type {Group} from '@nowish/contract';
import {StyleSheet, View} from 'react-native';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useQuery} from '../../hooks/useQuery';
import {useSheet} from '../../hooks/useSheet';
import {useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {useCurrentUser} from '../../hooks/useUsers';
import {selectIsOffline} from '../../store/connectivity/selectors';
import {api} from '../../store/requests/api';
import {SPACING} from '../../theme';
import InviteSheet from '../Invitation/InviteSheet';
import Button from '../shared/Button';
import ListGroup from '../shared/ListGroup';
import ListRow from '../shared/ListRow';
import QueryStatus from '../shared/QueryStatus';
import SectionLabel from '../shared/SectionLabel';
import GroupAvatar from './GroupAvatar';
import MemberPreview, {MAX_TILE_COUNT} from './MemberPreview';
import {useGroupName} from './useGroupName';

interface GroupMembersProps {
  group: Group;
}

export default function GroupMembers({group}: GroupMembersProps): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const groupId = group.id;
  const name = useGroupName(group.name);
  const isOwner = useCurrentUser().id === group.ownerId;
  const isOffline = useAppSelector(selectIsOffline);
  const query = useQuery(api.listGroupMembers, {groupId, limit: MAX_TILE_COUNT});
  const inviteSheet = useSheet();
  const showAllMembers = (): void => navigation.navigate('GroupMembers', {groupId});
  return (
    <View style={styles.section}>
      <SectionLabel
        label={t('groups.members')}
        isPadded={false}
        trailing={
          <Button label={t('groups.seeAll')} variant="text" size="small" onPress={showAllMembers} />
        }
      />
      <ListGroup isInset>
        {query.result ? (
          <MemberPreview group={group} members={query.result.items} onShowAll={showAllMembers} />
        ) : (
          !isOffline && <QueryStatus query={query} rowCount={1} />
        )}
        <ListRow
          icon={faUserPlus}
          title={t('groups.invite')}
          subtitle={t('groups.inviteHint')}
          isDisabled={isOffline}
          onPress={inviteSheet.open}
        />
      </ListGroup>
      <InviteSheet
        {...inviteSheet.props}
        leading={<GroupAvatar group={group} />}
        title={name}
        subtitle={t('groups.memberCount', {count: group.memberCount})}
        args={{groupId}}
        linkRequest={api.createGroupLink}
        resetRequest={isOwner ? api.resetGroupLink : undefined}
        formatMessage={url => t('groups.inviteMessage', {name, url})}
      />
    </View>
  );
}

const styles = StyleSheet.create({section: {marginTop: -SPACING.sm}});
