import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {usePlan} from '../../hooks/usePlan';
import {SPACING} from '../../theme';
import PlanCard from '../PlanCard/PlanCard';

interface FeedRowProps {
  planId: string;
}

export default memo(function FeedRow({planId}: FeedRowProps): React.JSX.Element | null {
  const plan = usePlan(planId);
  return plan ? <PlanCard plan={plan} style={styles.card} /> : null;
});

const styles = StyleSheet.create({card: {marginHorizontal: SPACING.md, marginBottom: SPACING.md}});
