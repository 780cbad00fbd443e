import {useAppSelector} from '../../hooks/useStore';
import Celebration from './Celebration';

/** Marks a post, a join, an approval or a reached minimum, above whichever screen is open. */
export default function CelebrationHost(): React.JSX.Element | null {
  const type = useAppSelector(state => state.planDetail.celebration);
  return type && <Celebration key={type} type={type} />;
}
