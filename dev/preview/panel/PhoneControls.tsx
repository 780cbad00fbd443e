import {faRotateRight} from '@fortawesome/free-solid-svg-icons/faRotateRight';
import {faTrashCan} from '@fortawesome/free-solid-svg-icons/faTrashCan';
import {getPlanDeepLink} from '@nowish/contract';
import type React from 'react';
import {useState, useTransition} from 'react';
import type {BrowserPlatform} from '../device/BrowserPlatform';
import {useDeviceState} from '../deviceHooks';
import Icon from '../Icon';
import {
  FONT_SCALES,
  FRESH_INSTALL,
  LOCALES,
  LOCATION_PERMISSIONS,
  NOTIFICATION_PERMISSIONS,
  POSITIONS,
  SCREEN_SIZES,
} from './presets';
import Section from './Section';
import SelectRow from './SelectRow';
import SwitchRow from './SwitchRow';
import type {PhoneHandle} from './usePhones';

interface PhoneControlsProps {
  phone: PhoneHandle;
  platform: BrowserPlatform;
}

export default function PhoneControls({phone, platform}: PhoneControlsProps): React.JSX.Element {
  const {device, linkingGateway, backgroundRefreshGateway} = platform;
  const state = useDeviceState(device);
  const [deepLink, setDeepLink] = useState('');
  const [isRefreshing, startRefresh] = useTransition();
  return (
    <>
      <Section title="Location and permissions">
        <SelectRow
          label="Position"
          options={POSITIONS}
          value={state.position}
          onChange={position => phone.launch({state: {position}})}
        />
        <p className="hint">Streets are drawn for Montevideo only.</p>
        <SelectRow
          label="Location"
          options={LOCATION_PERMISSIONS}
          value={state.locationPermission}
          onChange={locationPermission => phone.launch({state: {locationPermission}})}
        />
        <SelectRow
          label="Notifications"
          options={NOTIFICATION_PERMISSIONS}
          value={state.notificationPermission}
          onChange={notificationPermission => device.setState({notificationPermission})}
        />
        <SwitchRow
          label="Exact alarms"
          isOn={state.canScheduleExactly}
          onChange={canScheduleExactly => device.setState({canScheduleExactly})}
        />
      </Section>
      <Section title="System">
        <SwitchRow
          label="Offline"
          isOn={!state.isConnected}
          onChange={isOn => device.setState({isConnected: !isOn})}
        />
        <SwitchRow
          label="App in background"
          isOn={!state.isForeground}
          onChange={isOn => device.setState({isForeground: !isOn})}
        />
        <SwitchRow
          label="Suspended"
          isOn={state.isSuspended}
          onChange={isSuspended => device.setState({isForeground: false, isSuspended})}
        />
        <div className="button-row">
          <button
            className="pill"
            disabled={state.isForeground || isRefreshing}
            onClick={() => startRefresh(() => backgroundRefreshGateway.runTask())}>
            Run background refresh
          </button>
        </div>
        <SwitchRow
          label="Dark mode"
          isOn={phone.isDark}
          onChange={isDark => phone.update({isDark})}
        />
        <SelectRow
          label="Region"
          options={LOCALES}
          value={state.locale}
          onChange={locale => phone.launch({state: {locale}})}
        />
        <SelectRow
          label="Text size"
          options={FONT_SCALES}
          value={state.fontScale}
          onChange={fontScale => device.setState({fontScale})}
        />
        <SelectRow
          label="Screen"
          options={SCREEN_SIZES}
          value={phone.screenSize}
          onChange={screenSize => phone.update({screenSize})}
        />
      </Section>
      <Section title="App">
        <form className="button-row" action={() => linkingGateway.openDeepLink(deepLink.trim())}>
          <input
            type="text"
            required
            aria-label="Deep link"
            placeholder={getPlanDeepLink('…')}
            value={deepLink}
            onChange={event => setDeepLink(event.target.value)}
          />
          <button className="pill">Open link</button>
        </form>
        <div className="button-row">
          <button className="pill" onClick={() => phone.launch()}>
            <Icon icon={faRotateRight} /> Restart
          </button>
          <button className="pill" onClick={() => phone.launch(FRESH_INSTALL)}>
            <Icon icon={faTrashCan} /> Fresh install
          </button>
        </div>
      </Section>
    </>
  );
}
