import type {ScreenProps} from '../../navigation/routes';
import PlanDetail from './PlanDetail';
import PlanLoader from './PlanLoader';

export default function PlanDetailScreen({route}: ScreenProps<'PlanDetail'>): React.JSX.Element {
  const {planId, action} = route.params;
  return (
    <PlanLoader
      key={planId}
      planId={planId}
      renderScreen={plan => <PlanDetail plan={plan} requestedAction={action} />}
    />
  );
}
