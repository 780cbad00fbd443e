import {DateTime} from 'luxon';
import type React from 'react';
import type {BrowserPlatform} from '../device/BrowserPlatform';
import {useDeviceState} from '../deviceHooks';
import NotificationCard from './NotificationCard';
import Section from './Section';

export default function NotificationTray({
  platform,
}: {
  platform: BrowserPlatform;
}): React.JSX.Element {
  const {device, pushGateway} = platform;
  const {displayedNotifications, scheduledNotifications, locale} = useDeviceState(device);
  return (
    <Section title="Notification tray">
      {displayedNotifications.length + scheduledNotifications.length === 0 && (
        <p className="hint">Notifications and scheduled reminders appear here.</p>
      )}
      <div className="entries">
        {displayedNotifications.toReversed().map(notification => (
          <NotificationCard
            key={notification.id}
            notification={notification}
            pushGateway={pushGateway}
          />
        ))}
        {scheduledNotifications.map(({fireAtMs, ...notification}) => (
          <div key={notification.id} className="entry scheduled">
            <small>
              Scheduled for{' '}
              {DateTime.fromMillis(fireAtMs, {zone: locale.timeZone}).toFormat('ccc HH:mm')}
            </small>
            <strong>{notification.title}</strong>
            <span>{notification.body}</span>
            <button className="link" onClick={() => void pushGateway.display(notification)}>
              Deliver now
            </button>
          </div>
        ))}
      </div>
    </Section>
  );
}
