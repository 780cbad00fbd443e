import {faRightLeft} from '@fortawesome/free-solid-svg-icons/faRightLeft';
import {faUserMinus} from '@fortawesome/free-solid-svg-icons/faUserMinus';
import {faUserPlus} from '@fortawesome/free-solid-svg-icons/faUserPlus';
import {isolateText, type AttendanceOutcome, type AttendanceSummary} from '@nowish/contract';
import {useState} from 'react';
import {StyleSheet, Text} from 'react-native';
import {useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {selectCurrentUserId} from '../../store/session/selectors';
import {SPACING} from '../../theme';
import Touchable from '../shared/Touchable';
import InfoLine from './InfoLine';

interface AttendanceLineProps {
  outcome: AttendanceOutcome;
  users: AttendanceSummary[AttendanceOutcome];
}

const ICONS = {joined: faUserPlus, left: faUserMinus, joinedAndLeft: faRightLeft};
const COLLAPSED_NAME_COUNT = 2;
const EXPANSION_NAME_COUNT = 30;
// Delimits the names in a translated sentence. A name cannot contain a control character.
const NAME_DELIMITER = '\u001f';

/** Names a few users and counts the others. A tap names more. */
export default function AttendanceLine({outcome, users}: AttendanceLineProps): React.JSX.Element {
  const {t} = useTranslation();
  const userId = useAppSelector(selectCurrentUserId);
  const [nameCount, setNameCount] = useState(COLLAPSED_NAME_COUNT);
  const otherUsers = users.filter(user => user?.id !== userId);
  const remainingCount = users.length - nameCount;
  const isTruncated = remainingCount > 1;
  const names = [
    ...(otherUsers.length < users.length ? [t('common.you')] : []),
    ...otherUsers
      .slice(0, nameCount + 1)
      .map(
        user =>
          NAME_DELIMITER +
          (user ? isolateText(user.displayName) : t('common.deletedUser')) +
          NAME_DELIMITER,
      ),
  ];
  if (isTruncated) names.splice(nameCount, Infinity, t('chat.otherCount', {count: remainingCount}));
  const lastName = names.pop();
  const list =
    names.length > 0 ? t('chat.nameList', {names: names.join(', '), lastName}) : lastName;
  const sentence =
    otherUsers.length > 0
      ? t(`chat.attendance.${outcome}`, {names: list, count: users.length})
      : t(`chat.ownAttendance.${outcome}`);

  const line = (
    <InfoLine icon={ICONS[outcome]}>
      {sentence.split(NAME_DELIMITER).map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <Text key={index} style={styles.name}>
            {part}
          </Text>
        ),
      )}
    </InfoLine>
  );
  if (!isTruncated) return line;
  return (
    <Touchable onPress={() => setNameCount(nameCount + EXPANSION_NAME_COUNT)} style={styles.target}>
      {line}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  name: {fontWeight: '600'},
  target: {marginVertical: -SPACING.sm, paddingVertical: SPACING.sm},
});
