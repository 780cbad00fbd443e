import {faClockRotateLeft} from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import {faFlag} from '@fortawesome/free-solid-svg-icons/faFlag';
import {faRightFromBracket} from '@fortawesome/free-solid-svg-icons/faRightFromBracket';
import {faTrash} from '@fortawesome/free-solid-svg-icons/faTrash';
import {StyleSheet} from 'react-native';
import {useSheet} from '../../hooks/useSheet';
import {useTranslation} from '../../hooks/useTranslation';
import {useCurrentUser} from '../../hooks/useUsers';
import type {ScreenProps} from '../../navigation/routes';
import {SPACING} from '../../theme';
import Badge from '../shared/Badge';
import ListGroup from '../shared/ListGroup';
import ListRow from '../shared/ListRow';
import Screen from '../shared/Screen';
import SectionLabel from '../shared/SectionLabel';
import StackHeader from '../shared/StackHeader';
import AppSection from './AppSection';
import DeleteAccountSheet from './DeleteAccountSheet';
import NotificationSection from './NotificationSection';
import PrivacySection from './PrivacySection';
import SignOutSheet from './SignOutSheet';

export default function SettingsScreen({navigation}: ScreenProps<'Settings'>): React.JSX.Element {
  const {t} = useTranslation();
  const {email, isModerator, waitingReportCount} = useCurrentUser();
  const signOutSheet = useSheet();
  const deletionSheet = useSheet();
  return (
    <Screen
      isScrollable
      header={<StackHeader title={t('settings.title')} />}
      contentStyle={styles.content}>
      {isModerator && (
        <>
          <SectionLabel label={t('moderation.title')} />
          <ListGroup>
            <ListRow
              icon={faFlag}
              title={t('moderation.queueTitle')}
              aria-label={
                waitingReportCount > 0
                  ? t('moderation.waitingLabel', {
                      label: t('moderation.queueTitle'),
                      count: waitingReportCount,
                    })
                  : undefined
              }
              trailing={<Badge count={waitingReportCount} />}
              onPress={() => navigation.navigate('ModerationQueue')}
            />
            <ListRow
              icon={faClockRotateLeft}
              title={t('moderation.logTitle')}
              onPress={() => navigation.navigate('ModerationLog')}
            />
          </ListGroup>
        </>
      )}
      <NotificationSection />
      <PrivacySection />
      <AppSection />
      <SectionLabel label={t('settings.account')} />
      <ListGroup>
        <ListRow
          icon={faRightFromBracket}
          title={t('settings.signOut')}
          subtitle={email}
          hasChevron={false}
          onPress={signOutSheet.open}
        />
        <ListRow
          icon={faTrash}
          title={t('deleteAccount.action')}
          isDestructive
          hasChevron={false}
          onPress={deletionSheet.open}
        />
      </ListGroup>
      <SignOutSheet {...signOutSheet.props} />
      <DeleteAccountSheet {...deletionSheet.props} />
    </Screen>
  );
}

const styles = StyleSheet.create({content: {paddingBottom: SPACING.lg}});
