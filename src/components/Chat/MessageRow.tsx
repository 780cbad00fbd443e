import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {useFormatter} from '../../hooks/useFormatter';
import {useAppSelector} from '../../hooks/useStore';
import {selectCurrentMinuteMs} from '../../store/device/selectors';
import {SPACING} from '../../theme';
import AppText from '../shared/AppText';
import {isQueuedMessage} from './chatRows';
import SystemLine from './SystemLine';
import UserMessage, {type UserMessageProps} from './UserMessage';

export default memo(function MessageRow(props: UserMessageProps): React.JSX.Element {
  const {entry, timeMs, startsDay} = props;
  const formatter = useFormatter();
  const nowMs = useAppSelector(state => (startsDay ? selectCurrentMinuteMs(state) : 0));
  return (
    <>
      {startsDay && (
        <AppText role="heading" variant="sectionLabel" isCentered style={styles.day}>
          {formatter.formatDay(timeMs, nowMs)}
        </AppText>
      )}
      {isQueuedMessage(entry) || entry.messageType === 'user' ? (
        <UserMessage {...props} />
      ) : (
        <SystemLine message={entry} />
      )}
    </>
  );
});

const styles = StyleSheet.create({day: {paddingTop: SPACING.lg}});
