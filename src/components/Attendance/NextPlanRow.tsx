import {faComment} from '@fortawesome/free-solid-svg-icons/faComment';
import {StyleSheet, View} from 'react-native';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {usePlanStatusLabel} from '../../hooks/usePlanStatus';
import {useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {selectNextPlan} from '../../store/explore/timeSelectors';
import {CATEGORY_EMOJI, SIZES, SPACING, useThemedStyles, type Theme} from '../../theme';
import type {StoredPlan} from '../../types/StoredPlan';
import AppText from '../shared/AppText';
import IconButton from '../shared/IconButton';
import IconTile from '../shared/IconTile';
import Touchable from '../shared/Touchable';
import DirectionsButton from './DirectionsButton';

function Countdown({plan}: {plan: StoredPlan}): React.JSX.Element {
  return (
    <AppText variant="chip" color="accentText">
      {usePlanStatusLabel(plan)}
    </AppText>
  );
}

/** Empty unless one of the user's plans is under way or about to start. */
export default function NextPlanRow(): React.JSX.Element | null {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const navigation = useAppNavigation();
  const plan = useAppSelector(selectNextPlan);
  if (!plan) return null;
  return (
    <View role="group" aria-label={t('attendance.nextPlan')} style={styles.row}>
      <Touchable
        onPress={() => navigation.navigate('PlanDetail', {planId: plan.id})}
        style={styles.summary}>
        <IconTile icon={CATEGORY_EMOJI[plan.category]} />
        <View style={styles.text}>
          <AppText variant="chip" numberOfLines={1}>
            {plan.pitch}
          </AppText>
          <AppText variant="secondary" numberOfLines={1}>
            <Countdown plan={plan} />
            {` · ${plan.place.name}`}
          </AppText>
        </View>
      </Touchable>
      <DirectionsButton place={plan.place} isIconOnly />
      <IconButton
        icon={faComment}
        label={t('attendance.openChat')}
        color="accentText"
        onPress={() => navigation.navigate('Chat', {planId: plan.id})}
      />
    </View>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: SPACING.md,
      paddingRight: SPACING.sm,
      paddingVertical: SPACING.xs,
      borderBottomWidth: SIZES.hairline,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    summary: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10},
    text: {flex: 1},
  });
