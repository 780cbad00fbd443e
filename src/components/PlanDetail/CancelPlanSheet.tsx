import {faCalendarXmark} from '@fortawesome/free-solid-svg-icons/faCalendarXmark';
import {useState} from 'react';
import type {SheetVisibility} from '../../hooks/useSheet';
import {useSheetCommand} from '../../hooks/useSheetCommand';
import {useTranslation} from '../../hooks/useTranslation';
import {api} from '../../store/requests/api';
import type {StoredPlan} from '../../types/StoredPlan';
import ConfirmSheet from '../shared/ConfirmSheet';
import ListGroup from '../shared/ListGroup';
import RadioRow from '../shared/RadioRow';

interface CancelPlanSheetProps extends SheetVisibility {
  plan: StoredPlan;
}

export default function CancelPlanSheet({
  plan,
  isVisible,
  onClose,
}: CancelPlanSheetProps): React.JSX.Element {
  const {t} = useTranslation();
  const cancellation = useSheetCommand(api.cancelPlan, {scope: plan.id, isVisible});
  const [isSeriesEnded, setIsSeriesEnded] = useState(false);
  const guestCount = Object.values(plan.guestCounts).reduce((total, count) => total + count, 0);
  const attendeeCount = plan.goingCount - 1 - guestCount;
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
      failure={cancellation.failure}
      onClose={onClose}
      onConfirm={() =>
        cancellation.run(
          {planId: plan.id, isSeriesEnded: isSeriesEnded || !plan.isWeekly},
          {onSuccess: onClose},
        )
      }>
      {plan.isWeekly && (
        <ListGroup isInset role="radiogroup" aria-label={t('planDetail.cancelTitle')}>
          <RadioRow
            title={t('planDetail.cancelWeek')}
            subtitle={t('planDetail.cancelWeekHint')}
            isSelected={!isSeriesEnded}
            onPress={() => setIsSeriesEnded(false)}
          />
          <RadioRow
            title={t('planDetail.cancelSeries')}
            subtitle={t('planDetail.cancelSeriesHint')}
            isSelected={isSeriesEnded}
            onPress={() => setIsSeriesEnded(true)}
          />
        </ListGroup>
      )}
    </ConfirmSheet>
  );
}
