import {faCalendarPlus} from '@fortawesome/free-solid-svg-icons/faCalendarPlus';
import {useCommand} from '../../hooks/useCommand';
import {useIsNarrowWindow} from '../../hooks/useIsNarrowWindow';
import {useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {selectIsOffline} from '../../store/connectivity/selectors';
import {addPlanToCalendar} from '../../store/planDetail/requests';
import Button from '../shared/Button';

interface CalendarButtonProps {
  planId: string;
}

export default function CalendarButton({planId}: CalendarButtonProps): React.JSX.Element {
  const {t} = useTranslation();
  const isNarrow = useIsNarrowWindow();
  const isOffline = useAppSelector(selectIsOffline);
  const handoff = useCommand(addPlanToCalendar, {scope: planId});
  const fullLabel = t('planDetail.addToCalendar');
  return (
    <Button
      aria-label={fullLabel}
      label={isNarrow ? t('planDetail.addToCalendarShort') : fullLabel}
      icon={faCalendarPlus}
      variant="outlined"
      size="small"
      isBusy={handoff.isPending}
      isDisabled={isOffline}
      onPress={() => handoff.run(planId)}
    />
  );
}
