import type React from 'react';
import {useState} from 'react';
import type {BrowserPlatform} from '../device/BrowserPlatform';
import {getDeviceUrl} from '../launchOptions';
import logoUrl from '../../../assets/logo.svg';
import SystemOverlay from './SystemOverlay';
import type {PhoneHandle} from './usePhones';

interface PhoneScreenProps {
  phone: PhoneHandle;
  onSelect: () => void;
}

/** One launch of the app: the device page, under a launch screen until it has loaded. */
export default function PhoneScreen({phone, onSelect}: PhoneScreenProps): React.JSX.Element {
  const [platform, setPlatform] = useState<BrowserPlatform>();
  const [isLoading, setIsLoading] = useState(true);

  function handleLoad({
    currentTarget: {contentWindow},
  }: React.SyntheticEvent<HTMLIFrameElement>): void {
    contentWindow?.addEventListener('pointerdown', onSelect, {capture: true});
    setIsLoading(false);
    setPlatform(contentWindow?.platform);
    phone.update({platform: contentWindow?.platform});
  }

  return (
    <div
      className="screen"
      style={{...phone.screenSize, colorScheme: phone.isDark ? 'dark' : 'light'}}>
      <iframe
        title={`App on phone ${phone.id}`}
        src={getDeviceUrl(String(phone.id), phone.launchOptions)}
        onLoad={handleLoad}
      />
      {platform && <SystemOverlay platform={platform} />}
      {isLoading && (
        <div className="launch-screen">
          <img src={logoUrl} alt="Starting" />
        </div>
      )}
    </div>
  );
}
