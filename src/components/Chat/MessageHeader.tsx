import {isolateText} from '@nowish/contract';
import {StyleSheet} from 'react-native';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useTranslation} from '../../hooks/useTranslation';
import {useUser} from '../../hooks/useUsers';
import {SPACING} from '../../theme';
import AppText from '../shared/AppText';
import MessageTime from './MessageTime';

interface MessageHeaderProps {
  senderId: string | null;
  timeMs: number;
}

export default function MessageHeader({senderId, timeMs}: MessageHeaderProps): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const sender = useUser(senderId);
  return (
    <AppText variant="caption" style={styles.header}>
      <AppText
        variant="caption"
        onPress={senderId ? () => navigation.push('Profile', {userId: senderId}) : undefined}
        style={styles.name}>
        {sender ? isolateText(sender.displayName) : t('common.deletedUser')}
      </AppText>
      {' · '}
      <MessageTime timeMs={timeMs} />
    </AppText>
  );
}

const styles = StyleSheet.create({
  header: {paddingHorizontal: SPACING.sm},
  name: {fontWeight: '600'},
});
