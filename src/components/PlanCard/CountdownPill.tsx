import {faClock} from '@fortawesome/free-solid-svg-icons/faClock';
import type {PlanFacts, PlanStatus} from '@nowish/contract';
import {usePlanStatus, usePlanStatusLabel} from '../../hooks/usePlanStatus';
import type {Tone} from '../../theme';
import StatusPill from '../shared/StatusPill';

interface CountdownPillProps {
  plan: PlanFacts;
  isMuted?: boolean;
}

const STATUS_TONES: Record<PlanStatus, Tone> = {
  open: 'neutral',
  full: 'neutral',
  started: 'accent',
  ended: 'muted',
  cancelled: 'danger',
};

export default function CountdownPill({plan, isMuted}: CountdownPillProps): React.JSX.Element {
  const status = usePlanStatus(plan);
  const label = usePlanStatusLabel(plan);
  return (
    <StatusPill
      label={label}
      tone={isMuted ? 'muted' : STATUS_TONES[status]}
      icon={status === 'open' || status === 'full' ? faClock : undefined}
      hasDot={status === 'started'}
    />
  );
}
