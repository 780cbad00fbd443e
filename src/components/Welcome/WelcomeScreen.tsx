import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import type {ScreenProps} from '../../navigation/routes';
import {SPACING} from '../../theme';
import AppText from '../shared/AppText';
import Button from '../shared/Button';
import ErrorNotice from '../shared/ErrorNotice';
import Screen from '../shared/Screen';
import InvitationHeading from './InvitationHeading';
import LegalNotice from './LegalNotice';
import {usePendingInvitation} from './usePendingInvitation';
import WelcomeIllustration from './WelcomeIllustration';
import Wordmark from './Wordmark';

const MIN_HEIGHT_FOR_ILLUSTRATION = 640;

export default function WelcomeScreen({navigation}: ScreenProps<'Welcome'>): React.JSX.Element {
  const {t} = useTranslation();
  const {height, fontScale} = useWindowDimensions();
  const invitation = usePendingInvitation();
  const accountClosedMessage = useAppSelector(state => state.signIn.accountClosedMessage);
  return (
    <Screen surface="card" isScrollable isPadded contentStyle={styles.content}>
      <Wordmark />
      {accountClosedMessage !== null && <ErrorNotice message={accountClosedMessage} />}
      {height / fontScale >= MIN_HEIGHT_FOR_ILLUSTRATION && <WelcomeIllustration />}
      <View style={styles.introduction}>
        {invitation ? (
          <InvitationHeading {...invitation} />
        ) : (
          <>
            <AppText role="heading" variant="headline" isCentered>
              {t('welcome.headline')}
            </AppText>
            <AppText color="secondary" isCentered>
              {t('welcome.purpose')}
            </AppText>
          </>
        )}
      </View>
      <View style={styles.actions}>
        <Button
          label={t('welcome.signUp')}
          onPress={() => navigation.navigate('EmailEntry', {intent: 'signUp'})}
        />
        <Button
          label={t('welcome.signIn')}
          variant="outlined"
          onPress={() => navigation.navigate('EmailEntry', {intent: 'signIn'})}
        />
        <LegalNotice />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {justifyContent: 'space-between', paddingTop: SPACING.gutter, paddingBottom: SPACING.md},
  introduction: {maxWidth: 320, alignSelf: 'center', gap: SPACING.sm, paddingVertical: SPACING.sm},
  actions: {gap: SPACING.md},
});
