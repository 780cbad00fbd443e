import {faFlag} from '@fortawesome/free-solid-svg-icons/faFlag';
import type {Report, UserName} from '@nowish/contract';
import {StyleSheet, View} from 'react-native';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useFormatter} from '../../hooks/useFormatter';
import {useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {selectCurrentMinuteMs} from '../../store/device/selectors';
import {SPACING} from '../../theme';
import AppText from '../shared/AppText';
import Avatar from '../shared/Avatar';
import StatusPill from '../shared/StatusPill';
import Touchable from '../shared/Touchable';
import WordFitText from '../shared/WordFitText';

interface ReportSummaryProps {
  report: Report;
  reasonLineCount?: number;
}

/** The margins of the screen and the card, and the avatar. */
const NAME_INSET = 118;

/** Who was reported, by whom, and why. */
export default function ReportSummary({
  report,
  reasonLineCount,
}: ReportSummaryProps): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const nowMs = useAppSelector(selectCurrentMinuteMs);
  const {targetUser, isTargetUserSuspended, reporter} = report;
  const openProfile = (user: UserName | null): void => {
    if (user) navigation.push('Profile', {userId: user.id});
  };
  return (
    <>
      <Touchable
        disabled={!targetUser || isTargetUserSuspended}
        onPress={() => openProfile(targetUser)}
        style={styles.header}>
        <Avatar
          user={targetUser && {...targetUser, photoUrl: null}}
          isMuted={isTargetUserSuspended}
        />
        <View style={styles.titles}>
          <WordFitText
            variant="row"
            text={targetUser?.displayName ?? t('common.deletedUser')}
            inset={NAME_INSET}
          />
          <View style={styles.details}>
            <StatusPill label={t(`moderation.targetType.${report.targetType}`)} icon={faFlag} />
            {isTargetUserSuspended && (
              <StatusPill label={t('moderation.suspended')} tone="danger" />
            )}
            {report.resolvedAt !== null && (
              <StatusPill label={t('moderation.resolved')} tone="accent" />
            )}
            <AppText variant="secondary">
              {formatter.formatTimestamp(Date.parse(report.createdAt), nowMs)}
            </AppText>
          </View>
        </View>
      </Touchable>
      <View>
        <AppText variant="secondary" onPress={() => openProfile(reporter)}>
          {t('moderation.reportedBy', {name: reporter?.displayName ?? t('common.deletedUser')})}
        </AppText>
        <AppText
          variant="row"
          selectable={reasonLineCount === undefined}
          numberOfLines={reasonLineCount}>
          {report.reason}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  titles: {flex: 1, gap: 2},
  details: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm},
});
