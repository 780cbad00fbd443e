import type {UserName} from '@nowish/contract';
import {StyleSheet, View} from 'react-native';
import {useQuery} from '../../hooks/useQuery';
import {useTranslation} from '../../hooks/useTranslation';
import {useCurrentUser} from '../../hooks/useUsers';
import {api} from '../../store/requests/api';
import {SPACING} from '../../theme';
import GroupRow from '../Groups/GroupRow';
import AppText from '../shared/AppText';
import FailureNotice from '../shared/FailureNotice';
import ListGroup from '../shared/ListGroup';
import SectionLabel from '../shared/SectionLabel';
import SharedGroupRow from './SharedGroupRow';

interface SharedGroupListProps {
  user: UserName;
}

/** Lists the groups of both users, with what a block does to each. */
export default function SharedGroupList({user}: SharedGroupListProps): React.JSX.Element {
  const {t} = useTranslation();
  const currentUserId = useCurrentUser().id;
  const {result, failure, refetch} = useQuery(api.listSharedGroups, {userId: user.id});
  if (!result?.items.length) return <FailureNotice failure={failure} onRetry={refetch} />;
  const effectsByOwnerId = {
    [currentUserId]: t('block.groupEffectRemoved'),
    [user.id]: t('block.groupEffectLeft'),
  };
  return (
    <View style={styles.section}>
      <SectionLabel label={t('block.sharedGroups')} isPadded={false} />
      <ListGroup isInset>
        {result.items.map(group =>
          group.ownerId in effectsByOwnerId ? (
            <GroupRow key={group.id} group={group} subtitle={effectsByOwnerId[group.ownerId]} />
          ) : (
            <SharedGroupRow key={group.id} group={group} />
          ),
        )}
      </ListGroup>
      {result.items.some(group => !(group.ownerId in effectsByOwnerId)) && (
        <AppText variant="secondary">
          {t('block.sharedGroupsHint', {name: user.displayName})}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({section: {gap: SPACING.sm, paddingTop: SPACING.sm}});
