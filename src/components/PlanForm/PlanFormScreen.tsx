import type {ScreenProps} from '../../navigation/routes';
import PlanLoader from '../PlanDetail/PlanLoader';
import PlanForm from './PlanForm';

export default function PlanFormScreen({route}: ScreenProps<'PlanForm'>): React.JSX.Element {
  const source = route.params ?? {};
  const sourcePlanId = source.planId ?? source.repostPlanId;
  const form = <PlanForm source={source} />;
  return sourcePlanId ? <PlanLoader planId={sourcePlanId} renderScreen={() => form} /> : form;
}
