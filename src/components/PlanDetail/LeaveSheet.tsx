import {faRightFromBracket} from '@fortawesome/free-solid-svg-icons/faRightFromBracket';
import {useTranslation} from 'react-i18next';
import {useCommand} from '../../hooks/useCommand';
import type {SheetVisibility} from '../../hooks/useSheet';
import {api} from '../../store/requests/api';
import type {StoredPlan} from '../../types/StoredPlan';
import ConfirmSheet from '../shared/ConfirmSheet';

interface LeaveSheetProps extends SheetVisibility {
  plan: StoredPlan;
}

export default function LeaveSheet({plan, isVisible, onClose}: LeaveSheetProps): React.JSX.Element {
  const {t} = useTranslation();
  const leave = useCommand(api.leavePlan, {scope: plan.id, failureDisplay: 'inline'});
  return (
    <ConfirmSheet
      isDestructive
      icon={faRightFromBracket}
      title={t('planDetail.leaveTitle')}
      message={t(
        plan.capacity === null ? 'planDetail.leaveMessage' : 'planDetail.leaveMessageWithCapacity',
      )}
      confirmLabel={t('planDetail.leaveConfirm')}
      cancelLabel={t('planDetail.leaveDismiss')}
      isVisible={isVisible}
      isBusy={leave.isPending}
      error={leave.failure?.message}
      onClose={onClose}
      onConfirm={() => leave.run({planId: plan.id}, {onSuccess: onClose})}
    />
  );
}
