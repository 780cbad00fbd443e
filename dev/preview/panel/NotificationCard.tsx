import type React from 'react';
import type {LocalNotification} from '../../../src/platform/PushGateway';
import type {FakePushGateway} from '../../fakes/FakePushGateway';
import logoUrl from '../../../assets/logo.svg';

interface NotificationCardProps {
  notification: LocalNotification;
  pushGateway: FakePushGateway;
}

export default function NotificationCard({
  notification,
  pushGateway,
}: NotificationCardProps): React.JSX.Element {
  const {id, title, body, actions = []} = notification;
  return (
    <div className="entry notification">
      <button onClick={() => pushGateway.tapNotification(id)}>
        <img src={logoUrl} alt="" />
        <strong>{title}</strong>
        <span>{body}</span>
      </button>
      {actions.map(({label}) => (
        <button key={label} className="link" onClick={() => pushGateway.tapNotification(id, label)}>
          {label}
        </button>
      ))}
    </div>
  );
}
