import {StyleSheet} from 'react-native';
import {useFormatter} from '../../hooks/useFormatter';
import {useAppSelector} from '../../hooks/useStore';
import {selectCurrentMinuteMs} from '../../store/device/selectors';
import {SPACING} from '../../theme';
import AppText from '../shared/AppText';

interface DaySeparatorProps {
  timeMs: number;
}

export default function DaySeparator({timeMs}: DaySeparatorProps): React.JSX.Element {
  const formatter = useFormatter();
  const nowMs = useAppSelector(selectCurrentMinuteMs);
  return (
    <AppText role="heading" variant="sectionLabel" isCentered style={styles.day}>
      {formatter.formatDay(timeMs, nowMs)}
    </AppText>
  );
}

const styles = StyleSheet.create({day: {paddingTop: SPACING.gutter}});
