import type React from 'react';
import type {FakeDevice, Handoff} from '../../fakes/FakeDevice';
import {useDeviceState} from '../deviceHooks';
import LinkButtons from './LinkButtons';
import Section from './Section';
import type {PhoneHandle} from './usePhones';

interface HandoffListProps {
  device: FakeDevice;
  phones: PhoneHandle[];
}

const HANDOFF_TITLES: Record<Handoff['type'], string> = {
  share: 'Shared',
  copy: 'Copied',
  url: 'Opened in another app',
  file: 'Opened a file',
  settings: 'Opened system settings',
};

function renderContent(handoff: Handoff, phones: PhoneHandle[]): React.JSX.Element {
  switch (handoff.type) {
    case 'url':
      return (
        <a className="link" href={handoff.url} target="_blank" rel="noreferrer">
          {handoff.url}
        </a>
      );
    case 'file': {
      const {fileName, mimeType, content} = handoff.file;
      return (
        <a
          className="link"
          download={fileName}
          href={`data:${mimeType},${encodeURIComponent(content)}`}>
          {fileName}
        </a>
      );
    }
    case 'settings':
      return <span>Change permissions in the panel on the left.</span>;
    default: {
      const url = handoff.text.match(/https:\/\/\S+/g)?.at(-1);
      return (
        <>
          <span>{handoff.text}</span>
          {url && <LinkButtons url={url} phones={phones} />}
        </>
      );
    }
  }
}

export default function HandoffList({device, phones}: HandoffListProps): React.JSX.Element {
  const {handoffs} = useDeviceState(device);
  const entries = handoffs.map((handoff, index) => (
    <div key={index} className="entry">
      <small>{HANDOFF_TITLES[handoff.type]}</small>
      {renderContent(handoff, phones)}
    </div>
  ));
  return (
    <Section title="Shared, opened and copied">
      {entries.length === 0 && (
        <p className="hint">
          Links, directions and files that the app hands to the phone appear here.
        </p>
      )}
      <div className="entries">{entries.reverse()}</div>
    </Section>
  );
}
