import {faLock} from '@fortawesome/free-solid-svg-icons/faLock';
import {getChatExpiryMs, MINUTE_MS} from '@nowish/contract';
import {useFormatter} from '../../hooks/useFormatter';
import {usePlanStatus} from '../../hooks/usePlanStatus';
import {useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {selectNowMs} from '../../store/device/selectors';
import type {StoredPlan} from '../../types/StoredPlan';
import CountdownPill from '../PlanCard/CountdownPill';
import StatusPill from '../shared/StatusPill';

interface ChatStatusPillProps {
  plan: StoredPlan;
}

export default function ChatStatusPill({plan}: ChatStatusPillProps): React.JSX.Element {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const status = usePlanStatus(plan);
  const remainingMinutes = useAppSelector(state =>
    Math.max(0, Math.ceil((getChatExpiryMs(plan) - selectNowMs(state)) / MINUTE_MS)),
  );
  if (status !== 'ended') return <CountdownPill plan={plan} />;
  if (remainingMinutes === 0)
    return <StatusPill tone="muted" icon={faLock} label={t('chatList.readOnly')} />;
  return (
    <StatusPill
      tone="muted"
      label={t('chatList.closesIn', {
        duration: formatter.formatApproximateDuration(remainingMinutes),
      })}
    />
  );
}
