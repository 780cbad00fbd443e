import {faEnvelope} from '@fortawesome/free-solid-svg-icons/faEnvelope';
import {zodResolver} from '@hookform/resolvers/zod';
import {authStartSchema} from '@nowish/contract';
import {useForm} from 'react-hook-form';
import {Keyboard} from 'react-native';
import {useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import type {ScreenProps} from '../../navigation/routes';
import {selectCurrentUser, selectIsSessionExpired} from '../../store/session/selectors';
import Button from '../shared/Button';
import FailureNotice from '../shared/FailureNotice';
import FormTextField from '../shared/FormTextField';
import Screen from '../shared/Screen';
import ScreenHeader from '../shared/ScreenHeader';
import LegalNotice from '../Welcome/LegalNotice';
import StepHeading from '../Welcome/StepHeading';
import {useCodeRequest} from './useCodeRequest';

const resolver = zodResolver(authStartSchema.pick({email: true}));

export default function EmailEntryScreen({
  navigation,
  route,
}: ScreenProps<'EmailEntry'>): React.JSX.Element {
  const {t} = useTranslation();
  const {intent} = route.params;
  const isResuming = useAppSelector(selectIsSessionExpired) && intent === 'signIn';
  const previousUser = useAppSelector(selectCurrentUser);
  const authStart = useCodeRequest({failureDisplay: 'inline'});
  const {control, handleSubmit} = useForm({
    resolver,
    defaultValues: {email: isResuming && previousUser ? previousUser.email : ''},
  });

  function submitEmail(): void {
    void handleSubmit(({email}) => {
      // The next screen's KeyboardAvoidingView would not account for a keyboard that stays open.
      Keyboard.dismiss();
      authStart.run(
        {email, intent},
        {
          onSuccess({challengeId}) {
            if (navigation.isFocused())
              navigation.navigate('CodeEntry', {email, intent, challengeId});
          },
        },
      );
    })();
  }

  return (
    <Screen
      surface="card"
      isScrollable
      isPadded
      hasFooterBorder={false}
      header={<ScreenHeader onBack={() => navigation.goBack()} />}
      footer={
        <>
          <FailureNotice failure={authStart.failure} onRetry={submitEmail} />
          <Button label={t('auth.sendCode')} isBusy={authStart.isPending} onPress={submitEmail} />
        </>
      }>
      <StepHeading title={t(`auth.title.${intent}`)}>
        {t(isResuming ? 'auth.sessionExpired' : 'auth.emailIntro')}
      </StepHeading>
      <FormTextField
        control={control}
        name="email"
        label={t('auth.emailLabel')}
        placeholder={t('auth.emailPlaceholder')}
        hint={t('auth.emailHint')}
        icon={faEnvelope}
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
        submitBehavior="submit"
        onSubmitEditing={submitEmail}
      />
      {intent === 'signUp' && <LegalNotice />}
    </Screen>
  );
}
