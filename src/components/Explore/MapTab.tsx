import {useAppSelector} from '../../hooks/useStore';
import {selectSearchArea} from '../../store/explore/selectors';
import MissingSearchArea from './MissingSearchArea';
import PlanMap from './PlanMap';

export default function MapTab(): React.JSX.Element {
  const area = useAppSelector(selectSearchArea);
  return area ? <PlanMap area={area} /> : <MissingSearchArea />;
}
