import {faSeedling} from '@fortawesome/free-solid-svg-icons/faSeedling';
import type {TrustSignals} from '@nowish/contract';
import {StyleSheet, View} from 'react-native';
import {useFormatter} from '../../hooks/useFormatter';
import {useTranslation} from '../../hooks/useTranslation';
import {SPACING} from '../../theme';
import AppText from '../shared/AppText';
import Icon from '../shared/Icon';

interface TrustLineProps {
  signals: TrustSignals;
}

export default function TrustLine({
  signals: {sharedPlanCount, hostedCount, attendedCount, joinedMonth},
}: TrustLineProps): React.JSX.Element {
  const {t} = useTranslation();
  const formatter = useFormatter();

  function formatHistory(): string {
    if (sharedPlanCount > 0) return t('profile.sharedPlans', {count: sharedPlanCount});
    const month = formatter.formatMonth(joinedMonth);
    return hostedCount > 0
      ? t('trust.hosted', {count: hostedCount, month})
      : t('trust.joined', {count: attendedCount, month});
  }

  if (hostedCount + attendedCount > 0)
    return <AppText variant="secondary">{formatHistory()}</AppText>;
  return (
    <View style={styles.row}>
      <Icon icon={faSeedling} size={12} color="accentText" />
      <AppText variant="chip" color="accentText" style={styles.label}>
        {t('profile.newHere')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
  label: {flexShrink: 1},
});
