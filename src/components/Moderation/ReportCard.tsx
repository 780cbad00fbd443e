import {faFlag} from '@fortawesome/free-solid-svg-icons/faFlag';
import type {Report, ReportAction, UserName} from '@nowish/contract';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useFormatter} from '../../hooks/useFormatter';
import {useAppSelector} from '../../hooks/useStore';
import {selectCurrentMinuteMs} from '../../store/device/selectors';
import {SPACING} from '../../theme';
import AppText from '../shared/AppText';
import Avatar from '../shared/Avatar';
import Button from '../shared/Button';
import ButtonRow from '../shared/ButtonRow';
import Card from '../shared/Card';
import StatusPill from '../shared/StatusPill';
import Touchable from '../shared/Touchable';
import ReportSnapshot from './ReportSnapshot';

interface ReportCardProps {
  report: Report;
  onAction: (action: ReportAction) => void;
}

export default function ReportCard({report, onAction}: ReportCardProps): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const nowMs = useAppSelector(selectCurrentMinuteMs);
  const {targetUser, reporter} = report;
  const openProfile = (user: UserName | null): void => {
    if (user) navigation.push('Profile', {userId: user.id});
  };
  const renderAction = (action: ReportAction): React.JSX.Element => (
    <Button
      label={t(`moderation.actions.${action}.label`)}
      variant={action === 'dismiss' ? 'outlined' : 'dangerOutlined'}
      size="small"
      onPress={() => onAction(action)}
    />
  );
  return (
    <Card role="article" style={styles.card}>
      <Touchable
        disabled={!targetUser}
        onPress={() => openProfile(targetUser)}
        style={styles.header}>
        <Avatar user={targetUser && {...targetUser, photoUrl: null}} />
        <View style={styles.titles}>
          <AppText variant="row">{targetUser?.displayName ?? t('common.deletedUser')}</AppText>
          <View style={styles.details}>
            <StatusPill label={t(`moderation.targetType.${report.targetType}`)} icon={faFlag} />
            <AppText variant="secondary">
              {formatter.formatTimestamp(Date.parse(report.createdAt), nowMs)}
            </AppText>
          </View>
        </View>
      </Touchable>
      <ReportSnapshot entries={report.snapshot} />
      <View>
        <AppText variant="secondary" onPress={() => openProfile(reporter)}>
          {t('moderation.reportedBy', {name: reporter?.displayName ?? t('common.deletedUser')})}
        </AppText>
        <AppText variant="row" selectable>
          {report.reason}
        </AppText>
      </View>
      <ButtonRow>
        {targetUser && renderAction('remove_content')}
        {targetUser && renderAction('suspend')}
        {renderAction('dismiss')}
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.md, marginHorizontal: SPACING.md, marginVertical: 6},
  header: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  titles: {flex: 1, gap: 2},
  details: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm},
});
