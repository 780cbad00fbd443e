import {faChevronRight} from '@fortawesome/free-solid-svg-icons/faChevronRight';
import {StyleSheet, View} from 'react-native';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useQueryResult} from '../../hooks/useQuery';
import {useTranslation} from '../../hooks/useTranslation';
import {useUser} from '../../hooks/useUsers';
import {api} from '../../store/requests/api';
import {SPACING} from '../../theme';
import Avatar from '../shared/Avatar';
import Icon from '../shared/Icon';
import Touchable from '../shared/Touchable';
import WordFitText from '../shared/WordFitText';
import TrustLine from './TrustLine';

interface HostRowProps {
  /** Null for a deleted account. */
  hostId: string | null;
}

/** The margins, the avatar and the chevron. */
const NAME_INSET = 108;

export default function HostRow({hostId}: HostRowProps): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const host = useUser(hostId);
  const profile = useQueryResult(api.getProfile, hostId ? {userId: hostId} : null);

  return (
    <Touchable
      disabled={!hostId}
      onPress={() => hostId && navigation.push('Profile', {userId: hostId})}
      style={styles.row}>
      <Avatar user={host} />
      <View style={styles.text}>
        <WordFitText
          variant="row"
          text={t('planDetail.hostedBy', {name: host?.displayName ?? t('common.deletedUser')})}
          inset={NAME_INSET}
        />
        {profile && <TrustLine signals={profile} />}
      </View>
      {hostId !== null && <Icon icon={faChevronRight} size={12} color="secondary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  text: {flex: 1},
});
