import type {ScreenProps} from '../../navigation/routes';
import AttendeeList from './AttendeeList';
import PlanLoader from './PlanLoader';

export default function AttendeesScreen({route}: ScreenProps<'Attendees'>): React.JSX.Element {
  return (
    <PlanLoader planId={route.params.planId} renderScreen={plan => <AttendeeList plan={plan} />} />
  );
}
