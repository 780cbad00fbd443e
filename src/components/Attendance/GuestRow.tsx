import {StyleSheet, View} from 'react-native';
import {useTranslation} from '../../hooks/useTranslation';
import {SPACING} from '../../theme';
import AppText from '../shared/AppText';
import GuestStepper from './GuestStepper';

interface GuestRowProps {
  value: number;
  maxValue: number;
  onChange: (guestCount: number) => void;
}

/** Chooses the guests of someone who is about to join or ask. */
export default function GuestRow(props: GuestRowProps): React.JSX.Element {
  const {t} = useTranslation();
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <AppText variant="row">{t('guests.question')}</AppText>
        <AppText variant="secondary">{t('guests.limit', {count: props.maxValue})}</AppText>
      </View>
      <GuestStepper label={t('guests.title')} {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  text: {flex: 1},
});
