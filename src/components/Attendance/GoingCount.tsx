import type {PlanFacts} from '@nowish/contract';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {useIsPlanLive} from '../../hooks/useIsPlanLive';
import {SPACING} from '../../theme';
import AppText from '../shared/AppText';

interface GoingCountProps {
  plan: PlanFacts;
  /** `card` stacks the count and the capacity; `detail` sets them on one line. */
  variant?: 'card' | 'detail';
  isMuted?: boolean;
  style?: StyleProp<ViewStyle>;
}

export default function GoingCount({
  plan,
  variant = 'card',
  isMuted = false,
  style,
}: GoingCountProps): React.JSX.Element {
  const {t} = useTranslation();
  const isLive = useIsPlanLive(plan);
  const isDetail = variant === 'detail';

  function formatCapacity(capacity: number): string {
    const count = capacity - plan.goingCount;
    return count > 0 ? t('attendance.spotsLeft', {count, capacity}) : t('attendance.full');
  }

  return (
    <View style={[styles.container, isDetail && styles.inline, style]}>
      <AppText variant={isDetail ? 'row' : 'chip'} color={isMuted ? 'secondary' : 'text'}>
        {t('attendance.goingCount', {count: plan.goingCount})}
      </AppText>
      {isLive && plan.capacity !== null && (
        <AppText variant={isDetail ? 'secondary' : 'caption'}>
          {formatCapacity(plan.capacity)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flexShrink: 1},
  inline: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm},
});
