import {ActivityIndicator} from 'react-native';
import {useTranslation} from '../../hooks/useTranslation';
import {useTheme} from '../../theme';

export default function Spinner(): React.JSX.Element {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return <ActivityIndicator aria-label={t('common.loading')} color={colors.accentText} />;
}
