import {StyleSheet, View} from 'react-native';
import {shallowEqual} from 'react-redux';
import {useAppSelector} from '../../hooks/useStore';
import {selectPlan} from '../../store/plans/selectors';
import {SPACING} from '../../theme';
import ListGroup from '../shared/ListGroup';
import SectionLabel from '../shared/SectionLabel';
import ProfilePlanRow from './ProfilePlanRow';

interface ProfilePlanListProps {
  label?: string;
  planIds: string[];
}

export default function ProfilePlanList({
  label,
  planIds,
}: ProfilePlanListProps): React.JSX.Element | null {
  const plans = useAppSelector(
    state => planIds.flatMap(planId => selectPlan(state, planId) ?? []),
    shallowEqual,
  );
  if (plans.length === 0) return null;
  return (
    <View style={styles.section}>
      {label !== undefined && <SectionLabel label={label} isPadded={false} />}
      <ListGroup isInset>
        {plans.map(plan => (
          <ProfilePlanRow key={plan.id} plan={plan} />
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({section: {gap: SPACING.sm, paddingBottom: SPACING.sm}});
