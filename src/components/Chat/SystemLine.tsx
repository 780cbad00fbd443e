import {StyleSheet} from 'react-native';
import {useMessageSummary} from '../../hooks/useMessageSummary';
import {SPACING} from '../../theme';
import type {StoredMessage} from '../../types/StoredMessage';
import AppText from '../shared/AppText';

interface SystemLineProps {
  message: StoredMessage;
}

export default function SystemLine({message}: SystemLineProps): React.JSX.Element {
  const summary = useMessageSummary(message);
  const isCancellation = message.systemEvent?.type === 'plan_cancelled';
  return (
    <AppText
      variant="caption"
      color={isCancellation ? 'error' : 'secondary'}
      isCentered
      style={styles.line}>
      {summary}
    </AppText>
  );
}

const styles = StyleSheet.create({line: {paddingTop: SPACING.md, paddingHorizontal: SPACING.xl}});
