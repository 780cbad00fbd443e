import {faRightFromBracket} from '@fortawesome/free-solid-svg-icons/faRightFromBracket';
import type {SheetVisibility} from '../../hooks/useSheet';
import {useSheetCommand} from '../../hooks/useSheetCommand';
import {useTranslation} from '../../hooks/useTranslation';
import {api} from '../../store/requests/api';
import type {StoredPlan} from '../../types/StoredPlan';
import ConfirmSheet from '../shared/ConfirmSheet';

interface LeaveSheetProps extends SheetVisibility {
  plan: StoredPlan;
}

export default function LeaveSheet({plan, isVisible, onClose}: LeaveSheetProps): React.JSX.Element {
  const {t} = useTranslation();
  const leave = useSheetCommand(api.leavePlan, {scope: plan.id, isVisible});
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
      failure={leave.failure}
      onClose={onClose}
      onConfirm={() => leave.run({planId: plan.id}, {onSuccess: onClose})}
    />
  );
}
