import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import type React from 'react';
import {useState} from 'react';
import HandoffList from './HandoffList';
import Icon from '../Icon';
import Inbox from './Inbox';
import logoUrl from '../../../assets/logo.svg';
import NotificationTray from './NotificationTray';
import PhoneControls from './PhoneControls';
import {MAX_PHONE_COUNT} from './presets';
import Stage from './Stage';
import TestLogins from './TestLogins';
import {usePhones} from './usePhones';

export default function Panel(): React.JSX.Element | null {
  const [phones, addPhone] = usePhones();
  const [selectedId, setSelectedId] = useState<number>();
  const phone = phones.find(({id}) => id === selectedId) ?? phones[0];
  if (!phone) return null;
  const {platform} = phone;

  return (
    <>
      <link rel="icon" href={logoUrl} />
      <aside className="sidebar" aria-label="Controls">
        <header className="brand">
          <img src={logoUrl} alt="" />
          <h1>Nowish</h1>
          <button
            className="pill"
            disabled={phones.length >= MAX_PHONE_COUNT}
            onClick={() => setSelectedId(addPhone())}>
            <Icon icon={faPlus} /> Add phone
          </button>
        </header>
        <TestLogins phone={phone} />
        {platform && <PhoneControls phone={phone} platform={platform} />}
      </aside>
      <Stage phones={phones} selectedId={phone.id} onSelect={setSelectedId} />
      <aside className="sidebar" aria-label="Output">
        <Inbox />
        {platform && <NotificationTray platform={platform} />}
        {platform && <HandoffList device={platform.device} phones={phones} />}
      </aside>
    </>
  );
}
