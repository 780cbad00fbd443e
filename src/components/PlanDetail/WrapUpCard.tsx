import {StyleSheet, View} from 'react-native';
import {usePlanRole} from '../../hooks/usePlanRole';
import {useTranslation} from '../../hooks/useTranslation';
import {
  CATEGORY_EMOJI,
  MaxFontScaleContext,
  PINNED_MAX_FONT_SCALE,
  SPACING,
  useTheme,
} from '../../theme';
import type {StoredPlan} from '../../types/StoredPlan';
import KeepGroup from '../Groups/KeepGroup';
import AppText from '../shared/AppText';
import Card from '../shared/Card';
import StatusPill from '../shared/StatusPill';
import AttendeeTiles from './AttendeeTiles';
import PlanBanner from './PlanBanner';

interface WrapUpCardProps {
  plan: StoredPlan;
}

export default function WrapUpCard({plan}: WrapUpCardProps): React.JSX.Element {
  const {t} = useTranslation();
  const role = usePlanRole(plan);
  const pillStyle = {backgroundColor: useTheme().colors.card};
  return (
    <Card isPadded={false}>
      <PlanBanner plan={plan} />
      <View style={styles.pills}>
        <MaxFontScaleContext value={PINNED_MAX_FONT_SCALE}>
          <StatusPill
            label={t(`category.${plan.category}`)}
            emoji={CATEGORY_EMOJI[plan.category]}
            style={pillStyle}
          />
          <StatusPill label={t('planStatus.ended')} style={pillStyle} />
        </MaxFontScaleContext>
      </View>
      <View style={styles.text}>
        <AppText variant="wordmark" isCentered>
          {t(role === 'host' ? 'wrapUp.hostTitle' : 'wrapUp.attendeeTitle')}
        </AppText>
        <AppText role="heading" variant="row" isCentered>
          {plan.pitch || t('planDetail.removedPitch')}
        </AppText>
        <AppText variant="secondary" isCentered>
          {t('wrapUp.joinedCount', {goingCount: plan.goingCount})}
        </AppText>
      </View>
      <AttendeeTiles plan={plan} />
      <KeepGroup plan={plan} />
    </Card>
  );
}

const styles = StyleSheet.create({
  pills: {position: 'absolute', top: 10, left: 10, flexDirection: 'row', gap: 6},
  text: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.gutter,
    paddingTop: 14,
    paddingBottom: SPACING.xs,
  },
});
