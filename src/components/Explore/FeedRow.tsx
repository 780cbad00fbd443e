import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {usePlan} from '../../hooks/usePlan';
import {SPACING} from '../../theme';
import PlanCard from '../PlanCard/PlanCard';
import PlanCardPlaceholder from '../PlanCard/PlanCardPlaceholder';

interface FeedRowProps {
  planId: string;
  hasDay?: boolean;
}

export default memo(function FeedRow({planId, hasDay = false}: FeedRowProps): React.JSX.Element {
  const plan = usePlan(planId);
  return plan ? (
    <PlanCard plan={plan} hasDay={hasDay} style={styles.card} />
  ) : (
    <PlanCardPlaceholder style={styles.card} />
  );
});

const styles = StyleSheet.create({card: {marginHorizontal: SPACING.md, marginBottom: SPACING.sm}});
