import {StyleSheet, View} from 'react-native';
import {useIsPlanLive} from '../../hooks/useIsPlanLive';
import {usePlanRole} from '../../hooks/usePlanRole';
import {useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {selectIsOffline} from '../../store/connectivity/selectors';
import {CATEGORY_EMOJI, SPACING} from '../../theme';
import type {StoredPlan} from '../../types/StoredPlan';
import {AUDIENCE_ICONS} from '../Attendance/audienceIcons';
import CountdownPill from '../PlanCard/CountdownPill';
import AppText from '../shared/AppText';
import Hint from '../shared/Hint';
import StatusPill from '../shared/StatusPill';
import CoverPhoto from './CoverPhoto';

interface PlanHeadingProps {
  plan: StoredPlan;
  /** Shows the cover beside the pitch. */
  hasThumbnail?: boolean;
}

/** A longer pitch is set smaller, so that the time and place stay near the top. */
const MAX_HEADING_LENGTH = 70;
const ROLE_LABEL_KEYS = {
  host: 'planDetail.youAreHosting',
  attendee: 'planDetail.youAreGoing',
  nonMember: 'planDetail.youAreInvited',
} as const;

export default function PlanHeading({
  plan,
  hasThumbnail = false,
}: PlanHeadingProps): React.JSX.Element {
  const {t} = useTranslation();
  const role = usePlanRole(plan);
  const isLive = useIsPlanLive(plan);
  const isOffline = useAppSelector(selectIsOffline);
  const audienceLabel = t(`audience.label.${plan.audience}`);
  const attributes = [
    audienceLabel,
    plan.groupName,
    plan.isWeekly && t('planDetail.weekly'),
  ].filter(Boolean);
  const hasRolePill = isLive && (role !== 'nonMember' || plan.isInvited);
  const isPrivate = plan.audience !== 'public';
  const hasAttributeLine = attributes.length > 1 || (isPrivate && hasRolePill);
  return (
    <View style={styles.container}>
      <View style={styles.pills}>
        <StatusPill label={t(`category.${plan.category}`)} emoji={CATEGORY_EMOJI[plan.category]} />
        <CountdownPill plan={plan} isMuted={isOffline} isExact />
        {isPrivate && !hasAttributeLine && (
          <StatusPill icon={AUDIENCE_ICONS[plan.audience]} label={audienceLabel} />
        )}
        {hasRolePill && (
          <StatusPill tone={isOffline ? 'muted' : 'accent'} label={t(ROLE_LABEL_KEYS[role])} />
        )}
      </View>
      <View style={styles.row}>
        <View style={styles.text}>
          <AppText
            role="heading"
            variant={plan.pitch.length > MAX_HEADING_LENGTH ? 'cardTitle' : 'heading'}
            maxFontSizeMultiplier={1.5}
            color={isLive && !isOffline ? 'text' : 'secondary'}
            selectable>
            {plan.pitch || t('planDetail.removedPitch')}
          </AppText>
          {hasAttributeLine && (
            <Hint icon={AUDIENCE_ICONS[plan.audience]} text={attributes.join(' · ')} />
          )}
        </View>
        {hasThumbnail && plan.coverUrl !== null && <CoverPhoto uri={plan.coverUrl} isThumbnail />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: SPACING.sm},
  pills: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
  row: {flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md},
  text: {flex: 1, gap: 2},
});
