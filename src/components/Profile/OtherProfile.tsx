import {faBan} from '@fortawesome/free-solid-svg-icons/faBan';
import {faFlag} from '@fortawesome/free-solid-svg-icons/faFlag';
import {faUserSlash} from '@fortawesome/free-solid-svg-icons/faUserSlash';
import type {Profile} from '@nowish/contract';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import type {Query} from '../../hooks/useQuery';
import {useSheet} from '../../hooks/useSheet';
import {useAppDispatch} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {useUser} from '../../hooks/useUsers';
import {userReportOpened} from '../../store/report/slice';
import {SIZES, SPACING, useThemedStyles, type Theme} from '../../theme';
import BlockSheet from '../Moderation/BlockSheet';
import ReportButton from '../Moderation/ReportButton';
import AppText from '../shared/AppText';
import Button from '../shared/Button';
import Card from '../shared/Card';
import EmptyState from '../shared/EmptyState';
import Screen from '../shared/Screen';
import SectionLabel from '../shared/SectionLabel';
import StackHeader from '../shared/StackHeader';
import ProfileIdentity from './ProfileIdentity';
import ProfilePlanList from './ProfilePlanList';
import ProfileStats from './ProfileStats';

interface OtherProfileProps {
  userId: string;
  query: Query<Profile>;
}

export default function OtherProfile({userId, query}: OtherProfileProps): React.JSX.Element {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const navigation = useAppNavigation();
  const user = useUser(userId);
  const blockSheet = useSheet();
  const dispatch = useAppDispatch();
  const profile = query.result;
  // A refetch clears the failure, which must not reveal the stored name and photo again.
  const [isUnavailable, setIsUnavailable] = useState(false);
  if (!isUnavailable && query.failure?.code === 'NOT_FOUND') setIsUnavailable(true);
  if (isUnavailable && profile) setIsUnavailable(false);
  const closeProfile = (): void => navigation.goBack();

  return (
    <Screen isScrollable isPadded header={<StackHeader />}>
      {isUnavailable ? (
        <EmptyState
          icon={faUserSlash}
          tone="muted"
          title={t('profile.unavailableTitle')}
          message={t('profile.unavailableMessage')}
          action={{label: t('profile.findPlan'), onPress: () => navigation.popToTop()}}>
          <ReportButton targetType="user" targetId={userId} />
        </EmptyState>
      ) : (
        <>
          <ProfileIdentity
            user={user}
            bio={profile?.bio}
            sharedPlanCount={profile?.sharedPlanCount}
          />
          <ProfileStats query={query} />
          <View style={styles.plans}>
            {profile && (
              <>
                <SectionLabel label={t('profile.upcomingPlans')} isPadded={false} />
                <ProfilePlanList planIds={profile.upcomingPlans.map(({id}) => id)} />
              </>
            )}
            {profile?.upcomingPlans.length === 0 && (
              <Card>
                <AppText color="secondary" isCentered>
                  {t('profile.noUpcomingPlans', {name: profile.displayName})}
                </AppText>
              </Card>
            )}
          </View>
          {user && (
            <View style={styles.safetyActions}>
              <Button
                label={t('block.action')}
                icon={faBan}
                variant="secondaryText"
                onPress={blockSheet.open}
              />
              <View style={styles.separator} />
              <Button
                label={t('report.action')}
                icon={faFlag}
                variant="secondaryText"
                onPress={() => dispatch(userReportOpened(user))}
              />
            </View>
          )}
        </>
      )}
      {user && <BlockSheet {...blockSheet.props} user={user} onBlocked={closeProfile} />}
    </Screen>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    plans: {flexGrow: 1, gap: SPACING.sm, paddingTop: SPACING.xs},
    safetyActions: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'center',
      columnGap: SPACING.lg,
    },
    separator: {width: SIZES.hairline, height: 20, backgroundColor: colors.border},
  });
