import type React from 'react';
import {DEFAULT_SCREEN_SIZE} from './presets';
import type {PhoneHandle} from './usePhones';

interface LinkButtonsProps {
  url: string;
  phones: PhoneHandle[];
}

/** The pages forbid framing, so they open in a window of a phone's size. */
function openBrowserWindow(url: string): void {
  const {width, height} = DEFAULT_SCREEN_SIZE;
  window.open(url, '_blank', `popup,width=${width},height=${height}`);
}

/** Opens a shared link as its recipient would: without the app, or on a phone that has it. */
export default function LinkButtons({url, phones}: LinkButtonsProps): React.JSX.Element {
  return (
    <div className="button-row wrapping">
      <button className="pill" onClick={() => openBrowserWindow(url)}>
        Open in a browser
      </button>
      {phones.map(({id, platform}) => (
        <button
          key={id}
          className="pill"
          onClick={() => platform?.linkingGateway.openDeepLink(url)}>
          Open on phone {id}
        </button>
      ))}
    </div>
  );
}
