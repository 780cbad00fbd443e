import {useEffect, useState} from 'react';
import type {Size} from '../../fakes/fitSize';
import type {BrowserPlatform} from '../device/BrowserPlatform';
import type {LaunchOptions} from '../launchOptions';
import {DEFAULT_SCREEN_SIZE, FRESH_INSTALL} from './presets';

interface PhoneSettings {
  id: number;
  screenSize: Size;
  isDark: boolean;
}

interface Phone extends PhoneSettings {
  launchOptions: LaunchOptions;
  /** Each increment reloads the device page with `launchOptions`. */
  launchCount: number;
  /** Undefined until the device page has loaded for the first time. */
  platform?: BrowserPlatform;
}

export interface PhoneHandle extends Phone {
  update: (changes: Partial<Phone>) => void;
  launch: (launchOptions?: LaunchOptions) => void;
  remove: () => void;
}

const STORAGE_KEY = 'panel/phones';

function createPhone(id: number): Phone {
  return {
    id,
    screenSize: DEFAULT_SCREEN_SIZE,
    isDark: false,
    launchOptions: FRESH_INSTALL,
    launchCount: 0,
  };
}

function readPhones(): Phone[] {
  const settings = JSON.parse(localStorage.getItem(STORAGE_KEY) ?? 'null') as
    PhoneSettings[] | null;
  return (
    settings?.map(phone => ({...phone, launchOptions: {}, launchCount: 0})) ?? [createPhone(1)]
  );
}

/** Returns the phones on the stage, and a function that adds one and returns its id. */
export function usePhones(): [PhoneHandle[], () => number] {
  const [phones, setPhones] = useState(readPhones);

  useEffect(() => {
    const settings = phones.map(({id, screenSize, isDark}): PhoneSettings => ({
      id,
      screenSize,
      isDark,
    }));
    localStorage.setItem(STORAGE_KEY, JSON.stringify(settings));
  }, [phones]);

  function createHandle(phone: Phone): PhoneHandle {
    const update = (changes: Partial<Phone>): void =>
      setPhones(current =>
        current.map(item => (item.id === phone.id ? {...item, ...changes} : item)),
      );
    return {
      ...phone,
      update,
      launch: (launchOptions = {}) => update({launchOptions, launchCount: phone.launchCount + 1}),
      remove: () => setPhones(current => current.filter(item => item.id !== phone.id)),
    };
  }

  function addPhone(): number {
    let id = 1;
    while (phones.some(phone => phone.id === id)) id++;
    setPhones([...phones, createPhone(id)].sort((first, second) => first.id - second.id));
    return id;
  }

  return [phones.map(createHandle), addPhone];
}
