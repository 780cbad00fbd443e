import {faRightFromBracket} from '@fortawesome/free-solid-svg-icons/faRightFromBracket';
import {useState} from 'react';
import type {SheetVisibility} from '../../hooks/useSheet';
import {useAppDispatch} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {signOutRequested} from '../../store/session/slice';
import ConfirmSheet from '../shared/ConfirmSheet';

export default function SignOutSheet(visibility: SheetVisibility): React.JSX.Element {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [isSigningOut, setIsSigningOut] = useState(false);

  function signOut(): void {
    setIsSigningOut(true);
    dispatch(signOutRequested());
  }

  return (
    <ConfirmSheet
      {...visibility}
      icon={faRightFromBracket}
      title={t('settings.signOutTitle')}
      message={t('settings.signOutMessage')}
      confirmLabel={t('settings.signOut')}
      isBusy={isSigningOut}
      onConfirm={signOut}
    />
  );
}
