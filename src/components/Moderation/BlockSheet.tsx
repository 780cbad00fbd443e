import {faBan} from '@fortawesome/free-solid-svg-icons/faBan';
import {faEyeSlash} from '@fortawesome/free-solid-svg-icons/faEyeSlash';
import {faGear} from '@fortawesome/free-solid-svg-icons/faGear';
import {faUserMinus} from '@fortawesome/free-solid-svg-icons/faUserMinus';
import type {UserName} from '@nowish/contract';
import {useRef} from 'react';
import type {SheetVisibility} from '../../hooks/useSheet';
import {useSheetCommand} from '../../hooks/useSheetCommand';
import {useAppDispatch} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {resyncRequested} from '../../store/lifecycleActions';
import {noticeShown} from '../../store/notices/slice';
import {api} from '../../store/requests/api';
import ConfirmSheet from '../shared/ConfirmSheet';
import IconLine from '../shared/IconLine';
import SharedGroupList from './SharedGroupList';
import SharedPlanList from './SharedPlanList';

interface BlockSheetProps extends SheetVisibility {
  user: UserName;
  /** Called once the sheet is off screen, so it may navigate. */
  onBlocked?: () => void;
}

export default function BlockSheet({
  user,
  onBlocked,
  ...visibility
}: BlockSheetProps): React.JSX.Element {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const block = useSheetCommand(api.blockUser, {scope: user.id, isVisible: visibility.isVisible});
  const hasSucceeded = useRef(false);

  function handleSuccess(): void {
    hasSucceeded.current = true;
    visibility.onClose();
    dispatch(noticeShown({message: t('block.done', {name: user.displayName})}));
    // The server's resync event does not arrive while the socket is down.
    dispatch(resyncRequested());
  }

  function handleDismissed(): void {
    if (hasSucceeded.current) onBlocked?.();
    hasSucceeded.current = false;
  }

  return (
    <ConfirmSheet
      {...visibility}
      icon={faBan}
      title={t('block.title', {name: user.displayName})}
      subtitle={t('block.subtitle')}
      confirmLabel={t('block.action')}
      isDestructive
      isBusy={block.isPending}
      failure={block.failure}
      onConfirm={() => block.run({userId: user.id}, {onSuccess: handleSuccess})}
      onDismissed={handleDismissed}>
      <IconLine icon={faEyeSlash} text={t('block.effectHidden')} />
      <IconLine icon={faUserMinus} text={t('block.effectPlans')} />
      <IconLine icon={faGear} text={t('block.effectReversible')} />
      <SharedPlanList userId={user.id} />
      <SharedGroupList user={user} />
    </ConfirmSheet>
  );
}
