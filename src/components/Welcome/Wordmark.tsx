import {StyleSheet, View} from 'react-native';
import {useTranslation} from '../../hooks/useTranslation';
import {SPACING} from '../../theme';
import AppText from '../shared/AppText';
import Logo from './Logo';

export default function Wordmark(): React.JSX.Element {
  const {t} = useTranslation();
  return (
    <View style={styles.row}>
      <Logo />
      <AppText variant="wordmark">{t('welcome.appName')}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.md},
});
