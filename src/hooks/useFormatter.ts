import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {selectDeviceLocale} from '../store/device/selectors';
import Formatter from '../utils/Formatter';
import {useAppSelector} from './useStore';

export function useFormatter(): Formatter {
  const {t, i18n} = useTranslation();
  const deviceLocale = useAppSelector(selectDeviceLocale);
  return useMemo(
    () => new Formatter(t, i18n.language, deviceLocale),
    [t, i18n.language, deviceLocale],
  );
}
