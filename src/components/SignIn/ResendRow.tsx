import {faRotateRight} from '@fortawesome/free-solid-svg-icons/faRotateRight';
import {LIMITS, SECOND_MS, type AuthStart} from '@nowish/contract';
import {useState} from 'react';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {selectNowMs} from '../../store/device/selectors';
import {noticeShown} from '../../store/notices/slice';
import ListRow from '../shared/ListRow';
import Spinner from '../shared/Spinner';
import {useCodeRequest} from './useCodeRequest';

interface ResendRowProps extends AuthStart {
  onResent: (challengeId: string) => void;
}

export default function ResendRow({email, intent, onResent}: ResendRowProps): React.JSX.Element {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const resend = useCodeRequest({scope: 'resend'});
  const nowMs = useAppSelector(selectNowMs);
  const [sentAtMs, setSentAtMs] = useState(nowMs);
  // The first response can move nowMs backwards, when it corrects the device's clock.
  const elapsedSeconds = Math.round(Math.abs(nowMs - sentAtMs) / SECOND_MS);
  const remainingSeconds = LIMITS.signInCode.resendDelaySeconds - elapsedSeconds;

  function resendCode(): void {
    resend.run(
      {email, intent},
      {
        onSuccess({challengeId}) {
          setSentAtMs(nowMs);
          onResent(challengeId);
          dispatch(noticeShown({message: t('auth.codeResent')}));
        },
      },
    );
  }

  return (
    <ListRow
      icon={faRotateRight}
      title={t('auth.resend')}
      value={
        remainingSeconds > 0
          ? t('auth.resendCountdown', {seconds: String(remainingSeconds).padStart(2, '0')})
          : undefined
      }
      trailing={resend.isPending && <Spinner />}
      hasChevron={false}
      isDisabled={remainingSeconds > 0}
      onPress={resendCode}
    />
  );
}
