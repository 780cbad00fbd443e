import {faEnvelope} from '@fortawesome/free-solid-svg-icons/faEnvelope';
import {LIMITS} from '@nowish/contract';
import {useState} from 'react';
import {Trans} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useCommand} from '../../hooks/useCommand';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import type {ScreenProps} from '../../navigation/routes';
import {api} from '../../store/requests/api';
import {selectCurrentUser} from '../../store/session/selectors';
import {signOutRequested} from '../../store/session/slice';
import {SPACING} from '../../theme';
import type {RequestFailure} from '../../types/RequestFailure';
import AppText from '../shared/AppText';
import Button from '../shared/Button';
import FailureNotice from '../shared/FailureNotice';
import FieldError from '../shared/FieldError';
import ListGroup from '../shared/ListGroup';
import ListRow from '../shared/ListRow';
import Screen from '../shared/Screen';
import ScreenHeader from '../shared/ScreenHeader';
import Spinner from '../shared/Spinner';
import LegalNotice from '../Welcome/LegalNotice';
import StepHeading from '../Welcome/StepHeading';
import CodeInput from './CodeInput';
import ResendRow from './ResendRow';

export default function CodeEntryScreen({
  navigation,
  route,
}: ScreenProps<'CodeEntry'>): React.JSX.Element {
  const {t} = useTranslation();
  const {email, intent, challengeId} = route.params;
  const dispatch = useAppDispatch();
  const previousUser = useAppSelector(selectCurrentUser);
  const verification = useCommand(api.verifyAuth, {failureDisplay: 'inline'});
  const [code, setCode] = useState('');
  const [failure, setFailure] = useState<RequestFailure>();
  const [isAccountMissing, setIsAccountMissing] = useState(false);
  useAnnouncement(isAccountMissing ? t('auth.noAccountTitle') : undefined);

  function handleFailure(nextFailure: RequestFailure): void {
    if (nextFailure.code === 'ACCOUNT_NOT_FOUND') {
      // The account of the expired session has been deleted since.
      if (previousUser && nextFailure.email === previousUser.email) dispatch(signOutRequested());
      return setIsAccountMissing(true);
    }
    setFailure(nextFailure);
    if (nextFailure.code !== 'CODE_INVALID') return;
    setCode('');
    setIsAccountMissing(false);
  }

  function verifyCode(completeCode: string): void {
    setFailure(undefined);
    verification.run(
      {challengeId, code: completeCode, intent: isAccountMissing ? 'signUp' : intent},
      {onFailure: handleFailure},
    );
  }

  function changeCode(nextCode: string): void {
    if (verification.isPending || nextCode === code) return;
    setCode(nextCode);
    setFailure(undefined);
    if (nextCode.length === LIMITS.signInCode.length) verifyCode(nextCode);
  }

  function replaceChallenge(nextChallengeId: string): void {
    navigation.setParams({challengeId: nextChallengeId});
    setCode('');
    setFailure(undefined);
  }

  const isCodeInvalid = failure?.code === 'CODE_INVALID';
  return (
    <Screen
      surface="card"
      isScrollable
      isPadded
      header={<ScreenHeader onBack={() => navigation.goBack()} />}>
      <StepHeading title={t(isAccountMissing ? 'auth.noAccountTitle' : 'auth.codeTitle')}>
        <Trans
          i18nKey={isAccountMissing ? 'auth.noAccountIntro' : 'auth.codeIntro'}
          components={{address: <AppText variant="row">{email}</AppText>}}
        />
      </StepHeading>
      {isAccountMissing ? (
        <>
          <Button
            label={t('auth.createAccount')}
            isBusy={verification.isPending}
            onPress={() => verifyCode(code)}
          />
          <LegalNotice />
        </>
      ) : (
        <>
          <CodeInput code={code} isInvalid={isCodeInvalid} onChange={changeCode} />
          {isCodeInvalid ? (
            <FieldError message={failure.message} />
          ) : (
            <View style={styles.status}>
              {verification.isPending && <Spinner />}
              <AppText variant="secondary" style={styles.statusText}>
                {t(verification.isPending ? 'auth.verifying' : 'auth.codeHint')}
              </AppText>
            </View>
          )}
        </>
      )}
      {!isCodeInvalid && <FailureNotice failure={failure} onRetry={() => verifyCode(code)} />}
      <ListGroup isInset style={styles.alternatives}>
        {!isAccountMissing && (
          <ResendRow email={email} intent={intent} onResent={replaceChallenge} />
        )}
        <ListRow
          icon={faEnvelope}
          title={t('auth.changeEmail')}
          onPress={() => navigation.goBack()}
        />
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  status: {minHeight: 20, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  statusText: {flex: 1},
  alternatives: {marginTop: SPACING.sm},
});
