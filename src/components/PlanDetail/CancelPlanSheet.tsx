import {faCalendarXmark} from '@fortawesome/free-solid-svg-icons/faCalendarXmark';
import {useTranslation} from 'react-i18next';
import {useCommand} from '../../hooks/useCommand';
import type {SheetVisibility} from '../../hooks/useSheet';
import {api} from '../../store/requests/api';
import type {StoredPlan} from '../../types/StoredPlan';
import ConfirmSheet from '../shared/ConfirmSheet';

interface CancelPlanSheetProps extends SheetVisibility {
  plan: StoredPlan;
}

export default function CancelPlanSheet({
  plan,
  isVisible,
  onClose,
}: CancelPlanSheetProps): React.JSX.Element {
  const {t} = useTranslation();
  const cancellation = useCommand(api.cancelPlan, {scope: plan.id, failureDisplay: 'inline'});
  const attendeeCount = plan.goingCount - 1;
  return (
    <ConfirmSheet
      isDestructive
      icon={faCalendarXmark}
      title={t('planDetail.cancelTitle')}
      message={
        attendeeCount === 0
          ? t('planDetail.cancelMessage')
          : t('planDetail.cancelMessageWithAttendees', {count: attendeeCount})
      }
      confirmLabel={t('planDetail.cancelPlan')}
      cancelLabel={t('planDetail.cancelDismiss')}
      isVisible={isVisible}
      isBusy={cancellation.isPending}
      error={cancellation.failure?.message}
      onClose={onClose}
      onConfirm={() => cancellation.run({planId: plan.id}, {onSuccess: onClose})}
    />
  );
}
