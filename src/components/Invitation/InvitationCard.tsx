import {faAlignLeft} from '@fortawesome/free-solid-svg-icons/faAlignLeft';
import {faClock} from '@fortawesome/free-solid-svg-icons/faClock';
import {faLocationDot} from '@fortawesome/free-solid-svg-icons/faLocationDot';
import {faUserGroup} from '@fortawesome/free-solid-svg-icons/faUserGroup';
import {getMissingCount, type Plan} from '@nowish/contract';
import {StyleSheet, View} from 'react-native';
import {useFormatter} from '../../hooks/useFormatter';
import {useIsPlanLive} from '../../hooks/useIsPlanLive';
import {usePlanStatusLabel} from '../../hooks/usePlanStatus';
import {useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {selectCurrentMinuteMs} from '../../store/device/selectors';
import {SPACING, useThemedStyles, type Theme} from '../../theme';
import {formatPlaceName} from '../../utils/formatPlaceName';
import {formatSpotsLeft} from '../Attendance/formatSpotsLeft';
import DetailRow from '../PlanDetail/DetailRow';
import PlanBanner from '../PlanDetail/PlanBanner';
import AppText from '../shared/AppText';
import Avatar from '../shared/Avatar';
import ListGroup from '../shared/ListGroup';

interface InvitationCardProps {
  plan: Plan;
}

const AVATAR_SIZE = 52;
/** A longer pitch is set smaller, so that the time and place stay in view. */
const MAX_HEADLINE_LENGTH = 60;

export default function InvitationCard({plan}: InvitationCardProps): React.JSX.Element {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const formatter = useFormatter();
  const nowMs = useAppSelector(selectCurrentMinuteMs);
  const isLive = useIsPlanLive(plan);
  const statusLabel = usePlanStatusLabel(plan);
  const missingCount = getMissingCount(plan) ?? 0;
  return (
    <ListGroup isInset>
      <View>
        <PlanBanner plan={plan} />
        <View style={styles.avatar}>
          <Avatar user={plan.host} size={AVATAR_SIZE} />
        </View>
        <View style={styles.heading}>
          <AppText variant="secondary" isCentered>
            {isLive && (
              <>
                <AppText variant="chip" color="accentText">
                  {t('planDetail.youAreInvited')}
                </AppText>
                {' · '}
              </>
            )}
            {t('planDetail.hostedBy', {name: plan.host?.displayName ?? t('common.deletedUser')})}
          </AppText>
          <AppText
            role="heading"
            variant={plan.pitch.length > MAX_HEADLINE_LENGTH ? 'cardTitle' : 'wordmark'}
            isCentered>
            {plan.pitch || t('planDetail.removedPitch')}
          </AppText>
        </View>
      </View>
      <DetailRow
        icon={faClock}
        title={formatter.formatPlanSchedule(plan, nowMs)}
        details={[statusLabel, plan.isWeekly && t('planDetail.weekly')]}
      />
      {plan.place.name !== '' && (
        <DetailRow
          icon={faLocationDot}
          title={formatPlaceName(plan, t)}
          details={[isLive && plan.accessLevel === 'summary' && t('invitation.placeHint')]}
        />
      )}
      {isLive && (
        <DetailRow
          icon={faUserGroup}
          title={t('attendance.goingCount', {count: plan.goingCount})}
          details={[
            missingCount > 0 && t('minimum.missingCount', {count: missingCount}),
            formatSpotsLeft(plan, t),
          ]}
        />
      )}
      {plan.details ? (
        <DetailRow icon={faAlignLeft} title={plan.details} titleVariant="body" />
      ) : null}
    </ListGroup>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    avatar: {
      alignSelf: 'center',
      marginTop: -AVATAR_SIZE / 2,
      padding: 3,
      borderRadius: AVATAR_SIZE,
      backgroundColor: colors.card,
    },
    heading: {gap: SPACING.xs, padding: SPACING.gutter, paddingTop: SPACING.xs},
  });
