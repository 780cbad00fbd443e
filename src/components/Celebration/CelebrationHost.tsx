import {useReducedMotion} from '../../hooks/useReducedMotion';
import {useAppSelector} from '../../hooks/useStore';
import Celebration from './Celebration';

/** Marks a post, a join, an approval or a reached minimum, above whichever screen is open. */
export default function CelebrationHost(): React.JSX.Element | null {
  // The setting loads asynchronously, so it is read before a celebration mounts.
  const isMotionReduced = useReducedMotion();
  const type = useAppSelector(state => state.planDetail.celebration);
  return type && <Celebration key={type} type={type} isMotionReduced={isMotionReduced} />;
}
