import {faClock} from '@fortawesome/free-solid-svg-icons/faClock';
import type {PlanStatus} from '@nowish/contract';
import {usePlanStatus, usePlanStatusLabel} from '../../hooks/usePlanStatus';
import type {Tone} from '../../theme';
import type {StoredPlan} from '../../types/StoredPlan';
import StatusPill from '../shared/StatusPill';

interface CountdownPillProps {
  plan: StoredPlan;
  isMuted?: boolean;
  /** Counts down in hours and minutes. */
  isExact?: boolean;
}

const STATUS_TONES: Record<PlanStatus, Tone> = {
  open: 'neutral',
  full: 'neutral',
  started: 'accent',
  ended: 'muted',
  cancelled: 'danger',
};

export default function CountdownPill({
  plan,
  isMuted,
  isExact = false,
}: CountdownPillProps): React.JSX.Element {
  const status = usePlanStatus(plan);
  const label = usePlanStatusLabel(plan, {isExact});
  return (
    <StatusPill
      label={label}
      tone={isMuted ? 'muted' : STATUS_TONES[status]}
      icon={status === 'open' || status === 'full' ? faClock : undefined}
      hasDot={status === 'started'}
    />
  );
}
