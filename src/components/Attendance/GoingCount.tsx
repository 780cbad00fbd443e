import {faUserGroup} from '@fortawesome/free-solid-svg-icons/faUserGroup';
import {hasRemainingCapacity} from '@nowish/contract';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {useIsPlanLive} from '../../hooks/useIsPlanLive';
import {useTranslation} from '../../hooks/useTranslation';
import {SPACING} from '../../theme';
import type {StoredPlan} from '../../types/StoredPlan';
import AppText from '../shared/AppText';
import Icon, {type IconDefinition} from '../shared/Icon';
import {AUDIENCE_ICONS} from './audienceIcons';
import {formatSpotsLeft} from './formatSpotsLeft';
import MinimumLabel from './MinimumLabel';

interface GoingCountProps {
  plan: StoredPlan;
  /**
   * `detail` sets the count and the capacity on one line. `card` has the count and the minimum above
   * the group, the audience or the capacity.
   */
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
  const spotsLeft = isLive ? formatSpotsLeft(plan, t) : null;
  const count = (
    <AppText
      variant={variant === 'detail' ? 'button' : 'strongCaption'}
      color={isMuted ? 'secondary' : 'text'}>
      {t('attendance.goingCount', {count: plan.goingCount})}
    </AppText>
  );

  function getSubtitle(): {icon?: IconDefinition; text: string | null} {
    if (!hasRemainingCapacity(plan)) return {text: spotsLeft};
    if (plan.groupName) return {icon: faUserGroup, text: plan.groupName};
    if (plan.audience === 'public') return {text: spotsLeft};
    return {icon: AUDIENCE_ICONS[plan.audience], text: t(`audience.label.${plan.audience}`)};
  }

  if (variant === 'detail')
    return (
      <View style={[styles.shrinking, styles.inline, style]}>
        {count}
        {spotsLeft !== null && (
          <AppText variant="secondary" style={styles.shrinking}>
            {spotsLeft}
          </AppText>
        )}
      </View>
    );
  const {icon, text} = getSubtitle();
  return (
    <View style={[styles.shrinking, style]}>
      <AppText variant="strongCaption" color="secondary">
        {count}
        {isLive && plan.minimumCount !== null && (
          <>
            {' · '}
            <MinimumLabel plan={plan} isMuted={isMuted} />
          </>
        )}
      </AppText>
      {text !== null && (
        <View style={styles.subtitle}>
          {icon && <Icon icon={icon} size={11} color="secondary" />}
          <AppText variant="caption" numberOfLines={1} style={styles.shrinking}>
            {text}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  shrinking: {flexShrink: 1},
  inline: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm},
  subtitle: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
});
