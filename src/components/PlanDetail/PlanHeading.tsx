import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useIsPlanLive} from '../../hooks/useIsPlanLive';
import {usePlanRole} from '../../hooks/usePlanRole';
import {useAppSelector} from '../../hooks/useStore';
import {selectIsOffline} from '../../store/connectivity/selectors';
import {CATEGORY_EMOJI, SPACING} from '../../theme';
import type {StoredPlan} from '../../types/StoredPlan';
import CountdownPill from '../PlanCard/CountdownPill';
import AppText from '../shared/AppText';
import StatusPill from '../shared/StatusPill';

interface PlanHeadingProps {
  plan: StoredPlan;
}

/** A longer pitch is set smaller, so that the time and place stay near the top. */
const MAX_HEADING_LENGTH = 70;

export default function PlanHeading({plan}: PlanHeadingProps): React.JSX.Element {
  const {t} = useTranslation();
  const role = usePlanRole(plan);
  const isLive = useIsPlanLive(plan);
  const isOffline = useAppSelector(selectIsOffline);
  return (
    <View style={styles.container}>
      <View style={styles.pills}>
        <StatusPill label={t(`category.${plan.category}`)} emoji={CATEGORY_EMOJI[plan.category]} />
        <CountdownPill plan={plan} isMuted={isOffline} />
        {isLive && plan.rsvpState === 'going' && (
          <StatusPill
            tone={isOffline ? 'muted' : 'accent'}
            label={t(role === 'host' ? 'planDetail.youAreHosting' : 'planDetail.youAreGoing')}
          />
        )}
      </View>
      <AppText
        role="heading"
        variant={plan.pitch.length > MAX_HEADING_LENGTH ? 'cardTitle' : 'heading'}
        maxFontSizeMultiplier={1.5}
        color={isLive && !isOffline ? 'text' : 'secondary'}
        selectable>
        {plan.pitch || t('planDetail.removedPitch')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: SPACING.sm},
  pills: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
});
