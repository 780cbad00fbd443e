import {useMemo} from 'react';
import {FormatterContext} from '../../hooks/useFormatter';
import {useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {selectDeviceLocale} from '../../store/device/selectors';
import Formatter from '../../utils/Formatter';

interface FormatterProviderProps {
  children: React.ReactNode;
}

/** Shares one formatter, so that each row does not subscribe to the locale. */
export default function FormatterProvider({children}: FormatterProviderProps): React.JSX.Element {
  const {t, i18n} = useTranslation();
  const deviceLocale = useAppSelector(selectDeviceLocale);
  const formatter = useMemo(
    () => new Formatter(t, i18n.language, deviceLocale),
    [t, i18n.language, deviceLocale],
  );
  return <FormatterContext value={formatter}>{children}</FormatterContext>;
}
