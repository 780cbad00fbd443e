import {shallowEqual} from 'react-redux';
import {useAppSelector} from '../../hooks/useStore';
import {selectPlan} from '../../store/plans/selectors';
import ListGroup from '../shared/ListGroup';
import ProfilePlanRow from './ProfilePlanRow';

interface ProfilePlanListProps {
  planIds: string[];
}

export default function ProfilePlanList({planIds}: ProfilePlanListProps): React.JSX.Element | null {
  const plans = useAppSelector(
    state => planIds.flatMap(planId => selectPlan(state, planId) ?? []),
    shallowEqual,
  );
  if (plans.length === 0) return null;
  return (
    <ListGroup isInset>
      {plans.map(plan => (
        <ProfilePlanRow key={plan.id} plan={plan} />
      ))}
    </ListGroup>
  );
}
