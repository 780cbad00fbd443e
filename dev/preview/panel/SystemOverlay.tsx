import type React from 'react';
import {useState} from 'react';
import type {BrowserPlatform} from '../device/BrowserPlatform';
import {useClockText, useDeviceState} from '../deviceHooks';
import logoUrl from '../../../assets/logo.svg';
import NotificationCard from './NotificationCard';

/** The lock screen while the app is in the background, else a banner for the newest notification. */
export default function SystemOverlay({
  platform,
}: {
  platform: BrowserPlatform;
}): React.JSX.Element | null {
  const {device, pushGateway} = platform;
  const {isForeground, displayedNotifications, locale} = useDeviceState(device);
  const clockText = useClockText(locale);
  const [seenNotifications, setSeenNotifications] = useState(displayedNotifications);

  if (isForeground) {
    const notification = displayedNotifications.findLast(
      item => !item.isSilent && !seenNotifications.includes(item),
    );
    return notification ? (
      <div
        key={notification.id}
        className="banner"
        onAnimationEnd={() => setSeenNotifications(displayedNotifications)}>
        <NotificationCard notification={notification} pushGateway={pushGateway} />
      </div>
    ) : null;
  }

  if (seenNotifications !== displayedNotifications) setSeenNotifications(displayedNotifications);
  return (
    <div className="lock-screen">
      <time>{clockText}</time>
      <div className="entries">
        {displayedNotifications.toReversed().map(notification => (
          <NotificationCard
            key={notification.id}
            notification={notification}
            pushGateway={pushGateway}
          />
        ))}
      </div>
      <button className="app-icon" onClick={() => device.setState({isForeground: true})}>
        <img src={logoUrl} alt="" />
        Open Nowish
      </button>
    </div>
  );
}
