import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {LIMITS} from '@nowish/contract';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useQuery} from '../../hooks/useQuery';
import {useSheet} from '../../hooks/useSheet';
import {useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {selectIsOffline} from '../../store/connectivity/selectors';
import {selectOwnGroups} from '../../store/groups/selectors';
import {api} from '../../store/requests/api';
import {SPACING} from '../../theme';
import AppText from '../shared/AppText';
import FailureNotice from '../shared/FailureNotice';
import IconTile from '../shared/IconTile';
import ListGroup from '../shared/ListGroup';
import ListRow from '../shared/ListRow';
import GroupRow from './GroupRow';
import NewGroupSheet from './NewGroupSheet';

const COLLAPSED_GROUP_COUNT = 3;

export default function MyGroups(): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const query = useQuery(api.listOwnGroups, {limit: LIMITS.group.countPerUser});
  const groups = useAppSelector(selectOwnGroups);
  const isOffline = useAppSelector(selectIsOffline);
  const newGroupSheet = useSheet('newGroup');
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = !isExpanded && groups.length > COLLAPSED_GROUP_COUNT + 1;
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="cardTitle">
        {t('groups.title')}
      </AppText>
      <ListGroup isInset>
        {(isCollapsed ? groups.slice(0, COLLAPSED_GROUP_COUNT) : groups).map(group => (
          <GroupRow
            key={group.id}
            group={group}
            onPress={() => navigation.navigate('Group', {groupId: group.id})}
          />
        ))}
        {isCollapsed && (
          <ListRow
            title={t('groups.showAll', {count: groups.length})}
            titleColor="accentText"
            hasChevron={false}
            onPress={() => setIsExpanded(true)}
          />
        )}
        <ListRow
          leading={<IconTile icon={faPlus} size={44} />}
          title={t('groups.new')}
          subtitle={groups.length === 0 ? t('groups.purpose') : undefined}
          hasChevron={false}
          isDisabled={isOffline}
          onPress={newGroupSheet.open}
        />
      </ListGroup>
      {!isOffline && <FailureNotice failure={query.failure} onRetry={query.refetch} />}
      <NewGroupSheet {...newGroupSheet.props} />
    </View>
  );
}

const styles = StyleSheet.create({section: {gap: SPACING.sm}});
