import {faUserMinus} from '@fortawesome/free-solid-svg-icons/faUserMinus';
import type {UserSummary} from '@nowish/contract';
import {useTranslation} from 'react-i18next';
import {useCommand} from '../../hooks/useCommand';
import type {SheetVisibility} from '../../hooks/useSheet';
import {api} from '../../store/requests/api';
import ConfirmSheet from '../shared/ConfirmSheet';

interface RemoveAttendeeSheetProps extends SheetVisibility {
  planId: string;
  user: UserSummary;
}

export default function RemoveAttendeeSheet({
  planId,
  user,
  isVisible,
  onClose,
}: RemoveAttendeeSheetProps): React.JSX.Element {
  const {t} = useTranslation();
  const removal = useCommand(api.removeAttendee, {scope: user.id, failureDisplay: 'inline'});
  return (
    <ConfirmSheet
      isDestructive
      icon={faUserMinus}
      title={t('attendees.removeTitle', {name: user.displayName})}
      message={t('attendees.removeMessage')}
      confirmLabel={t('attendees.remove')}
      isVisible={isVisible}
      isBusy={removal.isPending}
      error={removal.failure?.message}
      onClose={onClose}
      onConfirm={() => removal.run({planId, userId: user.id}, {onSuccess: onClose})}
    />
  );
}
