import {faBan} from '@fortawesome/free-solid-svg-icons/faBan';
import {faCircleCheck} from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import {faClock} from '@fortawesome/free-solid-svg-icons/faClock';
import {faLocationDot} from '@fortawesome/free-solid-svg-icons/faLocationDot';
import {faPen} from '@fortawesome/free-solid-svg-icons/faPen';
import {faTriangleExclamation} from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import type {SystemEvent} from '@nowish/contract';
import {useMessageSummary} from '../../hooks/useMessageSummary';
import type {ColorName} from '../../theme';
import type {StoredMessage} from '../../types/StoredMessage';
import type {IconDefinition} from '../shared/Icon';
import InfoLine from './InfoLine';

interface SystemLineProps {
  message: StoredMessage;
}

const APPEARANCES: Partial<Record<SystemEvent['type'], {icon: IconDefinition; color?: ColorName}>> =
  {
    time_changed: {icon: faClock},
    place_changed: {icon: faLocationDot},
    plan_cancelled: {icon: faBan, color: 'error'},
    minimum_reached: {icon: faCircleCheck, color: 'accentText'},
    minimum_lost: {icon: faTriangleExclamation, color: 'warning'},
  };

export default function SystemLine({message}: SystemLineProps): React.JSX.Element {
  const summary = useMessageSummary(message);
  return (
    <InfoLine icon={faPen} {...(message.systemEvent && APPEARANCES[message.systemEvent.type])}>
      {summary}
    </InfoLine>
  );
}
