import {faBatteryThreeQuarters} from '@fortawesome/free-solid-svg-icons/faBatteryThreeQuarters';
import {faPlane} from '@fortawesome/free-solid-svg-icons/faPlane';
import {faSignal} from '@fortawesome/free-solid-svg-icons/faSignal';
import {faWifi} from '@fortawesome/free-solid-svg-icons/faWifi';
import type React from 'react';
import type {FakeDevice} from '../../fakes/FakeDevice';
import {useClockText, useDeviceState} from '../deviceHooks';
import Icon from '../Icon';
import styleSheet from './systemBars.css?inline';

/** The phone's status bar and home indicator, drawn over the app. */
export default function SystemBars({device}: {device: FakeDevice}): React.JSX.Element {
  const {isConnected, locale} = useDeviceState(device);
  const clockText = useClockText(locale);
  const icons = [...(isConnected ? [faSignal, faWifi] : [faPlane]), faBatteryThreeQuarters];
  return (
    <div aria-hidden>
      <style>{styleSheet}</style>
      <div className="status-bar">
        <time>{clockText}</time>
        {icons.map(icon => (
          <Icon key={icon.iconName} icon={icon} />
        ))}
      </div>
      <div className="home-indicator" />
    </div>
  );
}
