import type {i18n as I18n} from 'i18next';
import {I18nextProvider, useTranslation} from 'react-i18next';
import {TranslationContext} from '../../hooks/useTranslation';

interface TranslationProviderProps {
  i18n: I18n;
  children: React.ReactNode;
}

export default function TranslationProvider({
  i18n,
  children,
}: TranslationProviderProps): React.JSX.Element {
  const translation = useTranslation('translation', {i18n});
  return (
    <I18nextProvider i18n={i18n}>
      <TranslationContext value={translation}>{children}</TranslationContext>
    </I18nextProvider>
  );
}
