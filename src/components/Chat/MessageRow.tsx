import {ATTENDANCE_OUTCOMES, summarizeAttendance} from '@nowish/contract';
import {memo} from 'react';
import AttendanceLine from './AttendanceLine';
import {isQueuedMessage} from './chatRows';
import DaySeparator from './DaySeparator';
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
      {startsDay && <DaySeparator timeMs={timeMs} />}
      {unreadCount !== undefined && <UnreadMarker count={unreadCount} />}
      {renderContent()}
    </>
  );
});
