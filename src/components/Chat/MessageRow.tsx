import {ATTENDANCE_OUTCOMES, summarizeAttendance} from '@nowish/contract';
import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {useFormatter} from '../../hooks/useFormatter';
import {useAppSelector} from '../../hooks/useStore';
import {selectCurrentMinuteMs} from '../../store/device/selectors';
import {SPACING} from '../../theme';
import AppText from '../shared/AppText';
import AttendanceLine from './AttendanceLine';
import {isQueuedMessage} from './chatRows';
import SystemLine from './SystemLine';
import UnreadMarker from './UnreadMarker';
import UserMessage, {type UserMessageProps} from './UserMessage';

interface MessageRowProps extends UserMessageProps {
  /** Set on the first message that was unread when the chat opened. */
  unreadCount: number | undefined;
}

export default memo(function MessageRow({
  unreadCount,
  ...props
}: MessageRowProps): React.JSX.Element {
  const {id, entry, timeMs, startsDay, attendanceEvents} = props;
  const formatter = useFormatter();
  const nowMs = useAppSelector(state => (startsDay ? selectCurrentMinuteMs(state) : 0));

  function renderContent(): React.ReactNode {
    if (isQueuedMessage(entry) || entry.messageType !== 'system')
      return (
        <UserMessage {...props} startsGroup={props.startsGroup || unreadCount !== undefined} />
      );
    if (!attendanceEvents) return <SystemLine message={entry} />;
    const summary = summarizeAttendance(attendanceEvents);
    return ATTENDANCE_OUTCOMES.filter(outcome => summary[outcome].length > 0).map(outcome => (
      <AttendanceLine key={id + outcome} outcome={outcome} users={summary[outcome]} />
    ));
  }

  return (
    <>
      {startsDay && (
        <AppText role="heading" variant="sectionLabel" isCentered style={styles.day}>
          {formatter.formatDay(timeMs, nowMs)}
        </AppText>
      )}
      {unreadCount !== undefined && <UnreadMarker count={unreadCount} />}
      {renderContent()}
    </>
  );
});

const styles = StyleSheet.create({day: {paddingTop: SPACING.gutter}});
