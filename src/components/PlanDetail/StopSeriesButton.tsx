import {faCalendarXmark} from '@fortawesome/free-solid-svg-icons/faCalendarXmark';
import {useSheet} from '../../hooks/useSheet';
import {useSheetCommand} from '../../hooks/useSheetCommand';
import {useTranslation} from '../../hooks/useTranslation';
import {api} from '../../store/requests/api';
import Button from '../shared/Button';
import ConfirmSheet from '../shared/ConfirmSheet';

interface StopSeriesButtonProps {
  /** A cancelled weekly plan that has no successor yet. */
  planId: string;
}

export default function StopSeriesButton({planId}: StopSeriesButtonProps): React.JSX.Element {
  const {t} = useTranslation();
  const sheet = useSheet();
  const command = useSheetCommand(api.cancelPlan, {
    scope: planId,
    isVisible: sheet.props.isVisible,
  });
  return (
    <>
      <Button label={t('planDetail.cancelSeries')} variant="dangerOutlined" onPress={sheet.open} />
      <ConfirmSheet
        {...sheet.props}
        isDestructive
        icon={faCalendarXmark}
        title={t('planDetail.stopSeriesTitle')}
        message={t('planDetail.stopSeriesMessage')}
        confirmLabel={t('planDetail.cancelSeries')}
        isBusy={command.isPending}
        failure={command.failure}
        onConfirm={() =>
          command.run({planId, isSeriesEnded: true}, {onSuccess: sheet.props.onClose})
        }
      />
    </>
  );
}
